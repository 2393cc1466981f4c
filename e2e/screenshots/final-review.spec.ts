import { pressButton } from "../support/actions";
import { openReviewSlide } from "../support/review";
import { defineScreenshot } from "../support/screenshot";

const SLIDE_NAMES = ["days", "duties", "leave", "penalties", "month", "streak", "summary"];
const EMPTY_SLIDE_NAMES = ["days", "leave", "penalties", "summary"];
// With the wait before every screenshot, this covers the entrance of a slide.
const ENTRANCE_DELAY_MS = 900;

function defineSlideScreenshots(name, query, status, slideNames = SLIDE_NAMES) {
  slideNames.forEach((slideName, slideIndex) => {
    defineScreenshot(`review-${name}-${slideIndex + 1}-${slideName}`, query, async (page, t) => {
      await openReviewSlide(page, status, slideIndex, t);
      await page.waitForTimeout(ENTRANCE_DELAY_MS);
    });
  });
}

defineSlideScreenshots("finished", "scenario=finished", "finished");
defineSlideScreenshots("so-far", "scenario=mid-term&branch=navy", "unfinished");
defineSlideScreenshots("1000-days", "scenario=finished-1000-days&branch=air", "finished");
defineSlideScreenshots("empty", "scenario=finished-empty", "finished", EMPTY_SLIDE_NAMES);
defineSlideScreenshots("1-day-still", "scenario=finished-1-day&screenReader=on", "finished");

defineScreenshot("review-share-failed", "scenario=finished", async (page, t) => {
  await openReviewSlide(page, "finished", 6, t);
  await page.evaluate(() => {
    URL.createObjectURL = () => {
      throw new Error("createObjectURL is disabled for this screenshot");
    };
  });
  await pressButton(page, t("finalReview.share"));
  await page.getByRole("alert").waitFor();
});
