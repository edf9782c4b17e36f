import {
  expect,
  getDayCell,
  leaveAndReturn,
  openApp,
  PLATFORMS,
  test,
  VIEWPORTS,
} from './support/app';
import { createDevEvent, createEventsOnDate } from './support/week';

const REVIEW = createDevEvent('Review', '2027-03-30T14:30', '2027-03-30T15:30');
const WEEK_DATES = ['03-29', '03-30', '03-31', '04-01', '04-02', '04-03', '04-04'].map(
  (date) => `2027-${date}`,
);

async function chooseSetting(page, name) {
  await page.getByTestId('settings-button').click();
  await page.getByRole('radio', { name }).click();
  await page.getByTestId('back-button').click();
}

for (const [deviceName, viewport] of Object.entries(VIEWPORTS)) {
  test.describe(deviceName, () => {
    test.use({ viewport });

    test('the week can start on Sunday', async ({ page }) => {
      await openApp(page);
      await chooseSetting(page, 'Sunday');
      await expect(page.getByRole('button', { name: /day, .* 2027/ })).toHaveText([
        'Sun 28',
        'Mon 29',
        'Tue 30',
        'Wed 31',
        'Thu 1',
        'Fri 2',
        'Sat 3',
      ]);
      await expect(page.getByTestId('week-number')).toHaveText('W 13');
    });

    test('times follow the 12-hour format', async ({ page }) => {
      await openApp(page, { events: [REVIEW] });
      await expect(getDayCell(page, '2027-03-30')).toContainText('14:30');
      await chooseSetting(page, '12h');
      await expect(getDayCell(page, '2027-03-30')).toContainText('2:30 PM');
      await expect(page.getByTestId('clock')).toContainText('9:41 AM');
    });
  });
}

for (const platform of PLATFORMS) {
  test.describe(platform, () => {
    test('rows mark spans, continuations, series and missing titles', async ({ page }) => {
      const events = [
        {
          id: 'trip',
          calendarId: 'family',
          title: 'Trip',
          allDay: true,
          startDate: '2027-04-03',
          endDate: '2027-04-07',
        },
        createDevEvent('Night shift', '2027-03-28T22:00', '2027-03-30T06:00'),
        createDevEvent('', '2027-03-31T08:00', '2027-03-31T09:00'),
        createDevEvent('Choir', '2027-04-01T19:30', '2027-04-01T21:00', { rrule: 'FREQ=WEEKLY' }),
      ];
      await openApp(page, { platform, events });
      const getRow = (date) => getDayCell(page, date).getByTestId('event-row');
      await expect(getRow('2027-04-04')).toHaveText(/Trip.*2\/5/);
      await expect(getRow('2027-03-29')).toHaveText('→Night shift→');
      await expect(getRow('2027-03-30')).toHaveText('→ 06:00Night shift');
      await expect(getRow('2027-03-31')).toHaveAccessibleName('(No title), 08:00 – 09:00, Work');
      await expect(getRow('2027-04-01').getByTestId('series-mark')).toBeVisible();
    });

    const reloadTriggers = {
      'the change signal': { hasCalendarObserver: true, triggerReload: async () => {} },
      'a return to the foreground': {
        hasCalendarObserver: false,
        triggerReload: (page) => leaveAndReturn(page),
      },
      'the minute tick without the observer': {
        hasCalendarObserver: false,
        triggerReload: (page) => page.clock.fastForward(60_000),
      },
    };
    for (const [triggerName, { hasCalendarObserver, triggerReload }] of Object.entries(
      reloadTriggers,
    )) {
      test(`the week reloads on ${triggerName}`, async ({ page }) => {
        await openApp(page, { platform, hasCalendarObserver, events: [REVIEW] });
        await expect(getDayCell(page, '2027-03-30')).toContainText('Review');
        await page.evaluate(
          (id) => devControls.updateExternalEvent(id, { title: 'Renamed' }),
          REVIEW.id,
        );
        await triggerReload(page);
        await expect(getDayCell(page, '2027-03-30')).toContainText('Renamed');
      });
    }

    test('a failed read keeps the events and offers Retry', async ({ page }) => {
      await openApp(page, { platform, events: [REVIEW] });
      await expect(getDayCell(page, '2027-03-30')).toContainText('Review');
      await leaveAndReturn(page, () =>
        page.evaluate(() => devControls.setCalendarFailureRate(1, 1)),
      );
      await expect(page.getByTestId('week-read-error')).toBeVisible();
      await expect(getDayCell(page, '2027-03-30')).toContainText('Review');
      await page.evaluate(() => devControls.setCalendarFailureRate(0, 1));
      await page.getByRole('button', { name: 'Retry' }).click();
      await expect(page.getByTestId('week-read-error')).toHaveCount(0);
    });
  });
}

test('at 360 × 640 and font scale 2, rows and "+N more" account for 12 events', async ({
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openApp(page, { fontScale: 2, events: createEventsOnDate('2027-03-31', 12) });
  const cell = getDayCell(page, '2027-03-31');
  const overflowButton = cell.getByTestId('overflow-button');
  await expect(overflowButton).toBeInViewport({ ratio: 0.95 });
  await expect(cell.getByText('Wed 31')).toBeInViewport({ ratio: 1 });
  const rowCount = await cell.getByTestId('event-row').count();
  expect(rowCount).toBeGreaterThan(0);
  await expect(overflowButton).toHaveText(`+${12 - rowCount} more`);

  await overflowButton.click();
  await expect(page.getByTestId('day-sheet-event')).toHaveCount(12);
  await expect(page.getByTestId('day-sheet-event').last()).toContainText('08:11 – 20:00 · Room 4');
});

test('the day label opens the day sheet, and Back closes it', async ({ page }) => {
  await openApp(page);
  await getDayCell(page, '2027-04-01').getByTestId('day-label').click();
  await expect(page.getByTestId('day-sheet')).toContainText('Nothing planned for this day.');
  await page.keyboard.press('Escape');
  await expect(page.getByTestId('day-sheet')).toHaveCount(0);
});

test('the number of mounted views is the same at 400 and 4,000 events a week', async ({
  browser,
}) => {
  const viewCounts = [];
  for (const weeklyEventCount of [400, 4000]) {
    const page = await (await browser.newContext()).newPage();
    const events = WEEK_DATES.flatMap((date) =>
      createEventsOnDate(date, Math.ceil(weeklyEventCount / 7)),
    );
    await openApp(page, { events, settings: { holidaysOn: false } });
    await expect(page.getByTestId('overflow-button')).toHaveCount(7);
    await expect(page.getByTestId('page')).toHaveCount(6);
    viewCounts.push(await page.locator('#root *').count());
    await page.context().close();
  }
  expect(viewCounts[1]).toBe(viewCounts[0]);
});
