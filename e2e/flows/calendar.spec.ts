import { expect, test } from "@playwright/test";
import { openTab, pressButton, swipeLeft } from "../support/actions";

test.beforeEach(async ({ page }) => {
  await page.clock.setSystemTime("2027-01-31T09:00:00Z");
  await page.goto("/?scenario=mid-term");
  await openTab(page, "Calendar");
});

test("a swipe to the left shows the next month", async ({ page }) => {
  const weekRow = page.getByRole("radio", { name: "Wednesday 13 January" }).locator("..");

  await swipeLeft(page, weekRow);

  await expect(page.getByRole("heading", { name: "February 2027" })).toBeVisible();
});

test("the sync status opens Calendar sync", async ({ page }) => {
  await pressButton(page, "Calendar sync, Sync off");

  await expect(page.getByRole("heading", { name: "Calendar sync", exact: true })).toBeVisible();
});
