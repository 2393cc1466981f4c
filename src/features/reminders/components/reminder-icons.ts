import type { IconName } from "@/components/ui";
import type { Reminder } from "@/domain/reminders";

export const REMINDER_ICONS: Record<Reminder["kind"], IconName> = {
  evening: "moon",
  leadTime: "alarm",
  milestone: "flag",
};
