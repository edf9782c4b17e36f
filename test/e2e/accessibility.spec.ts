import { PALETTE_NAMES } from '@/constants/palettes';

import { expect, openApp, test } from './support/app';
import { findAxeViolations } from './support/axe';
import { runTourSection, TOUR_SECTION_NAMES } from './support/screenTour';

for (const palette of PALETTE_NAMES) {
  for (const sectionName of TOUR_SECTION_NAMES) {
    test(`axe finds no violation in ${sectionName}, ${palette} light and dark`, async ({
      page,
    }) => {
      // Each state starts in the scheme that the previous one ended in, which saves a render.
      const colorSchemes: ('light' | 'dark')[] = ['dark', 'light'];
      await runTourSection(page, sectionName, { settings: { palette } }, async (stateName) => {
        for (const colorScheme of colorSchemes.reverse()) {
          await page.emulateMedia({ colorScheme });
          await page.evaluate(() => new Promise(requestAnimationFrame));
          expect.soft(await findAxeViolations(page), `${stateName}, ${colorScheme}`).toEqual([]);
        }
      });
    });
  }
}

test('an inactive tab is hidden from assistive technology and the keyboard', async ({ page }) => {
  await openApp(page);
  await page.getByTestId('tab-notes').click();
  await expect(page.getByRole('button', { name: 'Add event' })).toHaveCount(0);
  await page.getByTestId('add-event-button').focus();
  await expect(page.getByTestId('add-event-button')).not.toBeFocused();
});
