import { useEffect, type ReactNode } from "react";
import { isAnyReminderOn } from "@/domain/reminders";
import { useIsAppActive } from "@/hooks/use-is-app-active";
import { useServices } from "@/hooks/use-services";
import { requestReminderPermission } from "@/services/reminders/reminder-tasks";
import { useReminderErrorStore } from "@/store/reminder-error-store";
import { useSettingsStore } from "@/store/settings-store";
import { useReminderTaps } from "../hooks/use-reminder-taps";
import { useUpdateReminders } from "../hooks/use-update-reminders";

// Lets the screen respond to a tap first, and merges a burst of changes into one update.
const DEBOUNCE_DELAY_MS = 400;

/** Keeps the phone's scheduled reminders equal to those that the record and settings define. */
export function ReminderScheduler(): ReactNode {
  const { reminders } = useServices();
  const isPermissionRequired = useSettingsStore(isAnyReminderOn);
  const isAppActive = useIsAppActive();
  const updateReminders = useUpdateReminders();
  useReminderTaps();

  // The request is here and not in the switches, because a restore can also turn reminders on.
  useEffect(() => {
    if (isPermissionRequired) {
      // After a failed request, the next update reports the missing permission.
      requestReminderPermission(reminders).catch(() => undefined);
    }
  }, [isPermissionRequired, reminders]);

  useEffect(() => {
    // Timers stop in the background, which would postpone the update until the next resume.
    if (!isAppActive) {
      void updateReminders();
      return;
    }
    const timer = setTimeout(updateReminders, DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isAppActive, updateReminders]);

  // An error must not outlive the record that it concerns.
  useEffect(() => () => useReminderErrorStore.setState({ error: null }), []);

  return null;
}
