import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KIND_ICONS } from "@/components/kind-icons";
import { Notice } from "@/components/ui";
import { getEntryType } from "@/domain/entry-type";
import { getLeaveBalance } from "@/domain/leave-balance";
import { useToday } from "@/hooks/use-clock";
import { useEntryTypes, useProfile } from "@/hooks/use-stored-data";
import type { EntryForm } from "../hooks/use-entry-form";

type Props = { form: EntryForm };

/** Shows how much of the allowance remains once the draft is saved. */
export function LeavePreview({ form: { draft, inputs, otherEntries } }: Props): ReactNode {
  const { t } = useTranslation();
  const { leaveAllowanceDays } = useProfile();
  const entryTypes = useEntryTypes();
  const today = useToday();

  if (!inputs) {
    return null;
  }
  if (!getEntryType(entryTypes, draft.type).isDeductedFromAllowance) {
    return <Notice severity="info" message={t("entryForm.leavePreview.notDeducted")} />;
  }

  const { remainingDays } = getLeaveBalance(
    leaveAllowanceDays,
    [...otherEntries, ...inputs],
    entryTypes,
    today,
  );
  if (remainingDays < 0) {
    return (
      <Notice
        severity="warning"
        message={t("entryForm.leavePreview.exceeded", { count: -remainingDays })}
      />
    );
  }
  return (
    <Notice
      severity="info"
      icon={KIND_ICONS.leave}
      message={t("entryForm.leavePreview.remaining", { count: remainingDays })}
    />
  );
}
