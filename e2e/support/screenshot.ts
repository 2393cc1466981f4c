import { expect, test } from "@playwright/test";
import { i18n } from "@/i18n/i18n";

const OUTPUT_DIRECTORY = "screenshots";
const ANIMATION_DURATION_MS = 1100;
const PHONE_INSETS = { top: 47, bottom: 34 };
const VARIANTS = [
  { name: "light", language: "en", colorScheme: "light", viewport: { width: 390, height: 844 } },
  { name: "dark", language: "en", colorScheme: "dark", viewport: { width: 390, height: 844 } },
  {
    name: "greek-320",
    language: "el",
    colorScheme: "light",
    viewport: { width: 320, height: 700 },
  },
];

/**
 * Saves `screenshots/<variant>/<name>.png` for each variant. `query` holds the link parameters.
 * `prepareScreen(page, t)` navigates to the state; `t` translates into the variant's language.
 */
export function defineScreenshot(name, query, prepareScreen = async () => {}) {
  for (const { name: variantName, language, colorScheme, viewport } of VARIANTS) {
    test.describe(variantName, () => {
      test.use({ locale: language, colorScheme, viewport, deviceScaleFactor: 2 });

      test(name, async ({ page, context }) => {
        const session = await context.newCDPSession(page);
        await session.send("Emulation.setSafeAreaInsetsOverride", { insets: PHONE_INSETS });
        await page.goto(`/?${query}`);
        await expect(page.getByRole("heading").first()).toBeVisible();

        await prepareScreen(page, i18n.getFixedT(language));
        await page.waitForTimeout(ANIMATION_DURATION_MS);
        await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${variantName}/${name}.png` });

        expect(await page.pageErrors()).toEqual([]);
      });
    });
  }
}
