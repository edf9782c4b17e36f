import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** Runs axe's default rules on the whole page, and returns one line per violating element. */
export async function findAxeViolations(page: Page) {
  // Evaluating axe's source takes longer than a run, so a page receives it once.
  const axeSource = (await page.evaluate(() => 'axe' in globalThis)) ? 'undefined' : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    // The app has no frames, so the results need no merging in a second page.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}
