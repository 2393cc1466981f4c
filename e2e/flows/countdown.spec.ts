import { expect, test } from "@playwright/test";
import { fillInput, pressButton } from "../support/actions";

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
