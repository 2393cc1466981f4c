import type { TFunction } from "i18next";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { isAnyReminderOn, listReminders } from "@/domain/reminders";
import type { Settings } from "@/domain/settings";
import { useServices } from "@/hooks/use-services";
import { useEntries, useEntryTypes, useProfile } from "@/hooks/use-stored-data";
import type { ReminderNotification, ReminderService } from "@/services/reminders/reminder-service";
import { reconcileReminders } from "@/services/reminders/reminder-tasks";
import { useReminderErrorStore } from "@/store/reminder-error-store";
import { useSettingsStore } from "@/store/settings-store";
import { showMessage } from "@/store/snackbar-store";
import { toReminderNotification } from "../reminder-notification";

/** Never rejects: it stores a failure in `useReminderErrorStore`. */
async function applySchedule(
  t: TFunction,
  service: ReminderService,
  notifications: ReminderNotification[],
  settings: Settings,
): Promise<void> {
  try {
    const { hasPermission } = await reconcileReminders(service, notifications);
    const isRefused = isAnyReminderOn(settings) && !hasPermission;
    useReminderErrorStore.setState({ error: isRefused ? "permissionRefused" : null });
  } catch {
    if (useReminderErrorStore.getState().error !== "schedulingFailed") {
      showMessage(t("reminders.errors.schedulingFailed.title"));
    }
    useReminderErrorStore.setState({ error: "schedulingFailed" });
  }
}

/** Returns the function that updates the phone's schedule. It changes whenever an input does. */
export function useUpdateReminders(): () => Promise<void> {
  const { t } = useTranslation();
  const { reminders } = useServices();
  const profile = useProfile();
  const entries = useEntries();
  const entryTypes = useEntryTypes();
  const settings = useSettingsStore();

  return useCallback(() => {
    const notifications = listReminders(profile, entries, settings, new Date()).map((reminder) =>
      toReminderNotification(t, reminder, entryTypes),
    );
    return applySchedule(t, reminders, notifications, settings);
  }, [t, reminders, profile, entries, entryTypes, settings]);
}
