import { openTab, pressButton } from "../support/actions";
import { defineScreenshot } from "../support/screenshot";

function openCalendar(page, t) {
  return openTab(page, t("app.tabs.Calendar"));
}

/** Pages backwards until a month has a day whose label contains `text`, and selects that day. */
async function selectDayWithLabel(page, t, text) {
  await openCalendar(page, t);
  await page.getByRole("radio").first().waitFor();
  const days = page.getByRole("radio", { name: text });
  while ((await days.count()) === 0) {
    await pressButton(page, t("common.previousMonth"));
  }
  await days.first().click();
}

defineScreenshot("calendar", "scenario=mid-term", (page, t) =>
  selectDayWithLabel(page, t, t("entry.kinds.duty")),
);

defineScreenshot("calendar-leave", "scenario=mid-term&branch=navy", (page, t) =>
  selectDayWithLabel(page, t, t("entry.kinds.leave")),
);

defineScreenshot("calendar-holiday", "scenario=mid-term", (page, t) =>
  selectDayWithLabel(page, t, /Christmas Day|Χριστούγεννα/),
);

defineScreenshot("calendar-end-date", "scenario=last-day&branch=air", openCalendar);

defineScreenshot("calendar-empty", "scenario=first-day", openCalendar);

defineScreenshot("calendar-before-enlistment", "scenario=before-enlistment", openCalendar);
