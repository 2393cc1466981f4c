import { lightFormat } from "date-fns";
import { advanceTime, fillInput, openTab, pressButton } from "./actions";

const SCHEDULER_TIMEOUT_MS = 1000;

export async function openSettings() {
  await openTab("More");
  await pressButton(/^Settings/);
}

/** Starts on Settings. */
export async function deleteAllData() {
  await pressButton("Delete all data");
  await fillInput("Type DELETE to confirm", "DELETE");
  await pressButton("Delete");
}

export function waitForScheduler() {
  return advanceTime(SCHEDULER_TIMEOUT_MS);
}

/** Returns each scheduled reminder as "<local date and time> <title>", once the scheduler has run. */
export async function readSchedule({ reminders }) {
  await waitForScheduler();
  return reminders
    .getSchedule()
    .map(({ triggerAt, title }) => `${lightFormat(triggerAt, "yyyy-MM-dd HH:mm")} ${title}`);
}
