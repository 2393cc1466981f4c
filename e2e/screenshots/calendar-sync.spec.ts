import { pressButton, pressRow, selectOption } from "../support/actions";
import { openFromMore } from "../support/more-actions";
import { defineScreenshot } from "../support/screenshot";

async function openCalendarSync(page, t) {
  await openFromMore(page, t, "app.screens.CalendarSync");
}

async function signIn(page, t) {
  await openCalendarSync(page, t);
  await pressButton(page, t("google.signIn"));
}

async function connectCalendar(page, t) {
  await signIn(page, t);
  await pressButton(page, t("calendarSync.choice.connect"));
}

function connectUntilStatus(status) {
  return async (page, t) => {
    await connectCalendar(page, t);
    await page.getByText(t(`calendarSync.status.${status}`), { exact: true }).waitFor();
  };
}

function defineSyncScreenshot(name, parameters, prepareScreen) {
  defineScreenshot(`calendar-sync-${name}`, `scenario=mid-term&${parameters}`, prepareScreen);
}

defineSyncScreenshot("signed-out", "", openCalendarSync);
defineSyncScreenshot("not-set-up", "google=not-set-up", openCalendarSync);
defineSyncScreenshot("offline", "google=offline", openCalendarSync);
defineSyncScreenshot("refused", "fail=signIn:notGranted", signIn);
defineSyncScreenshot("choice", "", signIn);
defineSyncScreenshot("choice-error", "fail=listCalendars:timeout", signIn);
defineSyncScreenshot("busy", "latency=150", connectUntilStatus("syncing"));
defineSyncScreenshot("synced", "latency=0", connectUntilStatus("synced"));
defineSyncScreenshot("postponed", "fail=listEvents:offline", connectCalendar);
defineSyncScreenshot("expired", "fail=listEvents:notGranted", connectUntilStatus("error"));
defineSyncScreenshot("missing", "fail=listEvents:notFound", connectCalendar);
defineSyncScreenshot("error", "latency=0&fail=insertEvent:forbidden", connectUntilStatus("error"));

defineScreenshot("calendar-sync-empty", "scenario=first-day", connectUntilStatus("empty"));

defineSyncScreenshot("choice-loading", "latency=4000", async (page, t) => {
  await signIn(page, t);
  await page.getByText(t("calendarSync.choice.loading")).waitFor();
});

defineSyncScreenshot("change", "latency=0", async (page, t) => {
  await connectUntilStatus("synced")(page, t);
  await pressRow(page, t("calendarSync.change.label"));
  await selectOption(page, "Personal");
  await pressButton(page, t("calendarSync.choice.connect"));
});
