import { openTab, pressButton, selectOption } from "./actions";
import { buildRecord } from "./builders";
import { renderApp } from "./render-app";

export async function openCalendarSync() {
  await openTab("More");
  await pressButton(/^Calendar sync,/);
}

/** Renders the App with `entries` and opens Calendar sync, signed out. */
export async function renderCalendarSync(entries = [], services = {}) {
  const app = await renderApp({ record: buildRecord({ entries }), services });
  const { calendarClient, networkStatus } = app.services;
  await openCalendarSync();

  return {
    ...app,
    queueFailure: networkStatus.queueFailure,
    getEvents: (calendarId = "personal") => calendarClient.getLiveEvents(calendarId),
  };
}

export async function chooseCalendar(name) {
  await selectOption(name);
  await pressButton("Connect calendar");
}

/** Like `renderCalendarSync`, then signs in and syncs `entries` to the calendar `personal`. */
export async function renderConnectedCalendar(entries = []) {
  const app = await renderCalendarSync(entries);
  await pressButton("Sign in with Google");
  await chooseCalendar("Personal");
  return app;
}
