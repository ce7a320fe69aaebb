import { mkdirSync, writeFileSync } from 'node:fs';

import { expect, type Page } from '@playwright/test';

import { SCENARIOS } from './scenarios';
import { test } from '../e2e/support/test';

const OUTPUT_DIRECTORY = 'screenshots';
const PHONE_SIZES = {
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  large: { viewport: { width: 430, height: 932 }, insets: { top: 50, bottom: 30 } },
};

/** Waits until two consecutive images match, which means that the map has finished drawing. */
async function captureStableImage(page: Page) {
  let image: Buffer = Buffer.alloc(0);
  await expect(async () => {
    const previousImage = image;
    image = await page.screenshot({
      animations: 'disabled',
      style: '[role=listitem] * { visibility: hidden }',
    });
    expect(image.equals(previousImage)).toBe(true);
  }).toPass({ intervals: [400], timeout: 30_000 });
  return page.screenshot({ animations: 'disabled' });
}

test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const [scenarioName, runScenario] of Object.entries(SCENARIOS)) {
  test(scenarioName, async ({ openPhone }) => {
    mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
    await runScenario(openPhone, async (phone, stateName) => {
      const { page } = phone;
      const session = await page.context().newCDPSession(page);
      for (const [sizeName, { viewport, insets }] of Object.entries(PHONE_SIZES)) {
        await page.setViewportSize(viewport);
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
        for (const colorScheme of ['dark', 'light'] as const) {
          await phone.setAppearance(colorScheme);
          writeFileSync(
            `${OUTPUT_DIRECTORY}/${stateName}.${sizeName}.${colorScheme}.png`,
            await captureStableImage(page),
          );
        }
      }
    });
  });
}
