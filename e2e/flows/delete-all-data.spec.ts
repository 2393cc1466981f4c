import { expect, test } from "@playwright/test";
import { fillInput, openTab, pressButton } from "../support/actions";

test("a new record can be set up after Delete all data", async ({ page }) => {
  await page.goto("/?scenario=mid-term");
  await openTab(page, "More");
  await page.getByRole("button", { name: /^Settings/ }).click();
  await pressButton(page, "Delete all data");
  await fillInput(page, "Type DELETE to confirm", "DELETE");
  await pressButton(page, "Delete");

  await pressButton(page, "Accept");
  await fillInput(page, "Term length", "270");
  await pressButton(page, "Start countdown");

  await expect(page.getByRole("progressbar", { name: "270 days left" })).toBeVisible();
});
