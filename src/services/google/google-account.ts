import { replaceBackupMeta } from "@/db/backup-meta-repository";
import type { SqlExecutor } from "@/db/database";
import { getSyncConfig, updateSyncConfig } from "@/db/sync-config-repository";
import { DISCONNECTED_CALENDAR } from "@/domain/sync-config";
import type { RuntimeServices } from "../app-services";
import { disconnectCalendar } from "../calendar-sync/calendar-connection";
import type { GoogleAccount, GoogleFeature } from "./google-auth";

type Services = Pick<RuntimeServices, "database" | "googleAuth" | "taskQueue">;

/** Stores `email` and discards the state that belongs to the previous account. */
async function switchAccount(sql: SqlExecutor, email: string | null): Promise<void> {
  await updateSyncConfig(sql, { ...DISCONNECTED_CALENDAR, googleAccountEmail: email });
  await replaceBackupMeta(sql, []);
}

export async function loadGoogleAccount({
  database,
  googleAuth,
}: Services): Promise<GoogleAccount | null> {
  const account = await googleAuth.getAccount();
  const { googleAccountEmail } = await getSyncConfig(database);
  // The iOS keychain outlives an uninstall, so tokens that the database does not know are stale.
  if (account && account.email !== googleAccountEmail) {
    await googleAuth.signOut();
    return null;
  }
  return account;
}

export async function signInToGoogle(
  { database, googleAuth, taskQueue }: Services,
  feature: GoogleFeature,
): Promise<void> {
  const { email } = await googleAuth.signIn(feature);
  const { googleAccountEmail } = await getSyncConfig(database);
  if (email === googleAccountEmail) {
    return;
  }
  try {
    await taskQueue.enqueue(() => database.runTransaction((sql) => switchAccount(sql, email)));
  } catch (error) {
    // Otherwise the screens would show the previous account while requests go to the new one.
    await googleAuth.signOut();
    throw error;
  }
}

export async function signOutOfGoogle({
  database,
  googleAuth,
  taskQueue,
}: Services): Promise<void> {
  // Stops a running sync, which would otherwise delay this task.
  await disconnectCalendar(database);
  await taskQueue.enqueue(async () => {
    await database.runTransaction((sql) => switchAccount(sql, null));
    await googleAuth.signOut();
  });
}
