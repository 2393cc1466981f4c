import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "./button";
import { FieldRow } from "./field-row";

type Props = { confirmButton: ReactNode; onCancel: () => void };

export function DialogActions({ confirmButton, onCancel }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <FieldRow>
      <Button variant="secondary" label={t("common.cancel")} onPress={onCancel} />
      {confirmButton}
    </FieldRow>
  );
}
