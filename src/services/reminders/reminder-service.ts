export type ReminderService = object;
