import { expect, openApp, pickDate, PLATFORMS, test } from './support/app';
import {
  DENTIST,
  getStoredEvents,
  openEvent,
  openNewEvent,
  saveEvent,
  selectOption,
} from './support/events';

/** The dates of the two occurrences after Wednesday 31 March 2027. */
const RULE_DATES = {
  Daily: ['2027-04-01', '2027-04-02'],
  Weekly: ['2027-04-07', '2027-04-14'],
  'Every 2 weeks': ['2027-04-14', '2027-04-28'],
  Monthly: ['2027-05-31', '2027-07-31'],
  Yearly: ['2028-03-31', '2029-03-31'],
} as const;

for (const platform of PLATFORMS) {
  test.describe(`repeat on ${platform}`, () => {
    test.beforeEach(async ({ page }) => {
      await openApp(page, { platform });
      await openNewEvent(page, 'Yoga');
    });

    for (const [rule, dates] of Object.entries(RULE_DATES)) {
      test(`${rule} includes the end date`, async ({ page }) => {
        await selectOption(page, 'Repeat:', rule);
        await page.getByTestId('event-series-end-button').click();
        await pickDate(page, dates[1]);
        await saveEvent(page);
        expect(
          (await getStoredEvents(page, '2031-12-31')).map(({ startDate }) => startDate),
        ).toEqual(['2027-03-31', ...dates].map((date) => `${date}T08:00:00.000Z`));
      });
    }

    test('refuses an end date before the start, which can be removed', async ({ page }) => {
      await selectOption(page, 'Repeat:', 'Yearly');
      await page.getByTestId('event-series-end-button').click();
      await pickDate(page, '2027-03-30');
      await page.getByTestId('save-button').click();
      await expect(page.getByRole('alert')).toHaveText('The last day cannot be before the start.');
      await page.getByRole('button', { name: 'Remove the end date' }).click();
      await saveEvent(page);
      expect(await getStoredEvents(page, '2046-12-31')).toHaveLength(20);
    });

    test('an all-day series gets an end date only where the platform needs one', async ({
      page,
    }) => {
      await selectOption(page, 'Repeat:', 'Yearly');
      await page.getByTestId('event-all-day-switch').click();
      await expect(page.getByTestId('event-series-end-button')).toContainText(
        platform === 'android' ? '31 Mar 2037' : 'No end date',
      );
      await saveEvent(page);
      expect(await getStoredEvents(page, '2046-12-31')).toHaveLength(
        platform === 'android' ? 11 : 20,
      );
    });
  });

  test.describe(`reminders on ${platform}`, () => {
    test('can be added, changed and removed', async ({ page }) => {
      await openApp(page, { platform, events: [{ ...DENTIST, alarmOffsets: [-15, -95, -1440] }] });
      await openEvent(page, '2027-03-31', 'Dentist');
      await selectOption(page, 'Reminder: 15 minutes', '30 minutes');
      await selectOption(page, 'Reminder: 1 day', 'None');
      await selectOption(page, 'Add a reminder', '1 week');
      await expect(page.getByTestId('event-reminder-button')).toContainText([
        '30 minutes before',
        '95 minutes before',
        '1 week before',
      ]);
      await saveEvent(page);
      expect(await getStoredEvents(page)).toMatchObject([
        { ...DENTIST, alarmOffsets: [-30, -95, -10_080] },
      ]);
    });

    test('of a new event follow the all-day switch', async ({ page }) => {
      await openApp(page, { platform });
      await openNewEvent(page, 'Bins');
      await selectOption(page, 'Reminder:', '30 minutes');
      for (const expectedText of [
        'On the day at 09:00',
        '30 minutes before',
        'On the day at 09:00',
      ]) {
        await page.getByTestId('event-all-day-switch').click();
        await expect(page.getByTestId('event-reminder-button')).toContainText(expectedText);
      }
      await selectOption(page, 'Add a reminder', '1 day before at 18:00');
      await saveEvent(page);
      expect(await getStoredEvents(page)).toMatchObject([
        { allDay: true, alarmOffsets: [540, -360] },
      ]);
    });
  });
}

test("Android's default reminder is mentioned and kept when the others change", async ({
  page,
}) => {
  await openApp(page, { platform: 'android', events: [{ ...DENTIST, alarmOffsets: [-15, 1] }] });
  await openEvent(page, '2027-03-31', 'Dentist');
  await expect(page.getByText('1 reminder that Weekleaf cannot show is kept.')).toBeVisible();
  await selectOption(page, 'Reminder:', 'None');
  await saveEvent(page);
  expect(await getStoredEvents(page)).toMatchObject([{ alarmOffsets: [1] }]);
});

test('a location alarm on iOS locks the reminders, and survives an edit and Undo', async ({
  page,
}) => {
  const event = { ...DENTIST, hasLocationAlarm: true };
  await openApp(page, { platform: 'ios', events: [event] });
  await openEvent(page, '2027-03-31', 'Dentist');
  await expect(page.getByTestId('event-reminder-button').first()).toBeDisabled();
  await page.getByTestId('event-title-input').fill('Doctor');
  await saveEvent(page);
  await openEvent(page, '2027-03-31', 'Doctor');
  await page.getByTestId('delete-button').click();
  await page.getByTestId('confirm-button').click();
  await page.getByTestId('undo-button').click();
  expect(await getStoredEvents(page)).toMatchObject([{ ...event, title: 'Doctor' }]);
});
