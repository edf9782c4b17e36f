import { PALETTE_NAMES } from '@/constants/palettes';

import { expect, openApp, test } from './support/app';
import { findAxeViolations } from './support/axe';
import { runTourSection, TOUR_SECTION_NAMES } from './support/screenTour';

/** The sections rotate through the palettes. E2E_ALL_PALETTES=1 runs each section in all three. */
function getPaletteNames(sectionIndex: number) {
  return process.env.E2E_ALL_PALETTES
    ? PALETTE_NAMES
    : [PALETTE_NAMES[sectionIndex % PALETTE_NAMES.length]];
}

for (const [sectionIndex, sectionName] of TOUR_SECTION_NAMES.entries()) {
  for (const palette of getPaletteNames(sectionIndex)) {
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
