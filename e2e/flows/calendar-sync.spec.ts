import { readFile } from "node:fs/promises";
import { expect, test } from "@playwright/test";
import ICAL from "ical.js";
import { openTab, pressButton } from "../support/actions";

async function openCalendarSync(page, query = "") {
  await page.goto(`/?${query}`);
  await openTab(page, "More");
  await page.getByRole("button", { name: "Calendar sync" }).click();
}

test("a connected calendar is still up to date after a reload", async ({ page }) => {
  await openCalendarSync(page, "scenario=mid-term&latency=0");
  await pressButton(page, "Sign in with Google");
  await pressButton(page, "Connect calendar");
  await page.getByText("Your calendar is up to date").waitFor();

  await openCalendarSync(page);

  await expect(page.getByText("Your calendar is up to date")).toBeVisible();
  await expect(page.getByLabel("Synced: 61")).toBeVisible();
});

test("the calendar file has an event for each duty and leave", async ({ page }) => {
  await openCalendarSync(page, "scenario=mid-term");
  const download = page.waitForEvent("download");

  await page.getByRole("button", { name: "Export calendar file" }).click();

  const text = await readFile(await (await download).path(), "utf8");
  expect(new ICAL.Component(ICAL.parse(text)).getAllSubcomponents("vevent")).toHaveLength(61);
});
