import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { GoogleErrorNotice } from "@/components/google/google-error-notice";
import { Notice } from "@/components/ui";
import { BackupError } from "@/services/backup/backup-error";
import { MAX_BACKUP_BYTES } from "@/services/backup/backup-format";
import { GoogleError } from "@/services/google/google-error";
import { formatFileSize } from "../format-backup";
import type { TaskFailure } from "../hooks/use-task-runner";

type Props = { failure: TaskFailure };

export function TaskFailureNotice({ failure: { task, error } }: Props): ReactNode {
  const { t } = useTranslation();

  if (error instanceof GoogleError) {
    return <GoogleErrorNotice code={error.code} />;
  }
  if (error instanceof BackupError) {
    const maxSize = formatFileSize(t, MAX_BACKUP_BYTES);
    return (
      <Notice
        severity="error"
        title={t(`backup.errors.${error.code}.title`)}
        message={t(`backup.errors.${error.code}.message`, { maxSize })}
      />
    );
  }
  return (
    <Notice
      severity="error"
      title={t(`backup.taskFailures.${task.type}.title`)}
      message={t(`backup.taskFailures.${task.type}.message`)}
    />
  );
}
