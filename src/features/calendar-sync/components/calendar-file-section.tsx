import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card, IconTile, ListRow, Section, Spinner } from "@/components/ui";
import { listEntries } from "@/db/entry-repository";
import { listEntryTypes } from "@/db/entry-type-repository";
import { toIsoDate } from "@/domain/dates";
import { useExclusiveAction } from "@/hooks/use-exclusive-action";
import { useServices } from "@/hooks/use-services";
import { createCalendarFile } from "@/services/calendar-sync/calendar-file";
import { showMessage } from "@/store/snackbar-store";

export function CalendarFileSection(): ReactNode {
  const { t } = useTranslation();
  const { database, files } = useServices();

  async function shareCalendarFile(): Promise<void> {
    const content = await createCalendarFile(
      await listEntries(database),
      await listEntryTypes(database),
    );
    if (content === null) {
      showMessage(t("calendarSync.file.empty"));
      return;
    }
    const baseName = `reveille-calendar-${toIsoDate(new Date())}`;
    await files.shareFile({ baseName, format: "ics", content });
  }

  const { isRunning, runAction } = useExclusiveAction(() =>
    shareCalendarFile().catch(() => showMessage(t("calendarSync.file.failed"))),
  );

  return (
    <Section title={t("calendarSync.file.section")}>
      <Card>
        <ListRow
          leading={<IconTile icon="download" />}
          title={t("calendarSync.file.title")}
          subtitle={t("calendarSync.file.subtitle")}
          trailing={isRunning ? <Spinner /> : undefined}
          aria-busy={isRunning}
          onPress={runAction}
        />
      </Card>
    </Section>
  );
}
