import { parseICalendarEvents } from '../support/parseICalendar';
import { expect, getDayCell, openApp, relaunchApp, test, VIEWPORTS } from './support/app';
import { BAVARIA, openHolidays, sendICalendar } from './support/datedEntries';

for (const [name, viewport] of Object.entries(VIEWPORTS)) {
  test(`lists and exports cached holidays offline on a ${name}`, async ({ page }) => {
    await page.setViewportSize(viewport);
    const screen = await openHolidays(page);
    await expect(screen.getByTestId('dated-entry-row')).toHaveCount(12);

    await page.addInitScript('globalThis.devScenario.isOffline = true');
    await relaunchApp(page);
    await expect(getDayCell(page, '2027-03-29')).toContainText('Easter Monday');
    await page.getByTestId('tab-holidays').click();
    await expect(screen.getByTestId('dated-entry-row')).toHaveCount(12);

    const download = page.waitForEvent('download');
    const { fileName, content } = await sendICalendar(page);
    expect(fileName).toBe('holidays-de-by-2027.ics');
    expect((await download).suggestedFilename()).toBe(fileName);
    const events = parseICalendarEvents(content);
    expect(events).toHaveLength(12);
    expect(events[0]?.uid).toBe('holidays-2027-01-01-de-by-new-years-day@app');

    await screen.getByTestId('next-year-button').click();
    await expect(screen).toContainText('Holidays unavailable offline');
    expect(await page.evaluate(() => devControls.getRequestedUrls())).toEqual([]);
  });
}

test('offers Retry while offline without a cache', async ({ page }) => {
  const screen = await openHolidays(page, { isOffline: true });
  await expect(screen).toContainText('Holidays unavailable offline');
  await expect(screen.getByTestId('send-ical-button')).toBeDisabled();
  await screen.getByTestId('retry-button').click();
  await expect.poll(() => page.evaluate(() => devControls.getRequestedUrls())).toHaveLength(2);

  await page.evaluate(() => devControls.setOffline(false));
  await screen.getByTestId('retry-button').click();
  await expect(screen).toContainText('Next: Labour Day, in 31 days');
  await page.getByTestId('tab-week').click();
  await expect(getDayCell(page, '2027-03-29')).toContainText('Easter Monday');
});

test('steps to a year that the provider does not have', async ({ page }) => {
  const screen = await openHolidays(page);
  for (let year = 2028; year <= 2032; year += 1) {
    await screen.getByTestId('next-year-button').click();
    await expect(screen).toContainText(`12 dates in ${year}`);
  }
  await screen.getByTestId('next-year-button').click();
  await expect(screen).toContainText('No data for this year');
});

test('opens at the next entry, and a tap opens its week', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const screen = await openHolidays(page, {}, '2027-10-30T12:00:00+02:00');
  const nextRow = screen.getByRole('button', { name: /All Saints' Day/ });
  await expect(nextRow).toBeInViewport({ ratio: 1 });
  await expect(nextRow).toHaveText(/Monday · regional.*in 2 days/);
  await nextRow.click();
  await expect(getDayCell(page, '2027-11-01')).toContainText("All Saints' Day");
});

test('asks for a country if the device region has no data', async ({ page }) => {
  const locale = { languageCode: 'de', regionCode: 'IN' };
  const screen = await openHolidays(page, { locale, settings: {} });
  await screen.getByRole('button', { name: 'Land wählen' }).click();
  expect(await page.evaluate(() => devControls.getRequestedUrls())).toEqual([]);
  await page.getByTestId('option-list').locator('input').fill('karnten');
  await page.getByRole('radio', { name: 'Kärnten, Österreich' }).click();
  await expect(screen).toContainText('Als Nächstes: Staatsfeiertag, in 31 Tagen');
  await expect(screen.getByRole('button', { name: /Josefstag/ })).toContainText('schulfrei');
  await expect(screen.getByTestId('region-button')).toContainText('Österreich · Kärnten');
});

test('saves the settings, and a new country clears the subdivision', async ({ page }) => {
  await openApp(page, { settings: BAVARIA });
  await expect(getDayCell(page, '2027-03-29')).toContainText('Easter Monday');
  await page.evaluate(() => devControls.setOffline(true));
  const settingsButton = page.getByRole('button', { name: 'Settings' });
  await settingsButton.click();
  await page.getByTestId('holidays-switch').click();
  await page.getByTestId('back-button').click();
  await expect(getDayCell(page, '2027-03-29')).not.toContainText('Easter Monday');

  await settingsButton.click();
  await page.getByTestId('holiday-country-button').click();
  await page.getByTestId('option-list').locator('input').fill('kingdom');
  await page.getByRole('radio', { name: 'United Kingdom' }).click();
  const subdivisionButton = page.getByTestId('holiday-subdivision-button');
  await expect(subdivisionButton).toContainText('Nationwide only');
  await subdivisionButton.click();
  await page.getByRole('radio', { name: 'Scotland' }).click();

  await relaunchApp(page);
  await settingsButton.click();
  await expect(subdivisionButton).toContainText('Scotland');
  await expect(page.getByTestId('holidays-switch')).not.toBeChecked();
});
