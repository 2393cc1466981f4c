import { useTranslation } from "react-i18next";
import type { TermReview } from "@/domain/term-review";
import { useProfile } from "@/hooks/use-stored-data";
import { formatDate, formatDuration, joinDetails } from "@/i18n";
import { formatMonthRange } from "../format-range";
import { useTypeLabelFormatter } from "./use-type-label-formatter";

type CardStat = { label: string; value: string };

export type CardContent = { overline: string; dayCount: number; unit: string; stats: CardStat[] };

/** The card is made to be shared, so it must hold no name, rank, unit, service number or note. */
export function useCardContent(review: TermReview): CardContent {
  const { t } = useTranslation();
  const { branch } = useProfile();
  const formatLabel = useTypeLabelFormatter();
  const { dutyCount, dutyMinutes, leaveDays, penaltyDays } = review.summary;
  const highlights = review.dutyHighlights;
  const dayCount = review.termProgress.daysServed;

  const stats: CardStat[] = [];
  function addStat(label: string, value: string | number): void {
    stats.push({ label, value: String(value) });
  }

  const dutiesLabel = t("finalReview.summary.duties", { count: dutyCount });
  const dutyDuration = dutyMinutes > 0 ? formatDuration(t, dutyMinutes) : null;
  addStat(joinDetails([dutiesLabel, dutyDuration]), dutyCount);
  if (highlights?.mostFrequentTypeId) {
    addStat(t("finalReview.summary.mostFrequent"), formatLabel(highlights.mostFrequentTypeId));
  }
  addStat(t("finalReview.summary.leaveDays", { count: leaveDays }), leaveDays);
  if (penaltyDays > 0) {
    addStat(t("finalReview.summary.penaltyDays", { count: penaltyDays }), penaltyDays);
  } else {
    addStat(t("finalReview.summary.noPenalties"), t("finalReview.summary.cleanRecord"));
  }
  if (highlights) {
    const { busiestMonth, streak } = highlights;
    addStat(t("finalReview.summary.busiestMonth"), formatDate(t, busiestMonth.month, "month"));
    addStat(t("finalReview.summary.streak"), t("common.dayCount", { count: streak.dayCount }));
  }

  return {
    overline: joinDetails([
      t(`profile.branches.${branch}`),
      formatMonthRange(t, review.startDate, review.lastDate),
    ]),
    dayCount,
    unit: t(`finalReview.summary.${review.status}`, { count: dayCount }),
    stats,
  };
}
