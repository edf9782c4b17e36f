import {
  expect,
  getDayCell,
  leaveAndReturn,
  openApp,
  relaunchApp,
  test,
  VIEWPORTS,
} from './support/app';
import { emulateTimeZone } from './support/system';
import {
  createDevEvent,
  dragPages,
  getTurningAngles,
  goToDate,
  sampleFlip,
  swipePages,
} from './support/week';

const getWeekNumber = (page) => page.getByTestId('week-number');

for (const [deviceName, viewport] of Object.entries(VIEWPORTS)) {
  test.describe(deviceName, () => {
    test.use({ viewport });

    test('three swipes forward and Home both flip the page', async ({ page }) => {
      await openApp(page);
      for (const expectedNumber of ['W 14', 'W 15', 'W 16']) {
        await dragPages(page, { x: -0.4 });
        await expect.poll(async () => (await getTurningAngles(page))[0]).toBeLessThan(-30);
        await page.mouse.up();
        await expect(getWeekNumber(page)).toHaveText(expectedNumber);
      }
      const [angle] = await sampleFlip(page, () => page.getByTestId('home-button').click());
      expect(angle).toBeGreaterThan(0);
      await expect(getWeekNumber(page)).toHaveText('W 13');
      await expect(page.getByRole('img', { name: 'Bookmark: this week' })).toBeVisible();
    });

    test('Go to Date opens the week of a leap day', async ({ page }) => {
      await openApp(page);
      await expect(page.getByTestId('leap-year-mark')).toHaveCount(0);
      await goToDate(page, '2028-02-29');
      await expect(getWeekNumber(page)).toHaveText('W 9');
      await expect(page.getByTestId('week-title')).toHaveText('Feb – Mar 2028');
      await expect(page.getByTestId('leap-year-mark')).toHaveText('Leap year');
      await expect(getDayCell(page, '2028-02-29')).toContainText('Tue 29');
      await expect(page.getByTestId('clock')).toContainText('Day 90 of 365');
    });

    test('the bookmark tab faces the current week and returns to it', async ({ page }) => {
      await openApp(page);
      const axis = deviceName === 'phone' ? 'y' : 'x';
      for (const [buttonId, isBeforePages] of [
        ['next-week-button', true],
        ['previous-week-button', false],
      ] as const) {
        await page.getByTestId(buttonId).click();
        const tab = page.getByTestId('bookmark-tab');
        expect(
          (await tab.boundingBox())[axis] <
            (await page.getByTestId('week-pages').boundingBox())[axis],
        ).toBe(isBeforePages);
        await tab.click();
        await expect(getWeekNumber(page)).toHaveText('W 13');
        await expect(tab).toHaveCount(0);
      }
    });
  });
}

test('a phone accepts vertical swipes, with haptic feedback', async ({ page }) => {
  await openApp(page);
  await swipePages(page, { y: -0.5 });
  await expect(getWeekNumber(page)).toHaveText('W 14');
  await expect
    .poll(() => page.evaluate(() => devControls.getHapticFeedbackLog()))
    .toEqual(['pageFlip']);
  await swipePages(page, { y: 0.5 });
  await expect(getWeekNumber(page)).toHaveText('W 13');
});

test('a drag that returns to its start neither flips nor presses the cell', async ({ page }) => {
  await openApp(page);
  await page.mouse.move(350, 300);
  await page.mouse.down();
  await page.mouse.move(220, 300, { steps: 8 });
  await page.mouse.move(320, 300, { steps: 8 });
  await page.mouse.up();
  await expect.poll(() => getTurningAngles(page)).toEqual([]);
  await expect(getWeekNumber(page)).toHaveText('W 13');
  await expect(page.getByTestId('event-editor')).toHaveCount(0);
});

test('with reduced motion the flip is a cross-fade', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page);
  const readStyles = () =>
    page
      .getByTestId('page')
      .evaluateAll((pages) =>
        pages.map(({ style }) => ({ opacity: Number(style.opacity), transform: style.transform })),
      );
  const styles = await sampleFlip(
    page,
    () => page.getByTestId('next-week-button').click(),
    readStyles,
  );
  expect(styles.filter(({ opacity }) => opacity > 0 && opacity < 1)).toHaveLength(2);
  expect(styles.filter(({ transform }) => transform.includes('rotate'))).toEqual([]);
});

test('ten quick taps move ten weeks, and slow reads stay in their own weeks', async ({ page }) => {
  const events = [
    createDevEvent('April', '2027-04-07T10:00', '2027-04-07T11:00'),
    createDevEvent('June', '2027-06-10T10:00', '2027-06-10T11:00'),
  ];
  await openApp(page, { events, latencyMs: 150 });
  await page.getByTestId('next-week-button').click({ clickCount: 10 });
  await expect(getWeekNumber(page)).toHaveText('W 23');
  await expect(getDayCell(page, '2027-06-10').getByTestId('event-row')).toContainText('June');
  await expect(getDayCell(page, '2027-06-09').getByTestId('event-row')).toHaveCount(0);
});

test('a flip to a neighbouring week waits for no read', async ({ page }) => {
  await openApp(page, {
    events: [createDevEvent('Review', '2027-04-07T10:00', '2027-04-07T11:00')],
  });
  await expect(page.getByTestId('day-cell-2027-04-07')).toContainText('Review');
  await expect(getDayCell(page, '2027-04-07')).toHaveCount(0);
  await page.evaluate(() => devControls.setCalendarLatency(600_000));
  await page.getByTestId('next-week-button').click();
  await expect(getDayCell(page, '2027-04-07')).toContainText('Review');
});

test('a relaunch restores the displayed week only on the same day', async ({ page }) => {
  await openApp(page);
  await page.getByTestId('next-week-button').click();
  await page.clock.runFor(500);
  await relaunchApp(page);
  await expect(getWeekNumber(page)).toHaveText('W 14');
  await page.clock.setSystemTime('2027-04-01T08:00:00+02:00');
  await relaunchApp(page);
  await expect(getWeekNumber(page)).toHaveText('W 13');
});

test('at midnight the clock, today and the bookmark move on', async ({ page }) => {
  await openApp(page, {}, '2027-01-10T23:59:00+01:00');
  await expect(page.getByTestId('clock')).toHaveText('Day 10 of 365 · 23:59');
  await page.clock.fastForward(60_000);
  await expect(page.getByTestId('clock')).toHaveText('Day 11 of 365 · 00:00');
  await expect(getWeekNumber(page)).toHaveText('W 2');
  await expect(page.getByRole('button', { name: /11 January 2027, today/ })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Bookmark: this week' })).toBeVisible();
});

test.describe('time zone change', () => {
  test.use({ timezoneId: '' });

  test('the app follows the device to Lisbon, back into the previous week', async ({ page }) => {
    const setTimeZone = await emulateTimeZone(page, 'Europe/Berlin');
    await openApp(page, {}, '2027-08-01T22:30:00Z');
    await expect(getWeekNumber(page)).toHaveText('W 31');
    await Promise.all([
      page.waitForEvent('load'),
      leaveAndReturn(page, () => setTimeZone('Europe/Lisbon')),
    ]);
    await expect(getWeekNumber(page)).toHaveText('W 30');
    await expect(page.getByTestId('clock')).toHaveText('Day 213 of 365 · 23:30');
  });
});
