import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { SaveStatus } from "@/hooks/use-draft-form";
import { Button } from "./button";

type Props = {
  form: { saveStatus: SaveStatus; hasErrors: boolean; submitDraft: () => Promise<void> };
  label?: string;
};

export function SaveButton({ form, label }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      label={label ?? t("common.save")}
      isDisabled={form.hasErrors}
      isBusy={form.saveStatus === "saving"}
      onPress={form.submitDraft}
    />
  );
}
