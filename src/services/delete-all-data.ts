import { eraseDatabase, vacuumDatabase } from "@/db/erase-database";
import { DEFAULT_SETTINGS } from "@/domain/settings";
import { updateSettings } from "@/store/settings-store";
import { clearSnackbars } from "@/store/snackbar-store";
import type { RuntimeServices } from "./app-services";
import { disconnectCalendar } from "./calendar-sync/calendar-connection";
import { clearReminders } from "./reminders/reminder-tasks";

type Services = Pick<
  RuntimeServices,
  "database" | "files" | "googleAuth" | "reminders" | "taskQueue"
>;

type DeletionResult = {
  isDatabaseErased: boolean;
  /** `false` if any step failed. Every step is idempotent, so the caller can retry. */
  isComplete: boolean;
};

/** Resolves with whether `step` succeeded. */
async function runStep(step: () => Promise<void>): Promise<boolean> {
  try {
    await step();
    return true;
  } catch {
    return false;
  }
}

/** Removes everything that the app stores on the phone. A failed step does not stop the others. */
export async function deleteAllData(services: Services): Promise<DeletionResult> {
  const { database, files, googleAuth, reminders, taskQueue } = services;

  // Stops a running sync, which would otherwise delay this task.
  await runStep(() => disconnectCalendar(database));

  return taskQueue.enqueue(async () => {
    clearSnackbars();
    const stepResults = [
      await runStep(() => googleAuth.signOut()),
      await runStep(() => files.clearExportCache()),
      await runStep(() => updateSettings(DEFAULT_SETTINGS)),
      // The default settings have no reminders, so none can be scheduled after this step.
      await runStep(() => clearReminders(reminders)),
    ];
    // The database comes last: if the process ends earlier, Settings is still there for a retry.
    const isDatabaseErased = await runStep(() => eraseDatabase(database));
    stepResults.push(isDatabaseErased, await runStep(() => vacuumDatabase(database)));

    return { isDatabaseErased, isComplete: stepResults.every(Boolean) };
  });
}
