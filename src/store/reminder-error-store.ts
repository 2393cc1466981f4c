import { create } from "zustand";

export type ReminderError = "permissionRefused" | "schedulingFailed";

/** Holds the error of the latest update of the scheduled reminders, or `null` if it had none. */
export const useReminderErrorStore = create<{ error: ReminderError | null }>(() => ({
  error: null,
}));
