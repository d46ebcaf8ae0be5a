import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** Checks the current screen with axe-core in both colour schemes. */
export async function expectAccessibleScreen(page) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    // Contrast is wrong during a fade. A spinner's animation never ends.
    await page.waitForFunction(() =>
      document
        .getAnimations()
        .every(
          ({ playState, effect }) => playState !== 'running' || effect.getTiming().iterations === Infinity,
        ),
    );
    const { violations } = await new AxeBuilder({ page }).analyze();
    const seriousViolations = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`),
      );
    expect(seriousViolations, `${page.url()} in the ${colorScheme} scheme`).toEqual([]);
  }
}
