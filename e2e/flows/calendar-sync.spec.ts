import { readFile } from "node:fs/promises";
import { expect, test } from "@playwright/test";
import ICAL from "ical.js";
import { i18n } from "@/i18n/i18n";
import { pressButton } from "../support/actions";
import { openFromMore } from "../support/more-actions";

async function openCalendarSync(page, query = "") {
  await page.goto(`/?${query}`);
  await openFromMore(page, i18n.getFixedT("en"), "app.screens.CalendarSync");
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
