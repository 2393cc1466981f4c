import { fillInput, openTab, pressButton, selectOption, swipeLeft } from "../support/actions";
import { defineScreenshot } from "../support/screenshot";

function openLog(page, t) {
  return openTab(page, t("app.tabs.Log"));
}

async function swipeRewardLeave(page, t) {
  await openLog(page, t);
  await selectOption(page, t("entry.kinds.leave"));
  await swipeLeft(page, page.getByText(t("entry.builtInTypes.leave-reward")));
}

defineScreenshot("log", "scenario=mid-term", openLog);

defineScreenshot("log-empty", "scenario=first-day", openLog);

defineScreenshot("log-no-results", "scenario=mid-term", async (page, t) => {
  await openLog(page, t);
  await fillInput(page, t("log.search"), "parade");
});

defineScreenshot("log-swiped", "scenario=mid-term", swipeRewardLeave);

defineScreenshot("log-undo", "scenario=mid-term", async (page, t) => {
  await swipeRewardLeave(page, t);
  await pressButton(page, t("common.deleteItem", { item: t("entry.builtInTypes.leave-reward") }));
});
