import { expect, test } from "@playwright/test";
import { i18n } from "@/i18n/i18n";
import { pressButton } from "../support/actions";
import { openBackup, pickBackupFile, pressButtonWithPrefix } from "../support/backup";

const t = i18n.getFixedT("en");

test("a saved backup file replaces another record", async ({ page }) => {
  await page.goto("/?scenario=mid-term");
  await openBackup(page, t);
  const download = page.waitForEvent("download");
  await pressButtonWithPrefix(page, "Save a backup file");
  const filePath = await (await download).path();
  await page.goto("/?scenario=first-day");
  await openBackup(page, t);

  await pickBackupFile(page, t, filePath);
  await pressButton(page, "Restore");

  await expect(page.getByRole("progressbar", { name: "97 days left" })).toBeVisible();
});

test("a fixture backup in the fake Drive restores at first run", async ({ page }) => {
  await page.goto("/");
  await pressButton(page, "Accept");
  await pressButton(page, "Restore from Drive or a file");
  await pressButton(page, "Sign in with Google");

  await pressButton(page, "Restore backup, Yesterday, 21:40");
  await pressButton(page, "Restore");

  await expect(page.getByRole("progressbar", { name: "96 days left" })).toBeVisible();
});
