import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { formatLongDateRange } from "../../format-range";
import { StreakCalendar } from "../pictures/streak-calendar";
import { Slide, type DutySlideProps } from "../slide";

export function StreakSlide({ review, highlights, entrance }: DutySlideProps): ReactNode {
  const { t } = useTranslation();
  const { streak } = highlights;
  const isSingleDay = streak.dayCount === 1;

  return (
    <Slide
      entrance={entrance}
      lead={t(`finalReview.streak.lead.${review.status}`)}
      count={streak.dayCount}
      title={t("finalReview.streak.unit", { count: streak.dayCount })}
      captions={[
        t(isSingleDay ? "finalReview.streak.singleDay" : "finalReview.streak.severalDays"),
      ]}
      footnote={formatLongDateRange(t, streak.startDate, streak.endDate)}
    >
      <StreakCalendar streak={streak} entrance={entrance} />
    </Slide>
  );
}
