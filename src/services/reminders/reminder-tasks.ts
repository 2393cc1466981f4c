import { createTaskQueue } from "@/lib/task-queue";
import type {
  ReminderNotification,
  ReminderService,
  ScheduledNotification,
} from "./reminder-service";

// Separate from the app's task queue, in which a slow calendar sync would delay a reminder.
const reminderQueue = createTaskQueue();

/** Unlike `Promise.all`, rejects only after all of `operations` have settled. */
async function waitForAll(operations: Promise<void>[]): Promise<void> {
  await Promise.allSettled(operations);
  await Promise.all(operations);
}

function isUpToDate(scheduled: ScheduledNotification, expected: ReminderNotification): boolean {
  return (
    scheduled.id === expected.id &&
    scheduled.title === expected.title &&
    scheduled.body === expected.body &&
    !scheduled.isAlarmStale
  );
}

async function applyDifferences(
  service: ReminderService,
  expectedNotifications: ReminderNotification[],
): Promise<void> {
  const scheduledNotifications = await service.listNotifications();
  const expectedIds = new Set(expectedNotifications.map(({ id }) => id));

  const obsoleteNotifications = scheduledNotifications.filter(({ id }) => !expectedIds.has(id));
  await waitForAll(obsoleteNotifications.map(({ id }) => service.cancelNotification(id)));

  // A trigger can pass while this task is queued, and iOS rejects one that is in the past.
  const missingNotifications = expectedNotifications.filter(
    (expected) =>
      expected.triggerAt > new Date() &&
      !scheduledNotifications.some((scheduled) => isUpToDate(scheduled, expected)),
  );
  await waitForAll(missingNotifications.map((missing) => service.scheduleNotification(missing)));
}

/** Leaves exactly `notifications` scheduled, or none if the permission is missing. */
export function reconcileReminders(
  service: ReminderService,
  notifications: ReminderNotification[],
): Promise<{ hasPermission: boolean }> {
  return reminderQueue.enqueue(async () => {
    const hasPermission = await service.hasPermission();
    await applyDifferences(service, hasPermission ? notifications : []);
    return { hasPermission };
  });
}

/** A later `reconcileReminders` waits for the user's answer. */
export function requestReminderPermission(service: ReminderService): Promise<void> {
  return reminderQueue.enqueue(() => service.requestPermission());
}

export function clearReminders(service: ReminderService): Promise<void> {
  return reminderQueue.enqueue(() => service.clearNotifications());
}
