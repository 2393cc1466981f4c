import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { DEFAULT_SETTINGS, type Settings } from "@/domain/settings";
import { i18n } from "@/i18n";
import { showMessage } from "./snackbar-store";

export const useSettingsStore = create<Settings>()(
  persist(() => DEFAULT_SETTINGS, {
    name: "settings",
    storage: createJSONStorage(() => AsyncStorage),
    // Start-up awaits `loadSettings`, so the first frame has the stored theme and language.
    skipHydration: true,
  }),
);

export async function loadSettings(): Promise<void> {
  await useSettingsStore.persist.rehydrate();
}

/** Applies `changes` at once. The promise rejects if AsyncStorage fails to store them. */
export async function updateSettings(changes: Partial<Settings>): Promise<void> {
  // `persist` makes `setState` return the promise of the storage write.
  await useSettingsStore.setState(changes);
}

/** Calls `updateSettings` and reports a failure in a snackbar. */
export function updateSettingsOrShowError(changes: Partial<Settings>): void {
  updateSettings(changes).catch(() => showMessage(i18n.t("settings.saveFailed")));
}
