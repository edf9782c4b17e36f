import { expect, leaveAndReturn, openApp, PLATFORMS, relaunchApp, test } from './support/app';
import {
  DENTIST,
  getStoredEvents,
  openEvent,
  openNewEvent,
  quickDeleteEvent,
  saveEvent,
  selectOption,
} from './support/events';
import { emulateTimeZone } from './support/system';

for (const platform of PLATFORMS) {
  test.describe(`a change in another app on ${platform}`, () => {
    test.beforeEach(async ({ page }) => {
      await openApp(page, { platform, events: [DENTIST] });
      await openEvent(page, '2027-03-31', 'Dentist');
      await page.getByTestId('event-title-input').fill('Orthodontist');
      await expect(page.getByTestId('external-change-notice')).toBeHidden();
    });

    const externalChanges = {
      text: { title: 'Doctor', location: 'Station Road 1' },
      reminders: { alarmOffsets: [-5] },
      time: { startDate: '2027-04-14T13:00:00.000Z', endDate: '2027-04-14T14:00:00.000Z' },
    };
    for (const [name, changes] of Object.entries(externalChanges)) {
      test(`of the ${name} is announced and merged with the draft`, async ({ page }) => {
        await page.evaluate(
          (fields) => devControls.updateExternalEvent('dentist', fields),
          changes,
        );
        await expect(page.getByTestId('external-change-notice')).toContainText('was changed');
        await saveEvent(page);
        expect(await getStoredEvents(page)).toMatchObject([
          { ...DENTIST, ...changes, title: 'Orthodontist' },
        ]);
      });
    }

    test('that deletes the event leaves a draft that can be saved as new', async ({ page }) => {
      await page.evaluate(() => devControls.deleteExternalEvent('dentist'));
      await expect(page.getByTestId('external-change-notice')).toContainText('was deleted');
      await expect(page.getByTestId('save-button')).toHaveText('Save as new event');
      await saveEvent(page);
      expect(await getStoredEvents(page)).toMatchObject([
        { ...DENTIST, id: expect.any(String), title: 'Orthodontist' },
      ]);
    });
  });

  test(`a save finds a deletion that the OS did not signal on ${platform}`, async ({ page }) => {
    await openApp(page, { platform, events: [DENTIST], hasCalendarObserver: false });
    await openEvent(page, '2027-03-31', 'Dentist');
    await page.getByTestId('event-title-input').fill('Orthodontist');
    await page.evaluate(() => devControls.deleteExternalEvent('dentist'));
    await page.getByTestId('save-button').click();
    await expect(page.getByTestId('write-error')).toContainText('deleted or moved');
    await expect(page.getByTestId('save-button')).toHaveText('Save as new event');
    await saveEvent(page);
    expect(await getStoredEvents(page)).toMatchObject([{ title: 'Orthodontist' }]);
  });

  test.describe(`a change of time zone on ${platform}`, () => {
    test.use({ timezoneId: '' });

    test('reloads the app and reopens a new draft once', async ({ page }) => {
      const setTimeZone = await emulateTimeZone(page, 'Europe/Berlin');
      await openApp(page, { platform });
      await openNewEvent(page, 'Call');
      await selectOption(page, 'Reminder:', '10 minutes');
      await Promise.all([
        page.waitForEvent('load'),
        leaveAndReturn(page, () => setTimeZone('Europe/Lisbon')),
      ]);

      await expect(page.getByText('Your time zone has changed.')).toBeVisible();
      await expect(page.getByTestId('event-start-time-button')).toHaveText('09:00');
      await saveEvent(page);
      expect(await getStoredEvents(page)).toMatchObject([
        { title: 'Call', startDate: '2027-03-31T08:00:00.000Z', alarmOffsets: [-10] },
      ]);
      await relaunchApp(page);
      expect(await page.evaluate(() => devControls.getStoredRecords())).not.toHaveProperty(
        'eventDraft',
      );
    });

    test('waits until the edits of an all-day event can be stored', async ({ page }) => {
      const setTimeZone = await emulateTimeZone(page, 'Europe/Berlin');
      const event = { ...DENTIST, allDay: true, startDate: '2027-03-31', endDate: '2027-03-31' };
      await openApp(page, { platform, events: [event] });
      await openEvent(page, '2027-03-31', 'Dentist');
      await page.evaluate(() => devControls.setStorageFaults({ writePrefix: 'eventDraft' }));
      await leaveAndReturn(page, () => setTimeZone('America/Los_Angeles'));
      await page.getByTestId('event-title-input').fill('Orthodontist');

      await page.evaluate(() => devControls.setStorageFaults({}));
      await Promise.all([page.waitForEvent('load'), leaveAndReturn(page)]);
      await saveEvent(page);
      expect(await getStoredEvents(page)).toMatchObject([{ ...event, title: 'Orthodontist' }]);
    });

    test('completes a deferred deletion before the reload', async ({ page }) => {
      const setTimeZone = await emulateTimeZone(page, 'Europe/Berlin');
      await openApp(page, { platform, events: [{ ...DENTIST, attendeeCount: 1 }], latencyMs: 50 });
      await quickDeleteEvent(page, '2027-03-31', 'Dentist');
      await expect(page.getByTestId('undo-button')).toBeVisible();
      await Promise.all([
        page.waitForEvent('load'),
        leaveAndReturn(page, () => setTimeZone('Europe/Lisbon')),
      ]);
      await expect(page.getByTestId('week-number')).toBeVisible();
      expect(await getStoredEvents(page)).toEqual([]);
    });
  });
}
