import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button, IconButton, ListRow, Spinner } from "@/components/ui";
import type { BackupMeta } from "@/domain/backup-meta";
import type { IsoDate } from "@/domain/dates";
import { useIsCompactLayout } from "@/hooks/use-is-compact-layout";
import { layout, spacing } from "@/theme";
import { formatFileSize, formatRelativeDateTime } from "../format-backup";
import type { DriveActions } from "../hooks/use-drive-actions";
import type { Task } from "../hooks/use-task-runner";

type Props = {
  meta: BackupMeta;
  today: IsoDate;
  actions: DriveActions;
  activeTask: Task | null;
  isDisabled: boolean;
};

export function DriveBackupRow({ meta, today, actions, activeTask, isDisabled }: Props): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const date = formatRelativeDateTime(t, meta.createdAt, today);
  const taskType = activeTask?.fileId === meta.fileId ? activeTask.type : null;

  const restoreButton = (
    <Button
      variant="secondary"
      size="small"
      label={t("backup.restore.label")}
      accessibilityLabel={t("backup.restore.accessibilityLabel", { date })}
      isBusy={taskType === "restore"}
      isDisabled={isDisabled && taskType !== "restore"}
      onPress={() => actions.restoreBackup(meta)}
      style={isCompact && styles.stackedButton}
    />
  );
  const deleteButton = (
    <IconButton
      icon="trash-outline"
      tone="neutral"
      accessibilityLabel={t("backup.delete.accessibilityLabel", { date })}
      isDisabled={isDisabled}
      onPress={() => actions.deleteBackup(meta)}
    />
  );

  return (
    <>
      <ListRow
        title={date}
        subtitle={formatFileSize(t, meta.sizeBytes)}
        trailing={
          <View style={styles.actions}>
            {!isCompact && restoreButton}
            {taskType === "delete" ? <Spinner style={styles.spinner} /> : deleteButton}
          </View>
        }
      />
      {isCompact && restoreButton}
    </>
  );
}

const styles = StyleSheet.create({
  // The icon button has its own padding, so it can extend into the padding of the row.
  actions: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    marginRight: -spacing.sm,
  },
  spinner: { width: layout.minTouchSize, height: layout.minTouchSize },
  stackedButton: { marginHorizontal: spacing.md, marginBottom: spacing.md },
});
