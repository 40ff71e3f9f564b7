import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const phoneSizes = { small: { width: 320, height: 640 }, large: { width: 430, height: 932 } };
const deskSizes = { small: { width: 1024, height: 768 }, large: { width: 1920, height: 1080 } };

/** The languages that tours of the screens run in: English, and French too for `npm run screenshots`. */
export const tourLanguages = process.env.SCREENSHOTS ? ['en', 'fr'] : ['en'];
export const locales = { en: 'en-GB', fr: 'fr-FR' };

/** Checks the screen on show with axe. Under `npm run screenshots` it also pictures it, small and large. */
export async function checkScreen(page, name, { skippedRules = [] } = {}) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .disableRules(skippedRules)
    .analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect
    .soft(
      serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
      `axe on ${name}`,
    )
    .toEqual([]);
  if (!process.env.SCREENSHOTS) return;

  const usual = page.viewportSize();
  const [device, sizes] = usual.width < 600 ? ['phone', phoneSizes] : ['console', deskSizes];
  const language = await page.evaluate(() => navigator.language.slice(0, 2));
  for (const [size, viewport] of Object.entries({ usual, ...sizes })) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(250);
    await page.screenshot({ path: `screenshots/${device}-${language}-${size}/${name}.png` });
  }
  await page.setViewportSize(usual);
}
