import { readFile } from "node:fs/promises";
import { expect, test } from "@playwright/test";
import { read } from "xlsx";
import { fillInput, openTab, pressButton } from "../support/actions";

// Chromium, like Hermes, has no `Buffer`, so SheetJS encodes text differently than under Jest.
test("Greek and emoji survive an export", async ({ page }) => {
  await page.goto("/?scenario=first-day");
  await pressButton(page, "Add entry");
  await fillInput(page, "Note", "Σκοπιά στην πύλη 🫡");
  await pressButton(page, "Save");
  await openTab(page, "Stats");

  const [download] = await Promise.all([
    page.waitForEvent("download"),
    pressButton(page, "Export to Excel"),
  ]);

  const workbook = read(await readFile(await download.path()));
  expect(workbook.Sheets.Entries.J2.v).toBe("Σκοπιά στην πύλη 🫡");
});
