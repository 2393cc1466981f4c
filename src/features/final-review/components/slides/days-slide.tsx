import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { formatLongDateRange } from "../../format-range";
import { DaySquares } from "../pictures/day-squares";
import { Slide, type SlideProps } from "../slide";

export function DaysSlide({ review, entrance }: SlideProps): ReactNode {
  const { t } = useTranslation();
  const { daysServed, totalDays, percentServed } = review.termProgress;

  return (
    <Slide
      entrance={entrance}
      lead={t(`finalReview.days.lead.${review.status}`)}
      count={daysServed}
      title={t("finalReview.days.unit", { count: daysServed })}
      captions={[t(`finalReview.days.${review.status}`, { percent: Math.floor(percentServed) })]}
      footnote={formatLongDateRange(t, review.startDate, review.lastDate)}
    >
      <DaySquares totalDays={totalDays} daysServed={daysServed} entrance={entrance} />
    </Slide>
  );
}
