import { useQueryClient } from "@tanstack/react-query";
import { loadStoredData } from "./query-client";
import { useServices } from "./use-services";

/** Returns the function that refreshes every screen after a write to several tables. */
export function useReloadStoredData(): () => Promise<void> {
  const { database } = useServices();
  const queryClient = useQueryClient();
  return () => loadStoredData(queryClient, database);
}
