import type { ReminderService } from "./reminder-service";

export const nativeReminderService: ReminderService = {};
