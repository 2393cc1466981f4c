import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { SaveStatus } from "@/hooks/use-draft-form";
import { Notice } from "./notice";

type Props = { form: { saveStatus: SaveStatus } };

export function SaveFailureNotice({ form }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    form.saveStatus === "failed" && <Notice severity="error" message={t("common.saveFailed")} />
  );
}
