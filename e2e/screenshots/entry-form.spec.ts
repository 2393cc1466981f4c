import { fillInput, pressButton, selectOption } from "../support/actions";
import { defineScreenshot } from "../support/screenshot";

function defineFormScreenshot(name, prepareForm) {
  defineScreenshot(name, "scenario=mid-term", async (page, t) => {
    await pressButton(page, t("entry.add"));
    await prepareForm(page, t);
  });
}

defineFormScreenshot("entry-duty", async (page, t) => {
  await selectOption(page, t("entry.builtInTypes.duty-guard"));
  await page.getByRole("button", { name: t("entryForm.startTime") }).click();
  await selectOption(page, "02:00");
  await fillInput(page, t("entryForm.duration.hours.label"), "2");
  await fillInput(page, t("entryForm.note"), "North gate");
});

defineFormScreenshot("entry-roster", async (page, t) => {
  await selectOption(page, t("entryForm.severalDays"));
  for (const dayIndex of [10, 13, 18, 24]) {
    await page.getByRole("checkbox").nth(dayIndex).click();
  }
});

defineFormScreenshot("entry-leave", (page, t) => selectOption(page, t("entry.kinds.leave")));

defineFormScreenshot("entry-leave-invalid", async (page, t) => {
  await selectOption(page, t("entry.kinds.leave"));
  await page.getByRole("button", { name: t("entryForm.endDate") }).click();
  await pressButton(page, t("common.previousMonth"));
  await page.getByRole("radio", { name: " 22 " }).click();
});

defineFormScreenshot("entry-penalty", async (page, t) => {
  await selectOption(page, t("entry.kinds.penalty"));
  await page.getByText(t("entryForm.extendsTerm.label")).click();
});

defineFormScreenshot("entry-new-type", async (page, t) => {
  await pressButton(page, t("entryForm.newType.open"));
  await fillInput(page, t("entry.typeName"), t("entry.builtInTypes.duty-guard"));
});

defineFormScreenshot("entry-discard", async (page, t) => {
  await selectOption(page, t("common.tomorrow"));
  await pressButton(page, t("common.close"));
});

defineScreenshot("entry-edit", "scenario=mid-term", (page, t) =>
  page.getByRole("button", { name: t("entry.kinds.duty") }).click(),
);
