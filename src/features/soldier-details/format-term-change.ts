import type { TFunction } from "i18next";
import type { TermChange } from "@/domain/term-change";
import { formatDate } from "@/i18n";

/** Returns the confirmation message, with one paragraph for each consequence of the change. */
export function formatTermChange(
  t: TFunction,
  { previous, next, earlyEntryCount }: TermChange,
): string {
  const paragraphs: string[] = [];
  if (previous.branch !== next.branch) {
    paragraphs.push(t(`soldierDetails.branchChanges.${next.branch}`));
  }
  if (previous.termDays !== next.termDays) {
    paragraphs.push(
      t("soldierDetails.termDaysChange", {
        previous: previous.termDays,
        next: t("common.dayCount", { count: next.termDays }),
      }),
    );
  }

  const endDates = {
    previous: formatDate(t, previous.endDate, "dayMonthYear"),
    next: formatDate(t, next.endDate, "dayMonthYear"),
  };
  paragraphs.push(
    previous.endDate === next.endDate
      ? t("soldierDetails.endDateUnchanged", endDates)
      : t("soldierDetails.endDateChange", endDates),
  );

  if (earlyEntryCount > 0) {
    paragraphs.push(t("soldierDetails.earlyEntryCount", { count: earlyEntryCount }));
  }
  return paragraphs.join("\n\n");
}
