import { expect, getDayCell, openApp, PLATFORMS, pressAndHold, test } from './support/app';

function createEvent(title, date, fields = {}) {
  const [startDate, endDate] = [`${date}T08:00:00Z`, `${date}T09:00:00Z`];
  return { id: title, calendarId: 'work', title, startDate, endDate, ...fields };
}

const getScreen = (page) => page.getByTestId('search-screen');
const getResults = (page) => page.getByTestId('search-result');
const getReadCount = (page) => page.evaluate(() => devControls.getCalendarReadCount());
const waitForScan = (page) => expect(page.getByTestId('search-progress')).toBeHidden();

async function startSearch(page, query) {
  await page.getByTestId('search-button').click();
  await page.getByTestId('search-input').fill(query);
}

/** Compares the titles in their order on the screen. */
async function expectTitles(page, expectedTitles) {
  const readTitles = () =>
    getResults(page).evaluateAll((rows) =>
      rows
        .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
        .map((row) => row.children[1].firstChild.textContent),
    );
  await expect.poll(readTitles).toEqual(expectedTitles);
}

for (const platform of PLATFORMS) {
  test.describe(platform, () => {
    test('matches title, location and notes of selected calendars, upcoming first', async ({
      page,
    }) => {
      const events = [
        createEvent('Breakfast', '2026-03-31', { notes: 'Meet in the café' }),
        createEvent('Lunch', '2027-03-30', { location: 'CAFE Mitte' }),
        createEvent('Café opening', '2028-03-31'),
        createEvent('Café tour', '', {
          allDay: true,
          startDate: '2027-04-28',
          endDate: '2027-06-02',
        }),
        createEvent('Café with family', '2027-04-01', { calendarId: 'family' }),
        createEvent('Dentist', '2027-04-01'),
      ];
      await openApp(page, { platform, events, settings: { selectedCalendarIds: ['work'] } });
      await startSearch(page, 'Cafè');
      await expectTitles(page, ['Café tour', 'Café opening', 'Lunch', 'Breakfast']);
      await expect(page.getByRole('heading', { name: 'Tuesday, 30 March 2027' })).toBeVisible();
      await expect(getResults(page).filter({ hasText: 'Breakfast' })).toContainText('in the café');
    });

    test('a tap opens the week of an occurrence and highlights it', async ({ page }) => {
      const events = [createEvent('Yoga', '2027-05-11', { rrule: 'FREQ=DAILY;COUNT=2' })];
      await openApp(page, { platform, events });
      await startSearch(page, 'yoga');
      await getResults(page).nth(1).click();
      await expect(page.getByTestId('week-number')).toHaveText('W 19');
      await expect(getDayCell(page, '2027-05-12').getByTestId('event-highlight')).toBeVisible();
      await expect(page.getByTestId('event-highlight')).toHaveCount(1);
    });

    test('Search earlier and Search later each add a year', async ({ page }) => {
      const events = ['2025-02-28', '2025-03-01', '2029-03-31', '2029-04-01'].map((date) =>
        createEvent(`Checkup ${date}`, date),
      );
      await openApp(page, { platform, events });
      await startSearch(page, 'checkup');
      await expect(getScreen(page)).toContainText('Nothing matches your search.');
      await page.getByRole('button', { name: 'Search earlier' }).click();
      await expectTitles(page, ['Checkup 2025-03-01']);
      await page.getByRole('button', { name: 'Search later' }).click();
      await expectTitles(page, ['Checkup 2029-03-31', 'Checkup 2025-03-01']);
      await expect(getScreen(page)).toContainText('2 results · Mar 2025 – Mar 2029');
    });

    test('shows the nearest month first and stops reading on Back', async ({ page }) => {
      await openApp(page, { platform, events: [createEvent('Dentist', '2027-03-31')] });
      await page.evaluate(() => devControls.setCalendarLatency(400));
      await startSearch(page, 'dentist');
      await expectTitles(page, ['Dentist']);
      await expect(page.getByTestId('search-progress')).toBeVisible();

      await page.getByTestId('back-button').click();
      await expect(getScreen(page)).toHaveCount(0);
      const readCount = await getReadCount(page);
      await page.clock.runFor(3_000);
      expect(await getReadCount(page)).toBe(readCount);
    });

    test('follows external changes and retries a failed month', async ({ page }) => {
      await openApp(page, { platform, events: [createEvent('Dentist', '2027-09-01')] });
      await startSearch(page, 'dentist');
      await expectTitles(page, ['Dentist']);
      await page.evaluate(() =>
        devControls.updateExternalEvent('Dentist', { title: 'New dentist' }),
      );
      await expectTitles(page, ['New dentist']);
      await waitForScan(page);

      await page.evaluate(() => devControls.failNextRead());
      await page.getByRole('button', { name: 'Search later' }).click();
      await expect(getScreen(page).getByRole('alert')).toContainText('could not be read');
      await page.getByRole('button', { name: 'Retry' }).click();
      await waitForScan(page);
      await expect(getScreen(page).getByRole('alert')).toBeHidden();
      await expectTitles(page, ['New dentist']);
    });

    test('hides a pending deletion, also after it is committed', async ({ page }) => {
      const events = [
        createEvent('Team review', '2027-03-31', { attendeeCount: 2 }),
        createEvent('Team lunch', '2027-04-01'),
      ];
      await openApp(page, { platform, events, hasCalendarObserver: false });
      await pressAndHold(getDayCell(page, '2027-03-31').getByTestId('event-row'));
      await page.getByTestId('confirm-button').click();
      await startSearch(page, 'team');
      await expect(getResults(page).filter({ hasText: 'Team lunch' })).toBeVisible();
      expect(await getResults(page).count()).toBe(1);

      await page.clock.fastForward(6_000);
      await expect
        .poll(() => page.evaluate(() => devControls.getEvents('2027-03-31', '2027-03-31')))
        .toEqual([]);
      await waitForScan(page);
      await expectTitles(page, ['Team lunch']);
    });

    test('finds and opens a note without calendar access', async ({ page }) => {
      await openApp(page, {
        platform,
        notes: [{ title: 'To do', body: 'Buy milk\nCall Zoë' }],
        permissions: { calendar: 'denied' },
        settings: { hasPassedPermissionGate: true },
      });
      await startSearch(page, 'zoe');
      await expect(getScreen(page)).toContainText('only your notes are searched');
      await getResults(page).click();
      await expect(page.getByTestId('note-title-input')).toHaveValue('To do');
      await page.getByTestId('note-title-input').fill('Errands');
      await page.getByTestId('save-button').click();
      await expectTitles(page, ['Errands']);
    });
  });
}

test('without the observer, rescans after ten minutes instead of each minute', async ({ page }) => {
  const events = [createEvent('Dentist', '2027-03-31')];
  await openApp(page, { events, hasCalendarObserver: false });
  await startSearch(page, 'dentist');
  await expectTitles(page, ['Dentist']);
  await waitForScan(page);
  await page.evaluate(() => devControls.updateExternalEvent('Dentist', { title: 'New dentist' }));

  const readCount = await getReadCount(page);
  await page.clock.fastForward('01:00');
  await expect.poll(() => getReadCount(page)).toBeGreaterThan(readCount);
  const scannedMonthCount = 25;
  expect(await getReadCount(page)).toBeLessThan(readCount + scannedMonthCount);

  await page.clock.fastForward('10:00');
  await expectTitles(page, ['New dentist']);
});

test('a long result list collapses its notes and scrolls to its last event', async ({ page }) => {
  await openApp(page, {
    events: [
      createEvent('Team stand-up', '2026-05-01', { rrule: 'FREQ=DAILY;COUNT=600' }),
      createEvent('Team kickoff', '2026-04-01'),
    ],
    notes: [1, 2, 3, 4].map((number) => ({ title: `Team note ${number}`, body: '' })),
  });
  await startSearch(page, 'team');
  await page.getByRole('button', { name: 'Show all 4 notes' }).click();
  const noteResults = getResults(page).filter({ hasText: 'Team note' });
  await expect(noteResults).toHaveCount(4);
  await noteResults.first().click();
  await page.getByTestId('save-button').click();

  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 50_000);
    await expect(page.getByText('Team kickoff')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [50] });
  await page.getByTestId('search-input').fill('tea');
  await expect(page.getByRole('heading', { name: 'Notes' })).toBeInViewport();
});
