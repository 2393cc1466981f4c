import { i18n } from "@/i18n/i18n";
import { pressButton } from "./actions";

/** Opens the review from the term overview and goes forward to the slide at `slideIndex`. */
export async function openReviewSlide(page, status, slideIndex, t = i18n.getFixedT("en")) {
  await pressButton(page, t("home.openOverview"));
  await pressButton(page, t(`finalReview.watch.${status}`));
  for (let index = 0; index < slideIndex; index += 1) {
    await pressButton(page, t("finalReview.next"));
  }
}
