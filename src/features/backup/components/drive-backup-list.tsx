import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { GoogleErrorNotice } from "@/components/google/google-error-notice";
import { AppText, Button, Icon, ListCard, ListRow, Section } from "@/components/ui";
import { useToday } from "@/hooks/use-clock";
import { getGoogleErrorCode, isAccessError } from "@/services/google/google-error";
import type { DriveActions } from "../hooks/use-drive-actions";
import type { DriveList } from "../hooks/use-drive-list";
import type { Task } from "../hooks/use-task-runner";
import { DriveBackupRow } from "./drive-backup-row";
import { EmptyListRow } from "./empty-list-row";

type Props = {
  list: DriveList;
  actions: DriveActions;
  activeTask: Task | null;
  isDisabled: boolean;
};

// A short first page keeps the file options, which follow the list, within reach.
const INITIAL_ROW_COUNT = 3;
const PAGE_ROW_COUNT = 10;

export function DriveBackupList({ list, actions, activeTask, isDisabled }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const hasBackups = list.backups.length > 0;
  const hiddenCount = list.backups.length - rowCount;
  const canRetry = list.error !== null && !isAccessError(list.error);

  const cacheCaption = hasBackups && !list.isLoaded && (
    <AppText variant="label" tone="neutral">
      {list.isRefreshing ? t("backup.list.refreshing") : t("backup.list.cached")}
    </AppText>
  );

  return (
    <Section title={t("backup.list.title")} trailing={cacheCaption}>
      {canRetry && (
        <>
          <GoogleErrorNotice
            code={getGoogleErrorCode(list.error)}
            message={t("backup.list.failed")}
          />
          <Button
            variant="secondary"
            size="small"
            icon="refresh"
            label={t("backup.list.retry")}
            onPress={list.refreshList}
          />
        </>
      )}
      {(hasBackups || !canRetry) && (
        <ListCard>
          {!hasBackups && <EmptyListRow list={list} />}
          {list.backups.slice(0, rowCount).map((meta) => (
            <DriveBackupRow
              key={meta.fileId}
              meta={meta}
              today={today}
              actions={actions}
              activeTask={activeTask}
              isDisabled={isDisabled}
            />
          ))}
          {hiddenCount > 0 && (
            <ListRow
              title={t("backup.list.olderCount", { count: hiddenCount })}
              titleTone="brand"
              trailing={<Icon name="chevron-down" size={18} />}
              onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
            />
          )}
        </ListCard>
      )}
    </Section>
  );
}
