import { useQuery } from "@tanstack/react-query";
import { countTombstones } from "@/db/entry-sync-repository";
import type { Entry, SyncState } from "@/domain/entry";
import { isPostponement } from "@/services/calendar-sync/sync-errors";
import { parseGoogleErrorCode, type GoogleErrorCode } from "@/services/google/google-error";
import { queryKeys } from "./query-keys";
import { useServices } from "./use-services";
import { useEntries, useSyncConfig } from "./use-stored-data";

export type SyncSummary = {
  status: "off" | "error" | "pending" | "synced";
  /** `pending` includes the deleted entries whose events are still in the calendar. */
  counts: Record<SyncState, number>;
  /** The error code of the last sync. */
  errorCode: GoogleErrorCode | null;
};

function countSyncStates(entries: Entry[], tombstoneCount: number): SyncSummary["counts"] {
  const counts = { none: 0, pending: tombstoneCount, synced: 0, error: 0 };
  for (const entry of entries) {
    counts[entry.syncState] += 1;
  }
  return counts;
}

export function useSyncSummary(): SyncSummary {
  const { database } = useServices();
  const { calendarId, lastError, lastSyncAt } = useSyncConfig();
  const entries = useEntries();
  const { data: tombstoneCount = 0 } = useQuery({
    queryKey: queryKeys.tombstoneCount,
    queryFn: () => countTombstones(database),
    enabled: calendarId !== null,
  });
  const counts = countSyncStates(entries, tombstoneCount);
  const errorCode = lastError === null ? null : parseGoogleErrorCode(lastError);

  function getStatus(): SyncSummary["status"] {
    if (calendarId === null) {
      return "off";
    }
    if (counts.error > 0 || (errorCode !== null && !isPostponement(errorCode))) {
      return "error";
    }
    return counts.pending > 0 || errorCode !== null || lastSyncAt === null ? "pending" : "synced";
  }

  return { status: getStatus(), counts, errorCode };
}
