import { fillInput, pressButton, pressRow, selectOption } from "../support/actions";
import { openFromMore } from "../support/more-actions";
import { defineScreenshot } from "../support/screenshot";

const LONGEST_LABEL = "Θαλαμοφύλακας δεύτερου λόχου, 3ο νούμερο";

async function openSettings(page, t) {
  await openFromMore(page, t, "app.screens.Settings");
}

async function openEntryTypes(page, t, kind) {
  await openSettings(page, t);
  await pressRow(page, t("app.screens.EntryTypes"));
  await selectOption(page, t(`entry.kinds.${kind}`));
}

async function openEntryTypesWithUsedType(page, t) {
  await pressButton(page, t("entry.add"));
  await pressButton(page, t("entryForm.newType.open"));
  await fillInput(page, t("entry.typeName"), LONGEST_LABEL);
  await selectOption(page, t("entryTypes.colors.purple"));
  await pressButton(page, t("common.add"));
  await pressButton(page, t("common.save"));
  await openEntryTypes(page, t, "duty");
}

async function openReminders(page, t, enabledOptions = []) {
  await openSettings(page, t);
  await pressRow(page, t("app.screens.Reminders"));
  for (const option of enabledOptions) {
    await page.getByRole("switch", { name: t(`reminders.options.${option}.label`) }).click();
  }
}

defineScreenshot("settings", "scenario=mid-term", openSettings);

defineScreenshot("settings-allowance-invalid", "scenario=mid-term", async (page, t) => {
  await openSettings(page, t);
  await pressRow(page, t("profile.leaveAllowance"));
  await fillInput(page, t("settings.leaveAllowance.label"), "250");
});

defineScreenshot("settings-delete-all", "scenario=mid-term", async (page, t) => {
  await openSettings(page, t);
  await pressButton(page, t("settings.deleteAll.label"));
  const word = t("settings.deleteAll.word");
  await fillInput(page, t("settings.deleteAll.prompt", { word }), word);
});

defineScreenshot("entry-types", "scenario=mid-term", openEntryTypesWithUsedType);

defineScreenshot("entry-types-leave", "scenario=mid-term", (page, t) =>
  openEntryTypes(page, t, "leave"),
);

defineScreenshot("entry-types-built-in", "scenario=mid-term", async (page, t) => {
  await openEntryTypes(page, t, "leave");
  await pressRow(page, t("entry.builtInTypes.leave-sick"));
});

defineScreenshot("entry-types-edit", "scenario=mid-term", async (page, t) => {
  await openEntryTypesWithUsedType(page, t);
  await pressRow(page, LONGEST_LABEL);
});

defineScreenshot("entry-types-in-use", "scenario=mid-term", async (page, t) => {
  await openEntryTypesWithUsedType(page, t);
  await pressRow(page, LONGEST_LABEL);
  await pressButton(page, t("entryTypes.delete"));
});

defineScreenshot("reminders-off", "scenario=mid-term", openReminders);

defineScreenshot("reminders-on", "scenario=mid-term", (page, t) =>
  openReminders(page, t, ["evening", "leadTime", "milestone"]),
);

defineScreenshot("reminders-empty", "scenario=first-day", (page, t) =>
  openReminders(page, t, ["evening"]),
);

defineScreenshot("reminders-refused", "scenario=mid-term&notifications=refused", (page, t) =>
  openReminders(page, t, ["evening"]),
);
