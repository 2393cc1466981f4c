import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListCard, Section } from "@/components/ui";
import { useServices } from "@/hooks/use-services";
import { useOptionalProfile } from "@/hooks/use-stored-data";
import { createBackupFile } from "@/services/backup/create-backup";
import { readBackupFile } from "@/services/backup/read-backup";
import type { RequestRestore } from "../hooks/use-restore";
import type { TaskRunner } from "../hooks/use-task-runner";
import { FileActionRow } from "./file-action-row";

type Props = { runner: TaskRunner; onRestore: RequestRestore };

export function FileSection({ runner, onRestore }: Props): ReactNode {
  const { t } = useTranslation();
  const { database, files } = useServices();
  const hasProfile = useOptionalProfile() !== null;

  async function saveFile(): Promise<void> {
    await files.shareFile(await createBackupFile(database));
  }

  async function restoreFile(): Promise<void> {
    const file = await files.pickTextFile();
    if (file) {
      await onRestore(await readBackupFile(file));
    }
  }

  return (
    <Section title={t("backup.files.title")}>
      <ListCard>
        {hasProfile && (
          <FileActionRow type="saveFile" icon="download" runner={runner} runSteps={saveFile} />
        )}
        <FileActionRow
          type="restoreFile"
          icon="folder-open"
          runner={runner}
          runSteps={restoreFile}
        />
      </ListCard>
    </Section>
  );
}
