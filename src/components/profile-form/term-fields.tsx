import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PRESET_MONTH_COUNTS } from "@/data/term-presets";
import {
  changeBranch,
  changeEnlistDate,
  changeLeaveAllowance,
  changePreset,
  changeTermDays,
  findDraftPreset,
  type ProfileDraft,
} from "@/domain/profile-draft";
import type { DraftForm } from "@/hooks/use-draft-form";
import { DateField, FieldError, FieldRow, FormField, SegmentedControl, TextField } from "../ui";
import { BranchSelector } from "./branch-selector";

type Props = { form: DraftForm<ProfileDraft> };

export function TermFields({ form }: Props): ReactNode {
  const { t } = useTranslation();
  const { draft, getError, updateDraft } = form;
  const preset = findDraftPreset(draft);

  return (
    <>
      <FormField label={t("profile.branch")}>
        <BranchSelector
          branch={draft.branch}
          onChange={(branch) => updateDraft(changeBranch(draft, branch))}
        />
      </FormField>

      <FieldRow widthRatio={1.25}>
        <DateField
          label={t("profile.enlistDate")}
          date={draft.enlistDate}
          isInvalid={Boolean(getError("enlistDate"))}
          onChange={(date) => updateDraft(changeEnlistDate(draft, date))}
        />
        <TextField
          label={t("profile.termDays")}
          inputMode="numeric"
          unit={t("common.daysUnit")}
          value={draft.termDays}
          isInvalid={Boolean(getError("termDays"))}
          onChangeText={(text) => updateDraft(changeTermDays(draft, text))}
        />
      </FieldRow>
      <FieldError message={getError("enlistDate")} />
      <FieldError message={getError("termDays")} />

      <FormField label={t("profile.presets")} hint={t(`profile.presetHints.${preset ?? "custom"}`)}>
        <SegmentedControl
          accessibilityLabel={t("profile.presets")}
          options={PRESET_MONTH_COUNTS}
          value={preset}
          getLabel={String}
          onChange={(monthCount) => updateDraft(changePreset(draft, monthCount))}
        />
      </FormField>

      <TextField
        label={t("profile.leaveAllowance")}
        icon="home-outline"
        inputMode="numeric"
        unit={t("common.daysUnit")}
        value={draft.leaveAllowanceDays}
        error={getError("leaveAllowanceDays")}
        onChangeText={(text) => updateDraft(changeLeaveAllowance(draft, text))}
      />
    </>
  );
}
