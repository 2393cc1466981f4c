import { useQuery, useQueryClient } from "@tanstack/react-query";
import { replaceBackupMeta } from "@/db/backup-meta-repository";
import { getSyncConfig } from "@/db/sync-config-repository";
import type { BackupMeta } from "@/domain/backup-meta";
import { queryKeys } from "@/hooks/query-keys";
import { useIsOnline } from "@/hooks/use-is-online";
import { useServices } from "@/hooks/use-services";
import { useBackupMeta } from "@/hooks/use-stored-data";

export type DriveList = {
  /** The cached list, newest first. */
  backups: BackupMeta[];
  /** Whether Drive has confirmed `backups` since the screen opened. */
  isLoaded: boolean;
  isRefreshing: boolean;
  /** The error of the last refresh; `null` during the next one and while offline. */
  error: Error | null;
  refreshList: () => void;
  /** Applies a change that Drive has accepted, without another request. */
  patchList: (getBackups: (backups: BackupMeta[]) => BackupMeta[]) => Promise<void>;
};

/** Refreshes the cached backups of the account `email` on mount and when the network returns. */
export function useDriveList(email: string): DriveList {
  const { database, backupClient } = useServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const queryKey = [...queryKeys.driveBackups, email];

  async function cacheList(backups: BackupMeta[]): Promise<void> {
    // A response can arrive after a sign-out or "Delete all data" has cleared the cache.
    if ((await getSyncConfig(database)).googleAccountEmail !== email) {
      return;
    }
    // A full disk fails this write, but must not hide the list or fail a finished upload.
    await database.runTransaction((sql) => replaceBackupMeta(sql, backups)).catch(() => undefined);
    queryClient.setQueryData(queryKeys.backupMeta, backups);
  }

  const { isSuccess, isFetching, error, refetch } = useQuery({
    queryKey,
    async queryFn() {
      const backups = await backupClient.listBackups();
      await cacheList(backups);
      return backups;
    },
    enabled: isOnline,
    staleTime: 0,
    gcTime: 0,
  });

  return {
    backups: useBackupMeta(),
    isLoaded: isSuccess,
    isRefreshing: isFetching,
    error: isOnline && !isFetching ? error : null,
    refreshList: () => void refetch(),
    async patchList(getBackups) {
      // Waits for a request in flight, whose older list would otherwise overwrite the change.
      await queryClient.refetchQueries(
        { queryKey, fetchStatus: "fetching" },
        { cancelRefetch: false },
      );
      await cacheList(getBackups(queryClient.getQueryData(queryKeys.backupMeta) ?? []));
    },
  };
}
