import { useSuspenseQuery, type QueryKey } from "@tanstack/react-query";
import { listBackupMeta } from "@/db/backup-meta-repository";
import type { SqlExecutor } from "@/db/database";
import { listEntries } from "@/db/entry-repository";
import { listEntryTypes } from "@/db/entry-type-repository";
import { listNotes } from "@/db/note-repository";
import { findProfile } from "@/db/profile-repository";
import { getSyncConfig } from "@/db/sync-config-repository";
import type { BackupMeta } from "@/domain/backup-meta";
import type { Entry } from "@/domain/entry";
import type { EntryType } from "@/domain/entry-type";
import type { Note } from "@/domain/note";
import type { Profile } from "@/domain/profile";
import type { SyncConfig } from "@/domain/sync-config";
import { queryKeys } from "./query-keys";
import { useServices } from "./use-services";

/** Start-up fills the cache through `loadStoredData`, so these reads have no loading state. */
function useStoredData<Data>(
  queryKey: QueryKey,
  readData: (sql: SqlExecutor) => Promise<Data>,
): Data {
  const { database } = useServices();
  return useSuspenseQuery({ queryKey, queryFn: () => readData(database) }).data;
}

/** Returns `null` until setup is complete. */
export function useOptionalProfile(): Profile | null {
  return useStoredData(queryKeys.profile, findProfile);
}

/** For the screens that the navigator mounts only after setup. */
export function useProfile(): Profile {
  const profile = useOptionalProfile();
  if (!profile) {
    throw new Error("useProfile requires a stored profile");
  }
  return profile;
}

/** Returns the entries that are not deleted, newest first. */
export function useEntries(): Entry[] {
  return useStoredData(queryKeys.entries, listEntries);
}

export function useEntryTypes(): EntryType[] {
  return useStoredData(queryKeys.entryTypes, listEntryTypes);
}

export function useSyncConfig(): SyncConfig {
  return useStoredData(queryKeys.syncConfig, getSyncConfig);
}

/** Returns the notes, most recently updated first. */
export function useNotes(): Note[] {
  return useStoredData(queryKeys.notes, listNotes);
}

/** Returns the cached list of Drive backups, newest first. */
export function useBackupMeta(): BackupMeta[] {
  return useStoredData(queryKeys.backupMeta, listBackupMeta);
}
