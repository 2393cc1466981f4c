import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useRef, type ReactNode } from "react";
import { queryKeys } from "@/hooks/query-keys";
import { useIsAppActive } from "@/hooks/use-is-app-active";
import { useIsOnline } from "@/hooks/use-is-online";
import { useSyncConfig } from "@/hooks/use-stored-data";
import { useSyncRequestStore } from "@/store/sync-request-store";
import { useSyncRunner } from "../hooks/use-sync-runner";

/** While auto-sync is on, syncs at start-up, on resume, on reconnection and after each change. */
export function AutoSync(): ReactNode {
  const queryClient = useQueryClient();
  const { autoSync } = useSyncConfig();
  const isOnline = useIsOnline();
  const isAppActive = useIsAppActive();
  const { requestCount } = useSyncRequestStore();
  const { isSyncing, runSync } = useSyncRunner();
  const handledRequestCount = useRef<number | null>(null);
  const canSync = autoSync && isOnline && isAppActive;

  useEffect(() => {
    if (!canSync) {
      handledRequestCount.current = null;
      return;
    }
    // All the requests that arrive during a sync share the one that follows it.
    if (!isSyncing && handledRequestCount.current !== requestCount) {
      handledRequestCount.current = requestCount;
      void runSync();
    }
  }, [canSync, isSyncing, requestCount, runSync]);

  // A deletion counts as pending even when no sync follows it.
  useEffect(() => {
    void queryClient.invalidateQueries({ queryKey: queryKeys.tombstoneCount });
  }, [queryClient, requestCount]);

  return null;
}
