import { useSyncExternalStore } from "react";
import { useServices } from "./use-services";

export function useIsOnline(): boolean {
  const { networkStatus } = useServices();
  return useSyncExternalStore(networkStatus.subscribe, networkStatus.isOnline);
}
