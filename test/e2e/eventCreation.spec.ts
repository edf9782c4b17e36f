import { CALENDARS, expect, getDayCell, openApp, PLATFORMS, test, VIEWPORTS } from './support/app';
import {
  failNextWrite,
  getEventRow,
  getStoredEvents,
  openNewEvent,
  saveEvent,
  selectOption,
  setDate,
  setTime,
} from './support/events';
import { changePermission } from './support/system';

for (const platform of PLATFORMS) {
  test.describe(`creating an event on ${platform}`, () => {
    for (const [size, viewport] of Object.entries(VIEWPORTS)) {
      test(`a tap on an empty day creates an event from 10:00 to 11:00 on a ${size}`, async ({
        page,
      }) => {
        await page.setViewportSize(viewport);
        await openApp(page, { platform });
        await getDayCell(page, '2027-03-31').click();
        await expect(page.getByTestId('event-title-input')).toBeFocused();
        await page.keyboard.type('Dentist');
        await saveEvent(page);

        await expect(getEventRow(page, '2027-03-31', 'Dentist')).toContainText('10:00');
        expect(await getStoredEvents(page)).toMatchObject([
          {
            title: 'Dentist',
            startDate: '2027-03-31T08:00:00.000Z',
            endDate: '2027-03-31T09:00:00.000Z',
          },
        ]);
      });
    }

    test('saves every field, checks the calendar and opens the week of the event', async ({
      page,
    }) => {
      const title = '<b>$t(common.ok)</b> {{title}} 🎉';
      await openApp(page, { platform, settings: { selectedCalendarIds: ['work'] } });
      await openNewEvent(page, ` ${title} `);
      await page.getByTestId('event-calendar-button').click();
      await expect(page.getByRole('radio')).toHaveText([/^Work/, /^Family/]);
      await page.getByRole('radio', { name: 'Family' }).click();
      await setTime(page, 'end', '11:30');
      await setDate(page, 'start', '2027-05-12');
      await setTime(page, 'start', '14:15');
      await page.getByTestId('event-location-input').fill('Park');
      await page.getByTestId('event-notes-input').fill('First line\nSecond line');
      await saveEvent(page);

      await expect(getEventRow(page, '2027-05-12', title)).toBeVisible();
      expect(await getStoredEvents(page)).toMatchObject([
        {
          title,
          calendarId: 'family',
          startDate: '2027-05-12T12:15:00.000Z',
          endDate: '2027-05-12T13:45:00.000Z',
          location: 'Park',
          notes: 'First line\nSecond line',
        },
      ]);
      await openNewEvent(page, '');
      await expect(page.getByTestId('event-calendar-button')).toContainText('Family');
    });

    test('stays on the displayed week if the event overlaps it', async ({ page }) => {
      await openApp(page, { platform });
      await openNewEvent(page, 'Trip');
      await setDate(page, 'start', '2027-03-26');
      await setDate(page, 'end', '2027-03-30');
      await saveEvent(page);
      await expect(getEventRow(page, '2027-03-30', 'Trip')).toBeVisible();
      await expect(page.getByTestId('week-number')).toHaveText('W 13');
    });

    test('an all-day event that is created at 00:30 is on the local date', async ({ page }) => {
      await openApp(page, { platform }, '2027-05-12T00:30:00+02:00');
      await openNewEvent(page, 'Day off');
      await page.getByTestId('event-all-day-switch').click();
      await expect(page.getByTestId('event-start-time-button')).toBeHidden();
      await saveEvent(page);
      expect(await getStoredEvents(page)).toMatchObject([
        { allDay: true, startDate: '2027-05-12', endDate: '2027-05-12' },
      ]);

      await getEventRow(page, '2027-05-12', 'Day off').click();
      await expect(page.getByTestId('event-start-date-button')).toHaveText('Wed 12 May');
      await expect(page.getByTestId('event-end-date-button')).toHaveText('Wed 12 May');
    });

    test('refuses an empty title and an end before the start', async ({ page }) => {
      await openApp(page, { platform });
      await openNewEvent(page, '  ');
      await page.getByTestId('save-button').click();
      await expect(page.getByRole('alert')).toHaveText('Enter a title.');
      await page.getByTestId('event-title-input').fill('Lunch');
      await setTime(page, 'end', '09:00');
      await page.getByTestId('save-button').click();
      await expect(page.getByRole('alert')).toHaveText('The end cannot be before the start.');
      expect(await getStoredEvents(page)).toEqual([]);

      await setTime(page, 'start', '08:00');
      await saveEvent(page);
      expect(await getStoredEvents(page)).toMatchObject([
        { title: 'Lunch', endDate: '2027-03-31T07:00:00.000Z' },
      ]);
    });

    test('a failed write keeps the input, and the next save creates one event', async ({
      page,
    }) => {
      await openApp(page, { platform });
      await openNewEvent(page, 'Lunch');
      await failNextWrite(page);
      await page.getByTestId('save-button').click();
      await expect(page.getByTestId('write-error')).toContainText('could not be saved');
      await expect(page.getByTestId('event-title-input')).toHaveValue('Lunch');
      await saveEvent(page);
      expect(await getStoredEvents(page)).toMatchObject([{ title: 'Lunch' }]);
    });

    test('a second tap on Save creates nothing', async ({ page }) => {
      await openApp(page, { platform, latencyMs: 50 });
      await openNewEvent(page, 'Lunch');
      await page.getByTestId('save-button').evaluate((button: HTMLElement) => {
        button.click();
        button.click();
      });
      await expect(getEventRow(page, '2027-03-31', 'Lunch')).toBeVisible();
      expect(await getStoredEvents(page)).toHaveLength(1);
    });

    test('names a calendar that became read-only as the cause of a failure', async ({ page }) => {
      await openApp(page, { platform });
      await openNewEvent(page, 'Lunch');
      await selectOption(page, 'Calendar:', 'Family');
      await page.evaluate(
        (calendars) => devControls.setCalendars(calendars),
        CALENDARS.map((calendar) => ({ ...calendar, allowsModifications: calendar.id === 'work' })),
      );
      await page.getByTestId('save-button').click();
      await expect(page.getByTestId('write-error')).toContainText('read-only or was removed');
      await selectOption(page, 'Calendar:', 'Work');
      await saveEvent(page);
      expect(await getStoredEvents(page)).toMatchObject([{ title: 'Lunch', calendarId: 'work' }]);
    });

    test('offers to create a local calendar if none is writable', async ({ page }) => {
      await openApp(page, { platform, calendars: CALENDARS.filter(({ id }) => id === 'club') });
      await page.getByTestId('add-event-button').click();
      await failNextWrite(page);
      await page.getByTestId('create-calendar-button').click();
      await expect(page.getByTestId('write-error')).toContainText('could not be created');
      await page.getByTestId('create-calendar-button').click();
      await page.getByTestId('event-title-input').fill('Lunch');
      await expect(page.getByTestId('event-calendar-button')).toContainText('Weekleaf');
      await saveEvent(page);
      await expect(getEventRow(page, '2027-03-31', 'Lunch')).toBeVisible();
    });

    test('the draft survives a revoked permission', async ({ page }) => {
      await openApp(page, { platform });
      await openNewEvent(page, 'Lunch');
      await changePermission(page, 'calendar', 'denied');
      const editor = page.getByTestId('event-editor');
      await expect(editor).toContainText('Calendar access needed');
      await editor.getByRole('button', { name: 'Open system settings' }).click();
      await saveEvent(page);
      expect(await getStoredEvents(page)).toMatchObject([{ title: 'Lunch' }]);
    });

    test('Back asks first only if there are unsaved changes', async ({ page }) => {
      await openApp(page, { platform });
      await openNewEvent(page, '');
      await page.getByTestId('back-button').click();
      await expect(page.getByTestId('event-editor')).toBeHidden();

      await openNewEvent(page, 'Lunch');
      await page.keyboard.press('Escape');
      await page.getByRole('button', { name: 'Keep editing' }).click();
      await expect(page.getByTestId('event-title-input')).toHaveValue('Lunch');
      await page.getByTestId('back-button').click();
      await page.getByRole('button', { name: 'Discard' }).click();
      await expect(page.getByTestId('event-editor')).toBeHidden();
      expect(await getStoredEvents(page)).toEqual([]);
    });
  });
}

test('the focused input and Save stay visible when the keyboard shrinks the window', async ({
  page,
}) => {
  await openApp(page);
  await openNewEvent(page, 'Lunch');
  await page.getByTestId('event-notes-input').click();
  await page.setViewportSize({ width: 390, height: 480 });
  await expect(page.getByTestId('event-notes-input')).toBeInViewport({ ratio: 0.95 });
  await expect(page.getByTestId('save-button')).toBeInViewport({ ratio: 1 });
});

test('a date and a time can be picked without typing', async ({ page }) => {
  await openApp(page, { settings: { timeFormat: 'h12' } });
  await openNewEvent(page, 'Lunch');
  await page.getByTestId('event-start-time-button').click();
  await page.getByRole('radio', { name: '2 PM', exact: true }).click();
  await page.getByRole('radio', { name: ':30' }).click();
  await page.getByTestId('time-picker-confirm-button').click();
  await page.getByTestId('event-start-date-button').click();
  await page.getByTestId('react-native-paper-dates-day-2027-2-17').click();
  await page.getByTestId('date-picker-confirm-button').click();
  await expect(page.getByTestId('event-end-date-button')).toHaveText('Wed 17 Mar');
  await expect(page.getByTestId('event-end-time-button')).toHaveText('3:30 PM');
});
