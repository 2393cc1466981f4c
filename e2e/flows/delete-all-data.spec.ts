import { expect, test } from "@playwright/test";
import { i18n } from "@/i18n/i18n";
import { fillInput, pressButton } from "../support/actions";
import { openFromMore } from "../support/more-actions";

test("a new record can be set up after Delete all data", async ({ page }) => {
  await page.goto("/?scenario=mid-term");
  await openFromMore(page, i18n.getFixedT("en"), "app.screens.Settings");
  await pressButton(page, "Delete all data");
  await fillInput(page, "Type DELETE to confirm", "DELETE");
  await pressButton(page, "Delete");

  await pressButton(page, "Accept");
  await fillInput(page, "Term length", "270");
  await pressButton(page, "Start countdown");

  await expect(page.getByRole("progressbar", { name: "270 days left" })).toBeVisible();
});
