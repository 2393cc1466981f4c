import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui";
import { getLastDate } from "@/domain/entry";
import { getEntryType } from "@/domain/entry-type";
import { listEntryWarnings, type EntryWarning } from "@/domain/entry-warnings";
import { useEntryTypes, useProfile } from "@/hooks/use-stored-data";
import { formatDate, formatDateRange, formatTypeLabel } from "@/i18n";
import type { EntryForm } from "../hooks/use-entry-form";

type Props = { form: EntryForm };

export function EntryWarnings({ form: { inputs, otherEntries } }: Props): ReactNode {
  const { t } = useTranslation();
  const entryTypes = useEntryTypes();
  const profile = useProfile();
  const warnings = listEntryWarnings(inputs ?? [], profile, otherEntries);

  function formatWarning(warning: EntryWarning): string {
    if (warning.code === "afterEndDate") {
      return t("entryForm.warnings.afterEndDate", {
        date: formatDate(t, warning.endDate, "dayMonthYear"),
      });
    }
    return t(`entryForm.warnings.${warning.code}`, {
      type: formatTypeLabel(t, getEntryType(entryTypes, warning.leave.type)),
      dates: formatDateRange(t, warning.leave.startDate, getLastDate(warning.leave)),
    });
  }

  return warnings.map((warning) => (
    <Notice key={warning.code} severity="warning" message={formatWarning(warning)} />
  ));
}
