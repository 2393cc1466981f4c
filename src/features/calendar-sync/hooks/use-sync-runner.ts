import {
  notifyManager,
  useIsMutating,
  useMutation,
  useQueryClient,
  type QueryClient,
} from "@tanstack/react-query";
import type { Database } from "@/db/database";
import { countTombstones, listEntrySyncFields } from "@/db/entry-sync-repository";
import { getSyncConfig } from "@/db/sync-config-repository";
import type { Entry } from "@/domain/entry";
import { queryKeys } from "@/hooks/query-keys";
import { useServices } from "@/hooks/use-services";
import { i18n } from "@/i18n";
import type { RuntimeServices } from "@/services/app-services";
import { syncCalendar } from "@/services/calendar-sync/sync-calendar";
import { showMessage } from "@/store/snackbar-store";
import { useSyncProgressStore } from "@/store/sync-progress-store";

type SyncRunner = {
  /** Whether any sync is running, automatic or manual. */
  isSyncing: boolean;
  /** Never rejects. */
  runSync: () => Promise<void>;
};

const MUTATION_KEY = ["syncCalendar"];

/** Copies what a sync wrote into the cache. Of the entries, it reads only those in `entryIds`. */
async function patchCache(
  queryClient: QueryClient,
  database: Database,
  entryIds: string[],
): Promise<void> {
  const { syncConfig, tombstoneCount, rows } = await database.runTransaction(async (sql) => ({
    syncConfig: await getSyncConfig(sql),
    tombstoneCount: await countTombstones(sql),
    rows: await listEntrySyncFields(sql, entryIds),
  }));
  const rowsById = new Map(rows.map((row) => [row.id, row]));

  function patchEntry(entry: Entry): Entry {
    const row = rowsById.get(entry.id);
    return row ? { ...entry, ...row } : entry;
  }

  notifyManager.batch(() => {
    queryClient.setQueryData(queryKeys.syncConfig, syncConfig);
    queryClient.setQueryData(queryKeys.tombstoneCount, tombstoneCount);
    if (rows.length > 0) {
      queryClient.setQueryData<Entry[]>(queryKeys.entries, (entries) => entries?.map(patchEntry));
    }
  });
}

async function syncAndPatchCache(
  services: RuntimeServices,
  queryClient: QueryClient,
): Promise<void> {
  let affectedIds: string[] = [];
  try {
    await syncCalendar(services, {
      onProgress: (progress) => useSyncProgressStore.setState({ progress }),
      onEntriesAffected(entryIds) {
        affectedIds = entryIds;
      },
    }).finally(() => patchCache(queryClient, services.database, affectedIds));
  } catch {
    showMessage(i18n.t("calendarSync.writeFailed"));
  }
  useSyncProgressStore.setState({ progress: null });
}

export function useSyncRunner(): SyncRunner {
  const services = useServices();
  const queryClient = useQueryClient();
  const { mutateAsync } = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: () => syncAndPatchCache(services, queryClient),
  });
  return { isSyncing: useIsMutating({ mutationKey: MUTATION_KEY }) > 0, runSync: mutateAsync };
}
