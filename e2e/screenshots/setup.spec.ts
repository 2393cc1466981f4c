import { fillInput, pressButton, selectOption } from "../support/actions";
import { defineScreenshot } from "../support/screenshot";

defineScreenshot("setup-disclaimer", "");

defineScreenshot("setup-term", "", (page, t) => pressButton(page, t("setup.accept")));

defineScreenshot("setup-invalid", "", async (page, t) => {
  await pressButton(page, t("setup.accept"));
  await selectOption(page, t("profile.branches.navy"));
  await fillInput(page, t("profile.termDays"), "1001");
});

defineScreenshot("setup-details", "", async (page, t) => {
  await pressButton(page, t("setup.accept"));
  await page.getByText(t("setup.details")).click();
  await fillInput(page, t("profile.serviceNumber"), "00123");
});

defineScreenshot("startup-newer-database", "scenario=newer-database");

defineScreenshot("startup-unreadable-database", "scenario=unreadable-database");
