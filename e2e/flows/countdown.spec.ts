import { expect, test } from "@playwright/test";
import { fillInput, openTab, pressButton, selectOption, swipeLeft } from "../support/actions";

test("the countdown persists across a reload", async ({ page }) => {
  const countdown = page.getByRole("progressbar", { name: "270 days left" });
  await page.goto("/");
  await pressButton(page, "Accept");
  await fillInput(page, "Term length", "270");
  await pressButton(page, "Start countdown");
  await countdown.waitFor();

  await page.reload();

  await expect(countdown).toBeVisible();
});

test("a swipe reveals the button that deletes an entry", async ({ page }) => {
  const row = page.getByRole("button", { name: "Penalty, Confinement" });
  await page.goto("/?scenario=mid-term");
  await openTab(page, "Log");
  await selectOption(page, "Penalty");

  await swipeLeft(page, row);
  await pressButton(page, "Delete Confinement");

  await expect(row).toHaveCount(0);
});
