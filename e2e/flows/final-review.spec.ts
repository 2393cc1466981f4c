import { readFile } from "node:fs/promises";
import { expect, test } from "@playwright/test";
import { pressButton } from "../support/actions";
import { openReviewSlide } from "../support/review";

const PNG_WIDTH_OFFSET = 16;
const HOLD_DURATION_MS = 8000;

test("the number of the first slide counts up to the days served", async ({ page }) => {
  await page.goto("/?scenario=finished");

  await openReviewSlide(page, "finished", 0);

  await expect(page.getByLabel("You served 275 days").locator("input")).toHaveValue("275");
});

test("the shared image is 1080 pixels wide", async ({ page }) => {
  await page.goto("/?scenario=finished");
  await openReviewSlide(page, "finished", 6);

  const [download] = await Promise.all([page.waitForEvent("download"), pressButton(page, "Share")]);

  const image = await readFile(await download.path());
  expect(image.readUInt32BE(PNG_WIDTH_OFFSET)).toBe(1080);
});

test("a hold outlasts the slide's duration without advancing", async ({ page }) => {
  await page.goto("/?scenario=finished");
  await openReviewSlide(page, "finished", 0);

  await page.getByRole("button", { name: "Next" }).click({ delay: HOLD_DURATION_MS });

  await expect(page.getByLabel("Slide 1 of 7")).toBeVisible();
});
