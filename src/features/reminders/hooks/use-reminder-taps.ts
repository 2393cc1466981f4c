import { StackActions, useNavigation, type Route } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "@/hooks/use-services";
import { useEntries } from "@/hooks/use-stored-data";
import type { StackRoutes } from "@/navigation/routes";
import { showMessage } from "@/store/snackbar-store";

function isRouteOfEntry({ params = {} }: Route<string>, entryId: string): boolean {
  return "entryId" in params && params.entryId === entryId;
}

/** Opens the duty whose reminder the user taps. */
export function useReminderTaps(): void {
  const { t } = useTranslation();
  const { reminders } = useServices();
  const navigation = useNavigation();
  const entries = useEntries();

  const openEntry = useEffectEvent((entryId: string) => {
    if (!entries.some((entry) => entry.id === entryId)) {
      showMessage(t("reminders.entryMissing"));
      return;
    }
    if (navigation.getState()?.routes.some((route) => isRouteOfEntry(route, entryId))) {
      return;
    }
    // `navigate` would reuse an open form, and then save its draft over this entry.
    const params: StackRoutes["EntryForm"] = { mode: "edit", entryId };
    navigation.dispatch(StackActions.push("EntryForm", params));
  });

  useEffect(() => reminders.subscribeToTaps((entryId) => openEntry(entryId)), [reminders]);
}
