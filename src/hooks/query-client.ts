import { notifyManager, QueryClient } from "@tanstack/react-query";
import { listBackupMeta } from "@/db/backup-meta-repository";
import type { Database } from "@/db/database";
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

export type StoredData = {
  profile: Profile | null;
  entries: Entry[];
  entryTypes: EntryType[];
  notes: Note[];
  syncConfig: SyncConfig;
  backupMeta: BackupMeta[];
};

// By default, observers are notified on a timer. A component that rendered before it fired would
// read new data, such as a deleted profile, while its parent still showed the old.
notifyManager.setScheduler((notifyObservers) => notifyObservers());

export function createQueryClient(): QueryClient {
  // The default `networkMode` pauses while offline, which would block local reads and writes.
  const sharedOptions = { networkMode: "always", retry: false, gcTime: Infinity } as const;
  return new QueryClient({
    defaultOptions: {
      // Structural sharing compares arrays by index, so one insertion would copy every later entry.
      queries: { ...sharedOptions, staleTime: Infinity, structuralSharing: false },
      mutations: sharedOptions,
    },
  });
}

/**
 * Replaces the cached data and notifies in one batch, so that no render sees the entries of one
 * record with the types of another.
 */
export function setStoredData(queryClient: QueryClient, data: StoredData): void {
  notifyManager.batch(() => {
    queryClient.setQueryData(queryKeys.profile, data.profile);
    queryClient.setQueryData(queryKeys.entries, data.entries);
    queryClient.setQueryData(queryKeys.entryTypes, data.entryTypes);
    queryClient.setQueryData(queryKeys.notes, data.notes);
    queryClient.setQueryData(queryKeys.syncConfig, data.syncConfig);
    queryClient.setQueryData(queryKeys.backupMeta, data.backupMeta);
  });
}

/** Fills the cache from one snapshot of the database. */
export async function loadStoredData(queryClient: QueryClient, database: Database): Promise<void> {
  const data = await database.runTransaction(async (sql) => ({
    profile: await findProfile(sql),
    entries: await listEntries(sql),
    entryTypes: await listEntryTypes(sql),
    notes: await listNotes(sql),
    syncConfig: await getSyncConfig(sql),
    backupMeta: await listBackupMeta(sql),
  }));
  setStoredData(queryClient, data);
}
