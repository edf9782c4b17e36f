import type { Page } from '@playwright/test';

import { getMaxLineOctetCount, parseICalendarEvents } from '../support/parseICalendar';
import { CALENDARS, expect, getDayCell, openApp, PLATFORMS, test } from './support/app';
import { BAVARIA, openHolidays, sendICalendar } from './support/datedEntries';
import { getStoredEvents } from './support/events';

const NEW_YEAR_EVENT = {
  id: 'new-year',
  calendarId: 'family',
  title: 'Neujahr',
  startDate: '2027-01-01',
  endDate: '2027-01-01',
  allDay: true,
};

const EXPORTS = [
  {
    tab: 'tab-school-holidays',
    fileName: 'school-holidays-de-by-2027.ics',
    firstEvent: {
      startDate: '2026-12-24',
      endDate: '2027-01-09',
      description: expect.stringContaining('ODbL'),
    },
  },
  {
    tab: 'tab-moon',
    fileName: 'moon-europe-berlin-2027.ics',
    firstEvent: { uid: 'moon-2027-01-07-europe-berlin-new-moon@app', summary: 'New moon' },
  },
];

async function addToFamilyCalendar(page: Page) {
  await page.getByTestId('add-to-calendar-button').click();
  await expect(page.getByRole('radio')).toHaveCount(2);
  await page.getByRole('radio', { name: /Family/ }).click();
  await page.getByTestId('confirm-button').click();
}

for (const { tab, fileName, firstEvent } of EXPORTS) {
  test(`attaches ${fileName} with every listed entry`, async ({ page }) => {
    await openApp(page, { settings: BAVARIA });
    await page.getByTestId(tab).click();
    const attachment = await sendICalendar(page);
    expect(attachment.fileName).toBe(fileName);
    const events = parseICalendarEvents(attachment.content);
    expect(events[0]).toMatchObject(firstEvent);
    await expect(page.getByTestId('dated-entry-row')).toHaveCount(events.length);
    expect(getMaxLineOctetCount(attachment.content)).toBeLessThanOrEqual(75);
  });
}

test('opens the share sheet without a mail account', async ({ page }) => {
  await openHolidays(page, { hasMailAccount: false });
  await page.getByTestId('send-ical-button').click();
  await expect
    .poll(() => page.evaluate(() => devControls.getSharedFiles()))
    .toMatchObject([{ fileName: 'holidays-de-by-2027.ics' }]);
});

for (const platform of PLATFORMS) {
  test(`adds the missing holidays with progress and undoes that on ${platform}`, async ({
    page,
  }) => {
    await openHolidays(page, { platform, events: [NEW_YEAR_EVENT], latencyMs: 50 });
    await addToFamilyCalendar(page);
    await expect(page.getByRole('progressbar')).toContainText(/Adding \d+ of 11/);
    await expect(page.getByTestId('addition-report')).toHaveText(
      '11 dates were added to “Family”. 1 date was already there.',
    );
    expect(await getStoredEvents(page)).toHaveLength(12);

    await page.getByTestId('undo-button').click();
    await expect(page.getByTestId('snackbar')).toContainText('The added dates were removed.');
    expect(await getStoredEvents(page)).toMatchObject([NEW_YEAR_EVENT]);
  });

  test(`completes after a failed write without duplicates on ${platform}`, async ({ page }) => {
    await openHolidays(page, { platform });
    await page.evaluate(() => devControls.failNextWrite());
    await addToFamilyCalendar(page);
    const report = page.getByTestId('addition-report');
    await expect(report).toContainText('The calendar reported an error.');
    await page.getByTestId('retry-button').click();
    await expect(report).toHaveText('12 dates were added to “Family”.');
    await page.getByTestId('dismiss-button').click();

    await addToFamilyCalendar(page);
    await expect(report).toHaveText('Nothing was added to “Family”. 12 dates were already there.');
    expect(await getStoredEvents(page)).toHaveLength(12);
    await page.getByTestId('dismiss-button').click();
    await page.getByTestId('tab-week').click();
    const dayCell = getDayCell(page, '2027-03-29');
    await expect(dayCell.getByTestId('event-row')).toContainText('Easter Monday');
    await expect(dayCell.getByText('Easter Monday')).toHaveCount(1);
  });
}

test('offers a local calendar if none is writable', async ({ page }) => {
  await openHolidays(page, { calendars: CALENDARS.filter(({ id }) => id === 'club') });
  await page.getByTestId('add-to-calendar-button').click();
  await page.getByTestId('create-calendar-button').click();
  await page.getByTestId('confirm-button').click();
  await expect(page.getByTestId('addition-report')).toHaveText(
    '12 dates were added to “Weekleaf”.',
  );
});

test('asks for calendar access before adding', async ({ page }) => {
  const settings = { hasPassedPermissionGate: true };
  await openHolidays(page, { settings, permissions: { calendar: 'undetermined' } });
  await page.getByTestId('add-to-calendar-button').click();
  await page.getByRole('button', { name: 'Allow Calendars' }).click();
  await expect(page.getByTestId('confirm-button')).toHaveText('Add 9 dates');
});
