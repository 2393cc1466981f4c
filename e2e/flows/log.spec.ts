import { expect, test } from "@playwright/test";
import { openTab, pressButton, selectOption, swipeLeft } from "../support/actions";

test("a swipe reveals the button that deletes an entry", async ({ page }) => {
  const row = page.getByRole("button", { name: "Penalty, Confinement" });
  await page.goto("/?scenario=mid-term");
  await openTab(page, "Log");
  await selectOption(page, "Penalty");

  await swipeLeft(page, row);
  await pressButton(page, "Delete Confinement");

  await expect(row).toHaveCount(0);
});
