import { pressButton } from "../support/actions";
import { defineScreenshot } from "../support/screenshot";

function openOverview(page, t) {
  return pressButton(page, t("home.openOverview"));
}

defineScreenshot("overview-serving", "scenario=mid-term", openOverview);
defineScreenshot("overview-before-enlistment", "scenario=before-enlistment", openOverview);
defineScreenshot("overview-over", "scenario=finished&branch=navy", openOverview);
defineScreenshot("overview-1000-days", "scenario=finished-1000-days&branch=air", openOverview);

defineScreenshot("overview-milestones", "scenario=mid-term", async (page, t) => {
  await openOverview(page, t);
  await page.getByText(t("termOverview.milestones.daysLeft10")).scrollIntoViewIfNeeded();
});
