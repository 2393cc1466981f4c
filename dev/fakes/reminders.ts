import type { ReminderService } from "@/services/reminders/reminder-service";

export function createFakeReminderService(options: {
  isPermissionRefused: boolean;
}): ReminderService {
  return {};
}
