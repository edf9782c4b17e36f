import packageManifest from '@/package.json';

import { expect, openApp, test } from './support/app';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await page.getByTestId('settings-button').click();
  await page.getByTestId('about-button').click();
});

test('About shows the version and names both hosts of the holiday service', async ({ page }) => {
  const screen = page.getByTestId('about-screen');
  await expect(screen).toContainText(`Version ${packageManifest.version}`);
  await expect(screen).toContainText('date.nager.at or nagerholidays.com');
});

test('a credit opens its link', async ({ page }) => {
  const openedUrls: string[] = [];
  await page.exposeFunction('recordUrl', (url: string) => openedUrls.push(url));
  await page.evaluate('window.open = (url) => recordUrl(url); undefined');
  await page.getByRole('link', { name: 'ODbL 1.0' }).click();
  await expect.poll(() => openedUrls).toEqual(['https://opendatacommons.org/licenses/odbl/1-0/']);
});

test('a package opens its licence text, and Back closes one layer at a time', async ({ page }) => {
  await page.getByTestId('licenses-button').click();
  await page.getByRole('button', { name: '@expo-google-fonts/oxanium' }).click();
  await expect(page.getByTestId('license-sheet')).toContainText('SIL Open Font License');

  await page.keyboard.press('Escape');
  await expect(page.getByTestId('license-sheet')).toHaveCount(0);
  await expect(page.getByTestId('license-list')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByTestId('license-list')).toHaveCount(0);
  await expect(page.getByTestId('about-screen')).toBeVisible();
});
