import { type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconTile, ListCard, ListRow, Notice, Section } from "@/components/ui";
import { toIsoDate, toIsoTime, toLocalDateTime } from "@/domain/dates";
import { listReminders, type Reminder } from "@/domain/reminders";
import type { Settings } from "@/domain/settings";
import { useCurrentTime, useToday } from "@/hooks/use-clock";
import { useEntries, useEntryTypes, useProfile } from "@/hooks/use-stored-data";
import { formatDate } from "@/i18n";
import { toReminderNotification } from "../reminder-notification";
import { REMINDER_ICONS } from "./reminder-icons";

type Props = { settings: Settings };

const MAX_ROW_COUNT = 3;

export function UpcomingReminders({ settings }: Props): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  const entries = useEntries();
  const entryTypes = useEntryTypes();
  const today = useToday();
  const currentTime = useCurrentTime();
  const reminders = listReminders(profile, entries, settings, toLocalDateTime(today, currentTime));

  function renderRow(reminder: Reminder): ReactNode {
    const { id, title, triggerAt } = toReminderNotification(t, reminder, entryTypes);
    return (
      <ListRow
        key={id}
        leading={<IconTile icon={REMINDER_ICONS[reminder.kind]} tone="neutral" />}
        title={title}
        subtitle={t("reminders.upcoming.triggerAt", {
          date: formatDate(t, toIsoDate(triggerAt), "weekdayDayMonth"),
          time: toIsoTime(triggerAt),
        })}
      />
    );
  }

  return (
    <Section title={t("reminders.upcoming.title")}>
      {reminders.length > 0 ? (
        <ListCard>{reminders.slice(0, MAX_ROW_COUNT).map(renderRow)}</ListCard>
      ) : (
        <Notice severity="info" message={t("reminders.upcoming.empty")} />
      )}
    </Section>
  );
}
