import { screen } from "@testing-library/react-native";
import { advanceTime, navigateBackFrom, openTab, pressButton } from "./actions";
import { renderApp } from "./render-app";

export async function openBackup() {
  await openTab("More");
  await pressButton(/^Backup/);
}

export async function openBackupAtFirstRun() {
  await pressButton("Accept");
  await pressButton("Restore from Drive or a file");
}

export async function renderBackup(options) {
  const app = await renderApp(options);
  await openBackup();
  return app;
}

export async function renderSignedInBackup(options) {
  const app = await renderBackup(options);
  await pressButton("Sign in with Google");
  return app;
}

export async function pickFile(services, text, sizeBytes = Buffer.byteLength(text)) {
  services.files.pickTextFile.mockResolvedValueOnce({ sizeBytes, readText: async () => text });
  await pressButton(/^Restore from a file/);
}

/** Returns the date of each row of the Drive list. */
export function listBackupDates() {
  return screen
    .queryAllByRole("button", { name: /^Restore backup/ })
    .map((button) => button.props.accessibilityLabel.replace("Restore backup, ", ""));
}

/** Runs the next call of `client[method]` at once, and returns the function that delivers its result. */
export function deferResponse(client, method) {
  const sendRequest = client[method];
  let resolveDelay;
  const delay = new Promise((resolve) => (resolveDelay = resolve));
  jest
    .spyOn(client, method)
    .mockImplementationOnce((...args) => sendRequest(...args).finally(() => delay));
  return async () => {
    resolveDelay();
    await advanceTime();
  };
}

/** Leaves the Backup or Calendar sync screen. */
export function navigateBack() {
  return navigateBackFrom("Without Google");
}
