import { listBackupMeta, replaceBackupMeta } from "@/db/backup-meta-repository";
import { getSyncConfig, updateSyncConfig } from "@/db/sync-config-repository";
import { createTaskQueue } from "@/lib/task-queue";
import { createFakeGoogleServices } from "@dev/fakes/google";
import { buildBackupMeta } from "@tests/support/builders";
import { createTestDatabase } from "@tests/support/test-database";
import { loadGoogleAccount, signInToGoogle, signOutOfGoogle } from "./google-account";

const BACKUP_META = buildBackupMeta();

/** The database holds a calendar and a backup list of `googleAccountEmail`; no token is stored. */
async function createServices(googleAccountEmail = "conscript@example.com") {
  const database = await createTestDatabase();
  await updateSyncConfig(database, { googleAccountEmail, calendarId: "calendar-1" });
  await database.runTransaction((sql) => replaceBackupMeta(sql, [BACKUP_META]));
  return { ...createFakeGoogleServices(), database, taskQueue: createTaskQueue() };
}

async function createSignedInServices() {
  const services = await createServices();
  await signInToGoogle(services, "backup");
  return services;
}

async function readAccountState({ database }) {
  const { googleAccountEmail: email, calendarId } = await getSyncConfig(database);
  return { email, calendarId, backups: await listBackupMeta(database) };
}

describe("loadGoogleAccount", () => {
  it("returns the signed-in account", async () => {
    const services = await createSignedInServices();

    expect(await loadGoogleAccount(services)).toEqual({
      email: "conscript@example.com",
      grantedFeatures: ["backup"],
    });
  });

  it("drops the tokens of an earlier install", async () => {
    const services = { ...(await createSignedInServices()), database: await createTestDatabase() };

    expect(await loadGoogleAccount(services)).toBeNull();
    expect(await services.googleAuth.getAccount()).toBeNull();
  });
});

describe("signInToGoogle", () => {
  it("keeps the calendar and the backup list of the same account", async () => {
    const services = await createServices();

    await signInToGoogle(services, "calendar");

    expect(await readAccountState(services)).toEqual({
      email: "conscript@example.com",
      calendarId: "calendar-1",
      backups: [BACKUP_META],
    });
  });

  it("discards the calendar and the backup list of another account", async () => {
    const services = await createServices("other@example.com");

    await signInToGoogle(services, "calendar");

    expect(await readAccountState(services)).toEqual({
      email: "conscript@example.com",
      calendarId: null,
      backups: [],
    });
  });

  it("changes nothing when consent is refused", async () => {
    const services = await createServices("other@example.com");
    services.networkStatus.queueFailure({ method: "signIn", code: "notGranted" });

    await expect(signInToGoogle(services, "backup")).rejects.toMatchObject({ code: "notGranted" });
    expect(await readAccountState(services)).toEqual({
      email: "other@example.com",
      calendarId: "calendar-1",
      backups: [BACKUP_META],
    });
  });

  it("drops the new tokens when the account cannot be stored", async () => {
    const services = await createServices("other@example.com");
    jest.spyOn(services.database, "runTransaction").mockRejectedValue(new Error("SQLITE_FULL"));

    await expect(signInToGoogle(services, "backup")).rejects.toThrow("SQLITE_FULL");
    expect(await services.googleAuth.getAccount()).toBeNull();
  });
});

describe("signOutOfGoogle", () => {
  it("deletes the tokens and the state of the account", async () => {
    const services = await createSignedInServices();

    await signOutOfGoogle(services);

    expect(await services.googleAuth.getAccount()).toBeNull();
    expect(await readAccountState(services)).toEqual({
      email: null,
      calendarId: null,
      backups: [],
    });
  });

  it("lets a running task finish with the tokens", async () => {
    const services = await createSignedInServices();
    const taskResult = services.taskQueue.enqueue(async () => {
      await new Promise((resolve) => setTimeout(resolve));
      return services.googleAuth.getAccount();
    });

    await signOutOfGoogle(services);

    expect(await taskResult).toMatchObject({ email: "conscript@example.com" });
  });
});
