import type { ReactNode } from "react";
export function RemindersScreen(): ReactNode {
  return null;
}
export function ReminderScheduler(): ReactNode {
  return null;
}
