import { useTranslation } from "react-i18next";
import type { BackupMeta } from "@/domain/backup-meta";
import { useServices } from "@/hooks/use-services";
import { formatDateTime } from "@/i18n";
import { SCHEMA_VERSION } from "@/services/backup/backup-format";
import { createBackupJson } from "@/services/backup/create-backup";
import { readDriveBackup } from "@/services/backup/read-backup";
import { getGoogleErrorCode } from "@/services/google/google-error";
import { showMessage } from "@/store/snackbar-store";
import type { DriveList } from "./use-drive-list";
import type { RequestRestore } from "./use-restore";
import type { Task, TaskRunner } from "./use-task-runner";

export type DriveActions = {
  uploadBackup: () => void;
  restoreBackup: (meta: BackupMeta) => void;
  deleteBackup: (meta: BackupMeta) => void;
};

function omitFile(backups: BackupMeta[], fileId: string): BackupMeta[] {
  return backups.filter((backup) => backup.fileId !== fileId);
}

function ignoreNotFound(error: unknown): void {
  if (getGoogleErrorCode(error) !== "notFound") {
    throw error;
  }
}

export function useDriveActions(
  list: DriveList,
  runner: TaskRunner,
  requestRestore: RequestRestore,
): DriveActions {
  const { t } = useTranslation();
  const { database, backupClient, requestConfirmation } = useServices();

  function runDriveTask(task: Task, runSteps: () => Promise<void>): void {
    void runner.runTask(task, async () => {
      try {
        await runSteps();
      } catch (error) {
        // A failed request may have taken effect, or its file may no longer exist.
        list.refreshList();
        throw error;
      }
    });
  }

  async function uploadBackup(): Promise<void> {
    const meta = await backupClient.uploadBackup(await createBackupJson(database), SCHEMA_VERSION);
    await list.patchList((backups) => [meta, ...omitFile(backups, meta.fileId)]);
    showMessage(t("backup.upload.succeeded"));
  }

  async function restoreBackup(meta: BackupMeta): Promise<void> {
    await requestRestore(await readDriveBackup(backupClient, meta));
  }

  async function deleteBackup({ fileId, createdAt }: BackupMeta): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("backup.delete.title"),
      message: t("backup.delete.message", { date: formatDateTime(t, createdAt) }),
      confirmLabel: t("common.delete"),
      cancelLabel: t("common.cancel"),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    await backupClient.deleteBackup(fileId).catch(ignoreNotFound);
    await list.patchList((backups) => omitFile(backups, fileId));
    showMessage(t("backup.delete.succeeded"));
  }

  return {
    uploadBackup: () => runDriveTask({ type: "upload" }, uploadBackup),
    restoreBackup: (meta) =>
      runDriveTask({ type: "restore", fileId: meta.fileId }, () => restoreBackup(meta)),
    deleteBackup: (meta) =>
      runDriveTask({ type: "delete", fileId: meta.fileId }, () => deleteBackup(meta)),
  };
}
