import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui";
import { useWorkbookExport } from "../hooks/use-workbook-export";

export function ExportButton(): ReactNode {
  const { t } = useTranslation();
  const { isExporting, exportWorkbook } = useWorkbookExport();
  return (
    <Button
      variant="secondary"
      size="small"
      icon="share-outline"
      label={t("stats.export.label")}
      accessibilityLabel={t("stats.export.spokenLabel")}
      isBusy={isExporting}
      onPress={exportWorkbook}
    />
  );
}
