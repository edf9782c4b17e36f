import { getMaxLineOctetCount, parseICalendarEvents } from '../support/parseICalendar';
import { expect, getDayCell, openApp, test } from './support/app';
import { sendICalendar } from './support/datedEntries';

test('the list opens at the next phase with its local time, and a row opens its week', async ({
  page,
}) => {
  await openApp(page);
  await page.getByTestId('tab-moon').click();
  await expect(page.getByTestId('moon-screen')).toContainText('Next: New moon, in 7 days');
  const nextRow = page.getByTestId('dated-entry-row').filter({ hasText: 'in 7 days' });
  await expect(nextRow).toBeInViewport();
  await expect(nextRow).toContainText('Wednesday · 01:51');

  await nextRow.click();
  await expect(getDayCell(page, '2027-04-07').getByTestId('moon-glyph')).toBeVisible();
  await expect(getDayCell(page, '2027-04-06').getByTestId('moon-glyph')).toHaveCount(0);
});

test('Settings selects the average cycle and hides the glyphs', async ({ page }) => {
  await openApp(page);
  await expect(getDayCell(page, '2027-03-30').getByTestId('moon-glyph')).toBeVisible();
  await page.getByTestId('settings-button').click();
  await page.getByRole('radio', { name: 'Average cycle' }).click();
  await page.getByTestId('moon-switch').click();
  await page.getByTestId('back-button').click();
  await expect(page.getByTestId('moon-glyph')).toHaveCount(0);

  await page.getByTestId('tab-moon').click();
  const nextRow = page.getByTestId('dated-entry-row').filter({ hasText: 'in 6 days' });
  await expect(nextRow).toContainText('New moon');
  await expect(nextRow).not.toContainText(/\d:\d\d/);
});

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('the export has every phase of the year on its local date', async ({ page }) => {
    await openApp(page, { settings: { timeFormat: 'h12' } });
    await page.getByTestId('tab-moon').click();
    const { fileName, content } = await sendICalendar(page);
    const events = parseICalendarEvents(content);

    expect(fileName).toBe('moon-america-los-angeles-2027.ics');
    expect(getMaxLineOctetCount(content)).toBeLessThanOrEqual(75);
    expect(new Set(events.map(({ uid }) => uid)).size).toBe(49);
    expect(events).toContainEqual(
      expect.objectContaining({
        uid: 'moon-2027-04-06-america-los-angeles-new-moon@app',
        summary: 'New moon',
        description: 'At 4:51 PM (America/Los_Angeles)',
        startDate: '2027-04-06',
        endDate: '2027-04-07',
      }),
    );
  });
});
