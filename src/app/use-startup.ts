import type { QueryClient } from "@tanstack/react-query";
import { useCallback, useEffect, useState } from "react";
import { finalizeDeletedEntries } from "@/db/entry-repository";
import { DatabaseTooNewError, initializeDatabase } from "@/db/initialize-database";
import { createQueryClient, loadStoredData } from "@/hooks/query-client";
import { createTaskQueue } from "@/lib/task-queue";
import type { AppServices, RuntimeServices } from "@/services/app-services";
import { loadSettings } from "@/store/settings-store";
import type { FatalErrorCause } from "./fatal-error-screen";
import { loadFonts } from "./load-fonts";

type StartupState =
  | { status: "loading" }
  | { status: "failed"; cause: FatalErrorCause }
  | { status: "ready"; services: RuntimeServices; queryClient: QueryClient };

async function openStoredData(services: AppServices): Promise<StartupState> {
  try {
    const database = await initializeDatabase(await services.openDatabase());
    const queryClient = createQueryClient();
    await loadStoredData(queryClient, database);
    // An undo offer ends with the process. A full disk fails this write but must not block reading.
    await database.runTransaction(finalizeDeletedEntries).catch(() => undefined);
    return {
      status: "ready",
      services: { ...services, database, taskQueue: createTaskQueue() },
      queryClient,
    };
  } catch (error) {
    return {
      status: "failed",
      cause: error instanceof DatabaseTooNewError ? "databaseTooNew" : "databaseUnreadable",
    };
  }
}

async function startApp(services: AppServices): Promise<StartupState> {
  // The system font and the default settings are usable, so a failure of either is not fatal.
  const [state] = await Promise.all([
    openStoredData(services),
    Promise.allSettled([loadFonts(), loadSettings()]),
  ]);
  return state;
}

export function useStartup(services: AppServices): {
  state: StartupState;
  retryStartup: () => void;
} {
  const [state, setState] = useState<StartupState>({ status: "loading" });

  const runStartup = useCallback(() => {
    void startApp(services).then(setState);
  }, [services]);

  useEffect(runStartup, [runStartup]);

  return { state, retryStartup: runStartup };
}
