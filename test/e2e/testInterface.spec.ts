import { addDays, getDateParts, toUtcDate } from '@/domain/localDate';

import { CALENDARS, expect, getDayCell, NOW, pressAndHold, test } from './support/app';
import { sendICalendar } from './support/datedEntries';
import { getEventRow } from './support/events';

const CLOCK_MODES = {
  'the real clock': async () => undefined,
  'a fixed time': (page) => page.clock.setFixedTime(NOW),
  'an installed clock': (page) => page.clock.install({ time: NOW }),
};

test.use({ timezoneId: 'UTC' });

for (const [clockName, setUpClock] of Object.entries(CLOCK_MODES)) {
  test(`the stable test interface works with ${clockName}`, async ({ page }) => {
    await setUpClock(page);
    const today = toUtcDate(await page.evaluate(() => Date.now()));
    const { day, month } = getDateParts(addDays(today, 40));
    const scenario = {
      calendars: CALENDARS,
      contacts: [{ id: 'mika', name: 'Mika', birthday: { day, month }, note: '#12.05.1990#Lena#' }],
      settings: { timeFormat: 'h12' },
    };
    const getTitles = () =>
      page.evaluate((date) => devControls.getEvents(date, date).map(({ title }) => title), today);
    await page.addInitScript(`globalThis.devScenario = ${JSON.stringify(scenario)}`);
    await page.goto('/');

    await page.getByTestId('next-week-button').click();
    await expect(getDayCell(page, addDays(today, 7))).toBeVisible();
    await page.getByTestId('previous-week-button').click({ clickCount: 2 });
    await expect(getDayCell(page, addDays(today, -7))).toBeVisible();
    await page.getByTestId('home-button').click();

    await page.getByTestId(`day-cell-${today}`).click();
    await page.getByTestId('event-title-input').fill('Dentist');
    await page.getByTestId('event-location-input').fill('Market Street 4');
    await page.evaluate(() => devControls.failNextWrite());
    await page.getByTestId('save-button').click();
    await expect(page.getByText('The event could not be saved.')).toBeVisible();
    await page.getByTestId('save-button').click();
    await page.reload();
    await expect(getEventRow(page, today, 'Dentist')).toContainText(/[AP]M/);

    await pressAndHold(getEventRow(page, today, 'Dentist'));
    await page.getByTestId('confirm-button').click();
    await expect.poll(getTitles).toEqual([]);
    await page.getByTestId('undo-button').click();
    await page.reload();
    await expect(getEventRow(page, today, 'Dentist')).toBeVisible();
    expect(await getTitles()).toEqual(['Dentist']);

    await page.getByTestId('tab-birthdays').click();
    await page.getByTestId('birthday-filter-all').click();
    await expect(page.getByTestId('birthday-row')).toHaveCount(2);

    for (const tab of ['notes', 'moon', 'school-holidays', 'holidays']) {
      await page.getByTestId(`tab-${tab}`).click();
    }
    await expect(page.getByTestId('send-ical-button')).toBeEnabled();
    await page.reload();
    await page.getByTestId('week-number').waitFor();
    await page.evaluate(() => devControls.setOffline(true));
    await page.getByTestId('tab-holidays').click();
    expect((await sendICalendar(page)).content).toContain('SUMMARY:German Unity Day');
  });
}
