import { create } from "zustand";
import type { SyncProgress } from "@/services/calendar-sync/sync-calendar";

/** `progress` is `null` unless a sync is sending entries. */
export const useSyncProgressStore = create<{ progress: SyncProgress | null }>(() => ({
  progress: null,
}));
