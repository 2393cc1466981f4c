import { useTranslation } from "react-i18next";
import { toIsoDate } from "@/domain/dates";
import { useExclusiveAction } from "@/hooks/use-exclusive-action";
import { useServices } from "@/hooks/use-services";
import { useEntries, useEntryTypes, useNotes, useProfile } from "@/hooks/use-stored-data";
import { createWorkbookFile } from "@/services/workbook/workbook-file";
import { showMessage } from "@/store/snackbar-store";

type WorkbookExport = { isExporting: boolean; exportWorkbook: () => Promise<void> };

function waitForPaint(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 0)));
}

export function useWorkbookExport(): WorkbookExport {
  const { t } = useTranslation();
  const { files } = useServices();
  const record = {
    profile: useProfile(),
    entryTypes: useEntryTypes(),
    entries: useEntries(),
    notes: useNotes(),
  };

  const { isRunning, runAction } = useExclusiveAction(async () => {
    try {
      // Writing the workbook blocks the JavaScript thread, so the busy state must be drawn first.
      await waitForPaint();
      await files.shareFile(await createWorkbookFile(t, record, toIsoDate(new Date())));
    } catch {
      showMessage(t("stats.export.failed"));
    }
  });

  return { isExporting: isRunning, exportWorkbook: runAction };
}
