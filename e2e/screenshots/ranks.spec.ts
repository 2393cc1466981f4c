import { selectOption } from "../support/actions";
import { openFromMore } from "../support/more-actions";
import { defineScreenshot } from "../support/screenshot";

function openRanks(page, t) {
  return openFromMore(page, t, "app.screens.Ranks");
}

defineScreenshot("ranks-army", "scenario=mid-term", openRanks);

defineScreenshot("ranks-navy", "scenario=mid-term&branch=navy", openRanks);

for (const branch of ["army", "navy", "air"]) {
  defineScreenshot(`ranks-${branch}-officers`, "scenario=mid-term", async (page, t) => {
    await openRanks(page, t);
    await selectOption(page, t(`profile.branches.${branch}`));
    await page.getByRole("note").scrollIntoViewIfNeeded();
  });
}
