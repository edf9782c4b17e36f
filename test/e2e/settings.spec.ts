import type { Page } from '@playwright/test';

import type { DevScenario } from '@/dev/DevScenario';

import { expect, openApp, relaunchApp, test } from './support/app';

const TEXT_COLORS = {
  Lavender: { Light: 'rgb(23, 16, 77)', Dark: 'rgb(228, 223, 255)' },
  Ivory: { Light: 'rgb(46, 34, 18)', Dark: 'rgb(244, 233, 210)' },
  Sage: { Light: 'rgb(14, 46, 32)', Dark: 'rgb(221, 243, 229)' },
};

async function openSettings(page: Page, scenario: Partial<DevScenario> = {}) {
  await openApp(page, scenario);
  await page.getByTestId('settings-button').click();
}

async function relaunchToSettings(page: Page) {
  await relaunchApp(page);
  await page.getByTestId('settings-button').click();
}

function getChoice(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true });
}

function getHeading(page: Page) {
  return page.getByTestId('settings-screen').getByRole('heading').first();
}

test('palette and mode apply at once and are remembered', async ({ page }) => {
  await openSettings(page);
  for (const [palette, colorsByMode] of Object.entries(TEXT_COLORS)) {
    await getChoice(page, palette).click();
    for (const [mode, expectedColor] of Object.entries(colorsByMode)) {
      await getChoice(page, mode).click();
      await expect(getHeading(page)).toHaveCSS('color', expectedColor);
    }
  }
  await relaunchToSettings(page);
  await expect(getHeading(page)).toHaveCSS('color', TEXT_COLORS.Sage.Dark);
});

test('the mode follows the system until one is chosen', async ({ page }) => {
  await openSettings(page);
  await expect(getHeading(page)).toHaveCSS('color', TEXT_COLORS.Lavender.Light);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(getHeading(page)).toHaveCSS('color', TEXT_COLORS.Lavender.Dark);
  await getChoice(page, 'Light').click();
  await expect(getHeading(page)).toHaveCSS('color', TEXT_COLORS.Lavender.Light);
});

test('the language follows the device until one is chosen, and is remembered', async ({ page }) => {
  await openSettings(page, { locale: { languageCode: 'de', regionCode: 'DE' } });
  await expect(getHeading(page)).toHaveText('Einstellungen');
  await getChoice(page, 'English').click();
  await expect(getHeading(page)).toHaveText('Settings');
  await relaunchToSettings(page);
  await expect(getHeading(page)).toHaveText('Settings');

  await page.getByRole('radiogroup', { name: 'Language' }).getByText('System').click();
  await page.getByTestId('back-button').click();
  await expect(page.getByTestId('week-number')).toHaveText('KW 13');
  await expect(page.getByTestId('tab-notes')).toContainText('Notizen');
});

test('weekday and time format start from the region, and changes are remembered', async ({
  page,
}) => {
  await openSettings(page, { locale: { languageCode: 'es', regionCode: 'US' } });
  await expect(getChoice(page, 'Sunday')).toBeChecked();
  await expect(getChoice(page, '12h')).toBeChecked();
  await getChoice(page, 'Monday').click();
  await getChoice(page, '24h').click();
  await relaunchToSettings(page);
  await expect(getChoice(page, 'Monday')).toBeChecked();
  await expect(getChoice(page, '24h')).toBeChecked();
});

test('a failed write is shown and the choice stays in effect', async ({ page }) => {
  await openSettings(page);
  await page.evaluate(() => devControls.setStorageFaults({ writePrefix: 'settings' }));
  await getChoice(page, 'Ivory').click();
  await expect(page.getByTestId('snackbar')).toContainText('Your settings could not be saved.');
  await expect(getChoice(page, 'Ivory')).toBeChecked();
});

test('corrupt settings are reported once and backed up', async ({ page }) => {
  await openSettings(page);
  await page.evaluate(() => devControls.setStoredRecord('settings', '{"vers'));
  await relaunchApp(page);
  await expect(page.getByTestId('dialog')).toContainText('Weekleaf has kept a copy');
  await page.getByTestId('dismiss-button').click();
  await relaunchToSettings(page);
  await expect(page.getByTestId('dialog')).toHaveCount(0);
  expect(await page.evaluate(() => devControls.getStoredRecords())).toMatchObject({
    'backup:settings:1': '{"vers',
  });
});
