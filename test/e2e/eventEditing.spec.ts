import { expect, openApp, PLATFORMS, pressAndHold, test } from './support/app';
import {
  DENTIST,
  failNextWrite,
  getEventRow,
  getStoredEvents,
  openEvent,
  saveEvent,
  selectOption,
  setDate,
} from './support/events';

const { id: _id, ...DENTIST_FIELDS } = DENTIST;

for (const platform of PLATFORMS) {
  test.describe(`editing an event on ${platform}`, () => {
    test('a rename changes nothing else, also after a failed write', async ({ page }) => {
      await openApp(page, { platform, events: [{ ...DENTIST, attendeeCount: 2 }] });
      await openEvent(page, '2027-03-31', 'Dentist');
      await expect(page.getByTestId('event-calendar-button')).toBeDisabled();
      await expect(page.getByText('An event with guests stays in its calendar.')).toBeVisible();
      await page.getByTestId('event-title-input').fill('Orthodontist');
      await failNextWrite(page);
      await page.getByTestId('save-button').click();
      await expect(page.getByTestId('write-error')).toBeVisible();
      expect(await getStoredEvents(page)).toMatchObject([DENTIST]);

      await saveEvent(page);
      await expect(getEventRow(page, '2027-03-31', 'Orthodontist')).toBeVisible();
      expect(await getStoredEvents(page)).toMatchObject([
        { ...DENTIST, title: 'Orthodontist', attendeeCount: 2 },
      ]);
    });

    test('opens and saves before the details are read, and keeps the reminders', async ({
      page,
    }) => {
      await openApp(page, { platform, events: [DENTIST] });
      await expect(getEventRow(page, '2027-03-31', 'Dentist')).toBeVisible();
      await page.evaluate(() => devControls.setCalendarLatency(60_000));
      await getEventRow(page, '2027-03-31', 'Dentist').click();
      await expect(page.getByTestId('event-location-input')).toHaveValue('Market Street 4');
      await page.getByTestId('event-location-input').fill('');
      await page.getByTestId('save-button').click();
      await expect(page.getByTestId('event-editor')).toContainText('Loading…');

      await page.evaluate(() => devControls.setCalendarLatency(0));
      await page.clock.fastForward(60_000);
      await expect(page.getByTestId('event-editor')).toBeHidden();
      const [event] = await getStoredEvents(page);
      expect(event).toMatchObject({ alarmOffsets: [-15, -1440], notes: DENTIST.notes });
      expect(event?.location).toBeUndefined();
    });

    test('a failed read of the details can be retried', async ({ page }) => {
      await openApp(page, { platform, events: [DENTIST] });
      await expect(getEventRow(page, '2027-03-31', 'Dentist')).toBeVisible();
      await page.evaluate(() => devControls.setCalendarFailureRate(1));
      await getEventRow(page, '2027-03-31', 'Dentist').click();
      await expect(page.getByTestId('read-error')).toBeVisible();
      await page.evaluate(() => devControls.setCalendarFailureRate(0));
      await page.getByTestId('read-error').getByRole('button', { name: 'Retry' }).click();
      await expect(page.getByTestId('event-reminder-button')).toHaveCount(2);
    });

    test('a move leaves one event with its reminders, also after a failed write', async ({
      page,
    }) => {
      await openApp(page, { platform, events: [DENTIST] });
      await openEvent(page, '2027-03-31', 'Dentist');
      await selectOption(page, 'Calendar:', 'Family');
      await failNextWrite(page);
      await page.getByTestId('save-button').click();
      await expect(page.getByTestId('write-error')).toBeVisible();
      expect(await getStoredEvents(page)).toMatchObject([DENTIST]);
      await saveEvent(page);
      expect(await getStoredEvents(page)).toMatchObject([
        { ...DENTIST_FIELDS, calendarId: 'family' },
      ]);
    });

    test('converts an event to all-day and back', async ({ page }) => {
      await openApp(page, { platform, events: [DENTIST] });
      for (const expectedEvent of [
        { ...DENTIST, allDay: true, startDate: '2027-03-31', endDate: '2027-03-31' },
        { ...DENTIST, allDay: false },
      ]) {
        await openEvent(page, '2027-03-31', 'Dentist');
        await page.getByTestId('event-all-day-switch').click();
        await saveEvent(page);
        expect(await getStoredEvents(page)).toMatchObject([expectedEvent]);
      }
    });

    test('a duplicate takes the unsaved edits and leaves the original unchanged', async ({
      page,
    }) => {
      await openApp(page, { platform, events: [DENTIST] });
      await openEvent(page, '2027-03-31', 'Dentist');
      await page.getByTestId('event-title-input').fill('Follow-up');
      await page.getByTestId('duplicate-button').click();
      await expect(page.getByRole('heading', { name: 'Duplicate event' })).toBeVisible();
      await setDate(page, 'start', '2027-04-02');
      await saveEvent(page);
      expect(await getStoredEvents(page)).toMatchObject([
        DENTIST,
        {
          ...DENTIST_FIELDS,
          title: 'Follow-up',
          startDate: '2027-04-02T08:00:00.000Z',
          endDate: '2027-04-02T09:00:00.000Z',
        },
      ]);
    });

    test('an event of a read-only calendar can be read and duplicated, but not changed', async ({
      page,
    }) => {
      const readOnlyEvent = { ...DENTIST, calendarId: 'club' };
      await openApp(page, { platform, events: [readOnlyEvent] });
      await pressAndHold(getEventRow(page, '2027-03-31', 'Dentist'));
      await expect(page.getByTestId('snackbar')).toContainText('read-only calendar');
      await expect(page.getByTestId('dialog')).toBeHidden();

      await openEvent(page, '2027-03-31', 'Dentist');
      const editor = page.getByTestId('event-editor');
      await expect(editor).toContainText(
        /10:00.*11:00.*15 minutes before.*Market Street 4.*insurance/s,
      );
      await expect(editor.getByRole('textbox')).toHaveCount(0);
      await expect(editor.getByTestId(/^(save|delete)-button$/)).toHaveCount(0);
      expect(await getStoredEvents(page)).toMatchObject([readOnlyEvent]);

      await page.getByTestId('duplicate-button').click();
      await saveEvent(page);
      await expect(getEventRow(page, '2027-03-31', 'Dentist')).toHaveCount(2);
      expect(await getStoredEvents(page)).toContainEqual(expect.objectContaining(DENTIST_FIELDS));
    });
  });
}
