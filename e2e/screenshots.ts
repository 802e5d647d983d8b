import { test } from './fixtures';
import { allScenes } from './scenes';

const REGULAR_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 640 };

const VARIANTS = [
  { name: 'light', colorScheme: 'light', locale: 'en-US', viewport: REGULAR_PHONE },
  { name: 'dark', colorScheme: 'dark', locale: 'en-US', viewport: REGULAR_PHONE },
  { name: 'light', colorScheme: 'light', locale: 'en-US', viewport: SMALL_PHONE },
  { name: 'dark', colorScheme: 'dark', locale: 'en-US', viewport: SMALL_PHONE },
  { name: 'es', colorScheme: 'light', locale: 'es-US', viewport: SMALL_PHONE },
] as const;

/** Long enough for the layout callbacks that follow a resize or a theme change. */
const RELAYOUT_MS = 250;

for (const locale of new Set(VARIANTS.map((variant) => variant.locale))) {
  test.describe(locale, () => {
    test.use({ locale, deviceScaleFactor: 2 });

    for (const [sceneName, showScene] of Object.entries(allScenes)) {
      test(sceneName, async ({ app, page }) => {
        await showScene(app);
        for (const { name, colorScheme, viewport } of VARIANTS.filter(
          (variant) => variant.locale === locale,
        )) {
          await page.emulateMedia({ colorScheme });
          await page.setViewportSize(viewport);
          await page.waitForTimeout(RELAYOUT_MS);
          await page.screenshot({ path: `screenshots/${sceneName}.${name}.${viewport.width}.png` });
        }
      });
    }
  });
}
