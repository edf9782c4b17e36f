import type { Page } from '@playwright/test';

import { getMaxLineOctetCount, parseICalendarEvents } from '../support/parseICalendar';
import { expect, getDayCell, openApp, relaunchApp, test } from './support/app';
import { sendICalendar } from './support/datedEntries';

async function openSchoolHolidays(page: Page, schoolRegion?: string, now?: string) {
  await openApp(page, { settings: { schoolOn: !!schoolRegion, schoolRegion } }, now);
  await page.getByTestId('tab-school-holidays').click();
  return page.getByTestId('school-holidays-screen');
}

function getWeekLabel(page: Page) {
  return getDayCell(page, '2027-03-31').getByTestId('school-holiday-label');
}

test('picking a region lists its holidays, shows them in the week and is remembered', async ({
  page,
}) => {
  const screen = await openSchoolHolidays(page);
  await expect(screen.getByTestId('send-ical-button')).toBeDisabled();
  await screen.getByTestId('choose-region-button').click();
  await page.getByTestId('option-list').getByPlaceholder('Search').fill('wurttemberg');
  await page.getByRole('radio', { name: 'Baden-Württemberg, Germany' }).click();
  await expect(screen).toContainText('Now: Easter holidays, until Sat 3 Apr');

  await relaunchApp(page);
  await expect(getWeekLabel(page)).toContainText('Easter holidays');
  await expect(getDayCell(page, '2027-04-04').getByTestId('school-holiday-label')).toHaveCount(0);
});

test('the switch in Settings asks for a region first, and hides the labels when off', async ({
  page,
}) => {
  await openApp(page);
  await page.getByTestId('settings-button').click();
  await page.getByTestId('school-holidays-switch').click();
  await page.getByRole('radio', { name: 'Bavaria, Germany' }).click();
  await expect(page.getByTestId('school-holidays-switch')).toBeChecked();
  await expect(page.getByTestId('school-region-button')).toContainText('Bavaria');
  await page.getByTestId('back-button').click();
  await expect(getWeekLabel(page)).toBeVisible();

  await page.getByTestId('settings-button').click();
  await page.getByTestId('school-holidays-switch').click();
  await page.getByTestId('back-button').click();
  await expect(getDayCell(page, '2027-03-31')).toBeVisible();
  await expect(getWeekLabel(page)).toHaveCount(0);
});

for (const [year, periodText] of [
  [2026, 'Wed 23 Dec – Wed 6 Jan 2027'],
  [2027, 'Wed 23 Dec 2026 – Wed 6 Jan'],
] as const) {
  test(`2026-12-23 to 2027-01-06 is in the list and the export of ${year}`, async ({ page }) => {
    const screen = await openSchoolHolidays(page, 'DE-NW', `${year}-01-02T12:00:00+01:00`);
    await expect(screen).toContainText(periodText);

    const { fileName, content } = await sendICalendar(page);
    expect(fileName).toBe(`school-holidays-de-nw-${year}.ics`);
    expect(getMaxLineOctetCount(content)).toBeLessThanOrEqual(75);
    expect(parseICalendarEvents(content)).toContainEqual(
      expect.objectContaining({
        uid: 'school-holidays-2026-12-23-de-nw-christmas-holidays@app',
        summary: 'Christmas holidays',
        startDate: '2026-12-23',
        endDate: '2027-01-07',
        description: expect.stringMatching(/OpenHolidays.*Open Database License/),
      }),
    );
  });
}

test('a partly covered year and a missing year say so', async ({ page }) => {
  const screen = await openSchoolHolidays(page, 'DE-MV', '2029-03-01T12:00:00+01:00');
  await expect(screen).toContainText('Dates for: General schools');
  await expect(screen).not.toContainText('partly covered');
  await screen.getByTestId('next-year-button').click();
  await expect(screen).toContainText('This year is only partly covered');
  await screen.getByTestId('next-year-button').click();
  await expect(screen).toContainText('No data for this year');
  await expect(screen.getByTestId('send-ical-button')).toBeDisabled();
});

test('provisional dates are marked in the list and in the export', async ({ page }) => {
  const screen = await openSchoolHolidays(page, 'AT-9');
  await expect(screen.getByRole('button', { name: 'Summer holidays' })).toContainText(
    'provisional',
  );
  const events = parseICalendarEvents((await sendICalendar(page)).content);
  expect(events.find(({ summary }) => summary === 'Summer holidays')?.description).toContain(
    'provisional',
  );
});

test('a Swiss region says that municipal sports holidays are missing', async ({ page }) => {
  await expect(await openSchoolHolidays(page, 'CH-ZH')).toContainText(
    'Sports holidays are missing',
  );
});

test('a stored region that the table lacks asks for a new choice', async ({ page }) => {
  const screen = await openSchoolHolidays(page, 'FR-ZA');
  await expect(screen.getByTestId('choose-region-button')).toBeVisible();
});

test('names follow the language', async ({ page }) => {
  await openApp(page, { settings: { language: 'de', schoolOn: true, schoolRegion: 'DE-BY' } });
  await expect(getWeekLabel(page)).toContainText('Osterferien');
  await page.getByTestId('tab-school-holidays').click();
  await expect(page.getByRole('button', { name: 'Bayern' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Sommerferien' })).toBeVisible();
});

test('the region search matches a name in the other language', async ({ page }) => {
  const screen = await openSchoolHolidays(page);
  await screen.getByTestId('choose-region-button').click();
  await page.getByTestId('option-list').getByPlaceholder('Search').fill('Bayern');
  await expect(page.getByRole('radio')).toHaveText([/^Bavaria/]);
});
