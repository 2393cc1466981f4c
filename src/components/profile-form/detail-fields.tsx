import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ProfileDraft } from "@/domain/profile-draft";
import type { DraftForm } from "@/hooks/use-draft-form";
import { TextField } from "../ui";
import { RankPickerButton } from "./rank-picker-button";

type Props = { form: DraftForm<ProfileDraft> };

export const DETAIL_FIELDS = ["name", "rank", "unit", "serviceNumber"] as const;

export function DetailFields({ form }: Props): ReactNode {
  const { t } = useTranslation();
  return DETAIL_FIELDS.map((field) => (
    <TextField
      key={field}
      label={t(`profile.${field}`)}
      placeholder={t("common.optional")}
      autoCapitalize="words"
      autoCorrect={false}
      value={form.draft[field]}
      error={form.getError(field)}
      trailingButton={field === "rank" && <RankPickerButton form={form} />}
      onChangeText={(text) => form.updateDraft({ [field]: text })}
    />
  ));
}
