import type { TFunction } from "i18next";
import { getEntryType, type EntryType } from "@/domain/entry-type";
import type { Reminder } from "@/domain/reminders";
import { formatDate, formatDuration, formatTypeLabel, joinDetails } from "@/i18n";
import type { ReminderNotification } from "@/services/reminders/reminder-service";

/** The text shows on the lock screen, so it never includes the duty's note. */
export function toReminderNotification(
  t: TFunction,
  reminder: Reminder,
  entryTypes: EntryType[],
): ReminderNotification {
  const { kind, triggerAt } = reminder;
  if (kind === "milestone") {
    return {
      id: `${kind}-${reminder.milestoneId}-${triggerAt.getTime()}`,
      title: t(`reminders.milestones.${reminder.milestoneId}.title`),
      body: t(`reminders.milestones.${reminder.milestoneId}.body`),
      triggerAt,
      entryId: null,
      channelId: "milestones",
    };
  }

  const { duty } = reminder;
  const type = formatTypeLabel(t, getEntryType(entryTypes, duty.type));
  return {
    id: `${kind}-${duty.id}-${triggerAt.getTime()}`,
    title: t(`reminders.dutyTitles.${kind}`, { type, time: duty.startTime }),
    body: joinDetails([
      formatDate(t, duty.startDate, "weekdayDayMonth"),
      kind === "evening" ? duty.startTime : null,
      duty.durationMinutes ? formatDuration(t, duty.durationMinutes) : null,
    ]),
    triggerAt,
    entryId: duty.id,
    channelId: "duties",
  };
}
