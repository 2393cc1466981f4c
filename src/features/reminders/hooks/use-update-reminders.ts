import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { isAnyReminderOn, listReminders } from "@/domain/reminders";
import { useServices } from "@/hooks/use-services";
import { useEntries, useEntryTypes, useProfile } from "@/hooks/use-stored-data";
import { reconcileReminders } from "@/services/reminders/reminder-tasks";
import { useReminderErrorStore } from "@/store/reminder-error-store";
import { useSettingsStore } from "@/store/settings-store";
import { showMessage } from "@/store/snackbar-store";
import { toReminderNotification } from "../reminder-notification";

/** Returns the function that updates the phone's schedule. It changes whenever an input does. */
export function useUpdateReminders(): () => Promise<void> {
  const { t } = useTranslation();
  const { reminders } = useServices();
  const profile = useProfile();
  const entries = useEntries();
  const entryTypes = useEntryTypes();
  const settings = useSettingsStore();

  return useCallback(async () => {
    const notifications = listReminders(profile, entries, settings, new Date()).map((reminder) =>
      toReminderNotification(t, reminder, entryTypes),
    );
    try {
      const { hasPermission } = await reconcileReminders(reminders, notifications);
      const isRefused = isAnyReminderOn(settings) && !hasPermission;
      useReminderErrorStore.setState({ error: isRefused ? "permissionRefused" : null });
    } catch {
      if (useReminderErrorStore.getState().error !== "schedulingFailed") {
        showMessage(t("reminders.errors.schedulingFailed.title"));
      }
      useReminderErrorStore.setState({ error: "schedulingFailed" });
    }
  }, [t, reminders, profile, entries, entryTypes, settings]);
}
