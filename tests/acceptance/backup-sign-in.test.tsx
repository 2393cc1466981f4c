import { screen } from "@testing-library/react-native";
import { listBackupMeta } from "@/db/backup-meta-repository";
import { getServiceRecord } from "@/db/service-record-repository";
import { pressButton, setOnline } from "@tests/support/actions";
import {
  deferResponse,
  openBackup,
  openBackupAtFirstRun,
  renderBackup,
  renderSignedInBackup,
} from "@tests/support/backup-actions";
import { buildDuty, buildNote, buildRecord } from "@tests/support/builders";
import { renderApp } from "@tests/support/render-app";

const RECORD = buildRecord({ entries: [buildDuty()], notes: [buildNote()] });

async function denyConsent() {
  const app = await renderBackup({ record: RECORD });
  app.services.networkStatus.queueFailure({ method: "signIn", code: "notGranted" });
  await pressButton("Sign in with Google");
  return app;
}

async function uploadWithRevokedAccess() {
  const { services } = await renderSignedInBackup();
  services.networkStatus.queueFailure({ method: "uploadBackup", code: "notGranted" });
  services.networkStatus.queueFailure({ method: "listBackups", code: "notGranted" });
  await pressButton("Back up now");
}

async function signOut() {
  await pressButton("Sign out");
  // The second press confirms the dialog.
  await pressButton("Sign out");
}

describe("acceptance check 12: Google consent denied", () => {
  it("shows the not-granted message", async () => {
    await denyConsent();

    expect(screen.getByText("Google access was not granted")).toBeOnTheScreen();
  });

  it("leaves the local data unchanged", async () => {
    const { database } = await denyConsent();

    expect(await getServiceRecord(database)).toEqual(RECORD);
  });
});

describe("the Backup screen without Google", () => {
  it("offers only files in a build that has no client ids", async () => {
    const { services } = await renderApp();
    services.googleAuth.isConfigured = false;

    await openBackup();

    expect(screen.getByText("Google is not set up")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /^Save a backup file/ })).toBeEnabled();
  });

  it("disables sign-in while offline", async () => {
    const { services } = await renderBackup();

    await setOnline(services, false);

    expect(screen.getByRole("button", { name: "Sign in with Google" })).toBeDisabled();
  });

  it("sends no request before sign-in", async () => {
    const { services } = await renderApp();
    const sendRequest = jest.spyOn(services.networkStatus, "sendRequest");

    await openBackup();

    expect(sendRequest).not.toHaveBeenCalled();
  });
});

describe("the Backup screen at first run", () => {
  it("offers no way to create a backup", async () => {
    await renderApp({ record: null });
    await openBackupAtFirstRun();

    await pressButton("Sign in with Google");

    expect(screen.getByText("In your Google Drive")).toBeOnTheScreen();
    expect(screen.queryByText(/Back up now|Save a backup file/)).not.toBeOnTheScreen();
  });
});

describe("revoked access", () => {
  it("asks for a new sign-in", async () => {
    await uploadWithRevokedAccess();

    expect(screen.getByText("Google access was not granted")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Sign in with Google" })).toBeEnabled();
  });

  it("allows a backup again after the sign-in", async () => {
    await uploadWithRevokedAccess();

    await pressButton("Sign in with Google");

    expect(screen.getByRole("button", { name: "Back up now" })).toBeEnabled();
  });
});

describe("signing out on the Backup screen", () => {
  it("returns to the sign-in prompt", async () => {
    await renderSignedInBackup();

    await signOut();

    expect(screen.getByText("Keep your record safe")).toBeOnTheScreen();
  });

  it("caches no list that arrives afterwards", async () => {
    const { database, services } = await renderBackup();
    const deliverList = deferResponse(services.backupClient, "listBackups");
    await pressButton("Sign in with Google");
    await signOut();

    await deliverList();

    expect(await listBackupMeta(database)).toEqual([]);
  });
});
