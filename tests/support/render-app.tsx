import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, render, screen } from "@testing-library/react-native";
import { AppState } from "react-native";
import { App } from "@/app/app";
import { DEFAULT_SETTINGS } from "@/domain/settings";
import { updateSettings } from "@/store/settings-store";
import { clearSnackbars } from "@/store/snackbar-store";
import { ConfirmationHost, useConfirmationStore } from "@dev/fakes/confirmation";
import { advanceTime } from "./actions";
import { buildRecord } from "./builders";
import { createTestDatabase, openTestConnection } from "./test-database";
import { createTestServices } from "./test-services";

const appStateListeners = new Set();

function addAppStateListener(_, listener) {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
}

export async function changeAppState(state) {
  AppState.currentState = state;
  await act(async () => [...appStateListeners].forEach((listener) => listener(state)));
  await advanceTime();
}

async function mountApp(services) {
  clearSnackbars();
  useConfirmationStore.setState({ pending: null });
  AppState.currentState = "active";
  AppState.addEventListener.mockImplementation(addAppStateListener);
  render(
    <App services={services}>
      <ConfirmationHost />
    </App>,
  );
  await advanceTime();
}

/** Discards the settings in memory, as the end of the process does, and keeps the stored ones. */
async function resetSettingsInMemory() {
  const storedItems = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  await updateSettings(DEFAULT_SETTINGS);
  await AsyncStorage.multiSet(storedItems);
}

/**
 * Renders the whole App on real SQLite, with fake timers that start at the local time `now`.
 * With `record: null` the App starts at first run.
 */
export async function renderApp({
  now = "2027-01-08T09:00",
  record = buildRecord(),
  settings = {},
  services: serviceOverrides = {},
} = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  const connection = openTestConnection();
  const database = await createTestDatabase(record, connection);
  const services = { ...createTestServices(connection), ...serviceOverrides };
  await updateSettings({ ...DEFAULT_SETTINGS, ...settings });
  await mountApp(services);

  async function restartApp() {
    screen.unmount();
    await resetSettingsInMemory();
    await mountApp(services);
  }

  return { connection, database, services, restartApp };
}
