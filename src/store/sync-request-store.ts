import { create } from "zustand";

/** Automatic sync runs whenever `requestCount` changes. */
export const useSyncRequestStore = create(() => ({ requestCount: 0 }));

/** Call it after a user's write that can affect calendar events. Sync's own writes never do. */
export function requestSync(): void {
  useSyncRequestStore.setState(({ requestCount }) => ({ requestCount: requestCount + 1 }));
}
