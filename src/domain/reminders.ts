import { subMinutes } from "date-fns/subMinutes";
import { addDaysToIsoDate, toIsoDate, toLocalDateTime, type IsoTime } from "./dates";
import { compareEntries, type Entry } from "./entry";
import { listMilestones, type Milestone } from "./milestones";
import type { Settings } from "./settings";
import type { Term } from "./term";

export const EVENING_REMINDER_TIME: IsoTime = "20:00";
const MILESTONE_REMINDER_TIME: IsoTime = "09:00";
// iOS keeps at most 64 scheduled notifications for an app.
const MAX_REMINDER_COUNT = 60;

export type Reminder =
  | { kind: "evening"; triggerAt: Date; duty: Entry }
  | { kind: "leadTime"; triggerAt: Date; duty: Entry }
  | { kind: "milestone"; triggerAt: Date; milestoneId: Milestone["id"] };

export function isAnyReminderOn(settings: Settings): boolean {
  return (
    settings.hasEveningReminders ||
    settings.reminderLeadMinutes !== null ||
    settings.hasMilestoneReminders
  );
}

function listDutyReminders(duty: Entry, settings: Settings): Reminder[] {
  const reminders: Reminder[] = [];
  if (settings.hasEveningReminders) {
    const triggerAt = toLocalDateTime(addDaysToIsoDate(duty.startDate, -1), EVENING_REMINDER_TIME);
    reminders.push({ kind: "evening", triggerAt, duty });
  }
  if (settings.reminderLeadMinutes !== null && duty.startTime !== null) {
    const startAt = toLocalDateTime(duty.startDate, duty.startTime);
    const triggerAt = subMinutes(startAt, settings.reminderLeadMinutes);
    reminders.push({ kind: "leadTime", triggerAt, duty });
  }
  return reminders;
}

function toMilestoneReminder({ id, date }: Milestone): Reminder {
  const triggerAt = toLocalDateTime(date, MILESTONE_REMINDER_TIME);
  return { kind: "milestone", triggerAt, milestoneId: id };
}

/** Returns the nearest reminders after `now`, earliest first. */
export function listReminders(
  term: Term,
  entries: Entry[],
  settings: Settings,
  now: Date,
): Reminder[] {
  const today = toIsoDate(now);
  const duties = entries
    .filter((entry) => entry.kind === "duty" && entry.startDate >= today)
    .sort(compareEntries);
  const milestones = settings.hasMilestoneReminders ? listMilestones(term, entries) : [];
  const reminders = [
    ...duties.flatMap((duty) => listDutyReminders(duty, settings)),
    ...milestones.map(toMilestoneReminder),
  ];
  return reminders
    .filter((reminder) => reminder.triggerAt > now)
    .sort((first, second) => first.triggerAt.getTime() - second.triggerAt.getTime())
    .slice(0, MAX_REMINDER_COUNT);
}
