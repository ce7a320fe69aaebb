import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { SCENARIOS } from '../screenshots/scenarios';
import { test } from './support/test';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const [scenarioName, runScenario] of Object.entries(SCENARIOS)) {
  test(`axe finds no serious violation: ${scenarioName}`, async ({ openPhone }) => {
    test.slow();
    await runScenario(openPhone, async (phone, stateName) => {
      const { page } = phone;
      await page.evaluate(() =>
        document
          .getAnimations()
          .forEach(
            (animation) => animation.effect?.getTiming().iterations === 1 && animation.finish(),
          ),
      );
      for (const colorScheme of ['dark', 'light'] as const) {
        await phone.setAppearance(colorScheme);
        // Legacy mode covers same-origin frames without opening a second page per analysis.
        const axe = new AxeBuilder({ page }).setLegacyMode();
        // The themes differ only in colour.
        if (colorScheme === 'dark') axe.withRules('color-contrast');
        const { violations } = await axe.analyze();
        const seriousViolations = violations
          .filter(({ impact }) => impact === 'serious' || impact === 'critical')
          .flatMap(({ id, nodes }) =>
            nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
          );
        expect.soft(seriousViolations, `${stateName}, ${colorScheme}`).toEqual([]);
      }
    });
  });
}
