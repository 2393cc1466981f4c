import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, IconTile, ListCard, Section, SwitchRow } from "@/components/ui";
import type { Entry } from "@/domain/entry";
import { useExclusiveAction } from "@/hooks/use-exclusive-action";
import { useIsOnline } from "@/hooks/use-is-online";
import { useServices } from "@/hooks/use-services";
import { useEntries, useSyncConfig } from "@/hooks/use-stored-data";
import {
  DEDICATED_CALENDAR_NAME,
  findDedicatedCalendar,
  type CalendarChoice,
} from "@/services/calendar-sync/calendar-connection";
import type { GoogleCalendar } from "@/services/google/calendar-client";
import { CalendarOption } from "./calendar-option";

type Props = {
  calendars: GoogleCalendar[];
  onSubmit: (choice: CalendarChoice) => Promise<void>;
};

function countUnmarkedDutiesAndLeaves(entries: Entry[]): number {
  return entries.filter((entry) => !entry.syncToCalendar && entry.kind !== "penalty").length;
}

export function CalendarChoiceForm({ calendars, onSubmit }: Props): ReactNode {
  const { t } = useTranslation();
  const { requestConfirmation } = useServices();
  const isOnline = useIsOnline();
  const entries = useEntries();
  const { calendarId, lastCalendarId } = useSyncConfig();
  const unmarkedCount = useMemo(() => countUnmarkedDutiesAndLeaves(entries), [entries]);
  const dedicatedCalendar = findDedicatedCalendar(calendars);
  const [selection, setSelection] = useState(
    calendars.find(({ id }) => id === lastCalendarId) ?? dedicatedCalendar,
  );
  // After an earlier connection, an unmarked entry can be one that the user chose to leave out.
  const [isHistoryIncluded, setIsHistoryIncluded] = useState(lastCalendarId === null);

  async function confirmChange(): Promise<boolean> {
    const connectedCalendar = calendars.find(({ id }) => id === calendarId);
    if (!connectedCalendar || connectedCalendar.id === selection?.id) {
      return true;
    }
    return requestConfirmation({
      title: t("calendarSync.change.title"),
      message: t("calendarSync.change.message", { name: connectedCalendar.name }),
      confirmLabel: t("calendarSync.change.confirm"),
      cancelLabel: t("common.cancel"),
      isDestructive: false,
    });
  }

  const { isRunning, runAction } = useExclusiveAction(async () => {
    if (await confirmChange()) {
      await onSubmit({ calendar: selection, isHistoryIncluded });
    }
  });

  return (
    <>
      <Section title={t("calendarSync.choice.title")}>
        <ListCard>
          {!dedicatedCalendar && (
            <CalendarOption
              icon="add"
              title={t("calendarSync.choice.newTitle")}
              subtitle={t("calendarSync.choice.newSubtitle", { name: DEDICATED_CALENDAR_NAME })}
              isSelected={selection === null}
              onSelect={() => setSelection(null)}
            />
          )}
          {calendars.map((calendar) => (
            <CalendarOption
              key={calendar.id}
              icon="calendar"
              title={calendar.name}
              subtitle={
                calendar.id === lastCalendarId ? t("calendarSync.choice.lastUsed") : undefined
              }
              isSelected={calendar.id === (selection ?? dedicatedCalendar)?.id}
              onSelect={() => setSelection(calendar)}
            />
          ))}
        </ListCard>
      </Section>
      {unmarkedCount > 0 && (
        <Card>
          <SwitchRow
            leading={<IconTile icon="time" />}
            title={t("calendarSync.choice.historyTitle")}
            subtitle={t("calendarSync.choice.historySubtitle", { count: unmarkedCount })}
            isOn={isHistoryIncluded}
            onChange={setIsHistoryIncluded}
          />
        </Card>
      )}
      <Button
        icon="link"
        label={t("calendarSync.choice.connect")}
        isBusy={isRunning}
        isDisabled={!isOnline}
        onPress={runAction}
      />
    </>
  );
}
