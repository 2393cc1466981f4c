import type { ReactNode } from "react";
export function CalendarSyncScreen(): ReactNode {
  return null;
}
export function AutoSync(): ReactNode {
  return null;
}
