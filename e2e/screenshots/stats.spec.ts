import { fillInput, openTab, pressButton, selectOption } from "../support/actions";
import { defineScreenshot } from "../support/screenshot";

function openStats(page, t) {
  return openTab(page, t("app.tabs.Stats"));
}

/** Starts an export while `handleRoute` answers the request for the SheetJS chunk. */
async function startExport(page, t, handleRoute) {
  await page.route(/xlsx/, handleRoute);
  await openStats(page, t);
  await pressButton(page, t("stats.export.spokenLabel"));
}

defineScreenshot("stats", "scenario=mid-term", openStats);

defineScreenshot("stats-all-time", "scenario=mid-term&branch=navy", async (page, t) => {
  await openStats(page, t);
  await pressButton(page, t("common.previousMonth"));
  await page.mouse.wheel(0, 1000);
});

defineScreenshot("stats-empty-month", "scenario=first-day", openStats);

defineScreenshot("stats-leave-exceeded", "scenario=first-day", async (page, t) => {
  await pressButton(page, t("entry.add"));
  await selectOption(page, t("entry.kinds.leave"));
  await fillInput(page, t("entryForm.days.label"), "23");
  await pressButton(page, t("common.save"));
  await openStats(page, t);
});

defineScreenshot("stats-export-busy", "scenario=mid-term", (page, t) =>
  startExport(page, t, () => {}),
);

defineScreenshot("stats-export-failed", "scenario=mid-term", (page, t) =>
  startExport(page, t, (route) => route.abort()),
);
