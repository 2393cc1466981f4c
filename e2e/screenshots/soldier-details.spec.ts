import { fillInput, pressButton, pressRow, selectOption } from "../support/actions";
import { openFromMore } from "../support/more-actions";
import { defineScreenshot } from "../support/screenshot";

function openSoldierDetails(page, t) {
  return openFromMore(page, t, "app.screens.SoldierDetails");
}

defineScreenshot("soldier-details", "scenario=mid-term", openSoldierDetails);

defineScreenshot("soldier-details-rank-picker", "scenario=mid-term", async (page, t) => {
  await openSoldierDetails(page, t);
  await pressButton(page, t("profile.pickRank"));
});

defineScreenshot("soldier-details-invalid", "scenario=mid-term", async (page, t) => {
  await openSoldierDetails(page, t);
  await fillInput(page, t("profile.termDays"), "1001");
  await page.getByText(t("profile.endDateUnknown")).scrollIntoViewIfNeeded();
});

defineScreenshot("soldier-details-confirmation", "scenario=mid-term", async (page, t) => {
  await openSoldierDetails(page, t);
  await selectOption(page, t("profile.branches.navy"));
  await selectOption(page, "12");
  await pressRow(page, t("profile.enlistDate"));
  await pressButton(page, t("common.nextMonth"));
  await page.getByRole("dialog").getByRole("radio").last().click();
  await pressButton(page, t("common.save"));
});
