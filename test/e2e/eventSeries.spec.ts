import { CALENDARS, expect, openApp, PLATFORMS, pressAndHold, test } from './support/app';
import {
  expireUndoOffer,
  failNextWrite,
  getDialogButtons,
  getEventRow,
  getStoredDates,
  getStoredEvents,
  openEvent,
  quickDeleteEvent,
  saveEvent,
  setTime,
  TRAINING,
  TRAINING_DATES,
  TRAINING_WEEK_NOW,
} from './support/events';

const SCOPE_BUTTONS = {
  ios: ['This event only', 'This and following events', 'All events', 'Cancel'],
  android: ['This event only', 'All events', 'Open in calendar app', 'Cancel'],
};

/** The dates that each scope affects, starting from the occurrence on 15 April. */
const SCOPE_CASES = [
  { testId: 'confirm-button', dates: ['04-15'], platforms: ['ios', 'android'] },
  { testId: 'scope-following-button', dates: ['04-15', '04-20', '04-22'], platforms: ['ios'] },
  { testId: 'scope-series-button', dates: TRAINING_DATES, platforms: ['ios', 'android'] },
];

for (const platform of PLATFORMS) {
  test.describe(`an existing series on ${platform}`, () => {
    test.beforeEach(({ page }) =>
      openApp(page, { platform, events: [TRAINING] }, TRAINING_WEEK_NOW),
    );

    test('locks the calendar and leaves the rule to the calendar app', async ({ page }) => {
      await openEvent(page, '2027-04-13', 'Training');
      await expect(page.getByTestId('event-calendar-button')).toBeDisabled();
      await expect(page.getByText('A repeating event stays in its calendar.')).toBeVisible();
      await page.getByRole('button', { name: 'Repeat: Weekly' }).click();
      await page.getByTestId('calendar-app-button').click();
      await expect
        .poll(() => page.evaluate(() => devControls.getOpenedEventIds()))
        .toEqual(['training']);
    });

    test('offers the safe scopes in one confirmation, and Undo keeps one series', async ({
      page,
    }) => {
      await pressAndHold(getEventRow(page, '2027-04-13', 'Training'));
      await expect(getDialogButtons(page)).toHaveText(SCOPE_BUTTONS[platform]);
      await page.getByTestId('confirm-button').click();
      await expect(getEventRow(page, '2027-04-13', 'Training')).toBeHidden();
      await page.getByTestId('undo-button').click();
      await expect(getEventRow(page, '2027-04-13', 'Training')).toBeVisible();
      await expireUndoOffer(page);
      expect(await getStoredEvents(page)).toMatchObject(
        TRAINING_DATES.map(() => ({ id: 'training', rrule: TRAINING.rrule })),
      );
    });

    for (const { testId, dates } of SCOPE_CASES.filter(({ platforms }) =>
      platforms.includes(platform),
    )) {
      test(`${testId} deletes only its occurrences`, async ({ page }) => {
        await quickDeleteEvent(page, '2027-04-15', 'Training', testId);
        await expect(page.getByTestId('undo-button')).toBeVisible();
        await expect(getEventRow(page, '2027-04-15', 'Training')).toBeHidden();
        await expect(getEventRow(page, '2027-04-13', 'Training')).toHaveCount(
          dates.includes('04-13') ? 0 : 1,
        );
        await expireUndoOffer(page);
        await expect
          .poll(() => getStoredDates(page))
          .toEqual(TRAINING_DATES.filter((date) => !dates.includes(date)));
      });

      test(`${testId} renames only its occurrences`, async ({ page }) => {
        await openEvent(page, '2027-04-15', 'Training');
        await page.getByTestId('event-title-input').fill('Match');
        await saveEvent(page, testId);
        expect(await getStoredEvents(page)).toMatchObject(
          TRAINING_DATES.map((date) => ({
            title: dates.includes(date) ? 'Match' : 'Training',
            startDate: `2027-${date}T14:00:00.000Z`,
            alarmOffsets: [-30],
          })),
        );
      });
    }

    test('moves one occurrence to 17:00, after a cancelled and a failed save', async ({ page }) => {
      const initialEvents = await getStoredEvents(page);
      await openEvent(page, '2027-04-15', 'Training');
      await setTime(page, 'start', '17:00');
      await failNextWrite(page);
      for (const testId of ['dismiss-button', 'confirm-button']) {
        await page.getByTestId('save-button').click();
        await page.getByTestId(testId).click();
      }
      await expect(page.getByTestId('write-error')).toBeVisible();
      expect(await getStoredEvents(page)).toEqual(initialEvents);

      await saveEvent(page, 'confirm-button');
      await expect(getEventRow(page, '2027-04-15', 'Training')).toContainText('17:00');
      expect((await getStoredEvents(page)).map(({ startDate }) => startDate)).toEqual(
        TRAINING_DATES.map((date) => `2027-${date}T${date === '04-15' ? 15 : 14}:00:00.000Z`),
      );
    });

    test('deletes two occurrences in quick succession', async ({ page }) => {
      await quickDeleteEvent(page, '2027-04-13', 'Training');
      await quickDeleteEvent(page, '2027-04-15', 'Training');
      await expireUndoOffer(page);
      await expect.poll(() => getStoredDates(page)).toEqual(['04-06', '04-08', '04-20', '04-22']);
    });
  });
}

test('without a safe single scope, Android offers the calendar app and no confirm-button', async ({
  page,
}) => {
  const calendars = CALENDARS.map((calendar) => ({ ...calendar, isLocalAccount: true }));
  await openApp(page, { platform: 'android', calendars, events: [TRAINING] }, TRAINING_WEEK_NOW);
  await openEvent(page, '2027-04-13', 'Training');
  await expect(page.getByTestId('schedule-locked-notice')).toBeVisible();
  await expect(page.getByTestId('event-reminder-button')).toBeDisabled();
  await page.getByTestId('delete-button').click();
  await expect(getDialogButtons(page)).toHaveText(['Open in calendar app', 'All events', 'Cancel']);
  await expect(page.getByTestId('confirm-button')).toHaveCount(0);
  await page.getByTestId('calendar-app-button').click();
  await expect
    .poll(() => page.evaluate(() => devControls.getOpenedEventIds()))
    .toEqual(['training']);
  expect(await getStoredDates(page)).toEqual(TRAINING_DATES);
});

test('iOS moves this and the following occurrences to another time', async ({ page }) => {
  await openApp(page, { platform: 'ios', events: [TRAINING] }, TRAINING_WEEK_NOW);
  await openEvent(page, '2027-04-15', 'Training');
  await setTime(page, 'start', '17:00');
  await saveEvent(page, 'scope-following-button');
  expect((await getStoredEvents(page)).map(({ startDate }) => startDate)).toEqual(
    TRAINING_DATES.map((date) => `2027-${date}T${date >= '04-15' ? 15 : 14}:00:00.000Z`),
  );
});
