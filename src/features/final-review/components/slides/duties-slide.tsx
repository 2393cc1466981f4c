import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { formatDuration } from "@/i18n";
import { useTypeLabelFormatter } from "../../hooks/use-type-label-formatter";
import { TypeBars } from "../pictures/type-bars";
import { Slide, type DutySlideProps } from "../slide";

function formatFrequency(t: TFunction, dutyCount: number, dayCount: number): string {
  const intervalDays = Math.round(dayCount / dutyCount);
  return intervalDays > 1
    ? t("finalReview.duties.interval", { days: intervalDays })
    : t("finalReview.duties.dailyRate", { duties: Math.round(dutyCount / dayCount) });
}

export function DutiesSlide({ review, highlights, entrance }: DutySlideProps): ReactNode {
  const { t } = useTranslation();
  const formatLabel = useTypeLabelFormatter();
  const { dutyCount, dutyMinutes } = review.summary;
  const { mostFrequentTypeId } = highlights;
  const typeTotals = review.typeTotals.duty;

  const captions: string[] = [];
  if (dutyCount > 1) {
    captions.push(formatFrequency(t, dutyCount, review.termProgress.daysServed));
  }
  if (mostFrequentTypeId && typeTotals.length > 1) {
    captions.push(t("finalReview.duties.mostFrequent", { type: formatLabel(mostFrequentTypeId) }));
  }
  if (dutyMinutes > 0) {
    captions.push(t("finalReview.duties.duration", { duration: formatDuration(t, dutyMinutes) }));
  }

  return (
    <Slide
      entrance={entrance}
      lead={t(`finalReview.duties.lead.${review.status}`)}
      count={dutyCount}
      title={t("finalReview.duties.unit", { count: dutyCount })}
      captions={captions}
    >
      <TypeBars typeTotals={typeTotals} entrance={entrance} />
    </Slide>
  );
}
