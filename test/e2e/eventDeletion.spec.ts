import { expect, leaveAndReturn, openApp, PLATFORMS, test, VIEWPORTS } from './support/app';
import {
  DENTIST,
  expireUndoOffer,
  failNextWrite,
  getEventRow,
  getStoredEvents,
  openEvent,
  quickDeleteEvent,
  saveEvent,
} from './support/events';

const RESTORED_DENTIST = { ...DENTIST, id: expect.any(String) };
const MEETING = {
  id: 'meeting',
  calendarId: 'work',
  title: 'Meeting',
  startDate: '2027-04-01T08:00:00.000Z',
  endDate: '2027-04-01T09:00:00.000Z',
  attendeeCount: 3,
};

for (const platform of PLATFORMS) {
  test.describe(`deleting an event on ${platform}`, () => {
    test.beforeEach(({ page }) => openApp(page, { platform, events: [DENTIST, MEETING] }));

    for (const [size, viewport] of Object.entries(VIEWPORTS)) {
      test(`Undo returns the event with its reminders on a ${size}`, async ({ page }) => {
        await page.setViewportSize(viewport);
        await quickDeleteEvent(page, '2027-03-31', 'Dentist');
        await expect(page.getByTestId('snackbar')).toContainText('“Dentist” deleted');
        await expect(getEventRow(page, '2027-03-31', 'Dentist')).toBeHidden();
        expect(await getStoredEvents(page)).toMatchObject([MEETING]);

        await page.getByTestId('undo-button').click();
        await expect(getEventRow(page, '2027-03-31', 'Dentist')).toBeVisible();
        expect(await getStoredEvents(page)).toMatchObject([RESTORED_DENTIST, MEETING]);
        expect(await page.evaluate(() => devControls.getHapticFeedbackLog())).toEqual([
          'longPress',
        ]);
      });
    }

    test('Cancel and a failed write leave the event in place', async ({ page }) => {
      await quickDeleteEvent(page, '2027-03-31', 'Dentist', 'dismiss-button');
      await failNextWrite(page);
      await quickDeleteEvent(page, '2027-03-31', 'Dentist');
      await expect(page.getByTestId('snackbar')).toContainText('“Dentist” could not be deleted.');
      await expect(getEventRow(page, '2027-03-31', 'Dentist')).toBeVisible();
      expect(await getStoredEvents(page)).toMatchObject([DENTIST, MEETING]);
    });

    test('the editor keeps its input after a failed deletion, and Undo restores the stored event', async ({
      page,
    }) => {
      await openEvent(page, '2027-03-31', 'Dentist');
      await page.getByTestId('event-title-input').fill('Orthodontist');
      await saveEvent(page);
      await openEvent(page, '2027-03-31', 'Orthodontist');
      await page.getByTestId('event-location-input').fill('Unsaved');
      await failNextWrite(page);
      await page.getByTestId('delete-button').click();
      await page.getByTestId('confirm-button').click();
      await expect(page.getByTestId('write-error')).toContainText('could not be deleted');
      await expect(page.getByTestId('event-location-input')).toHaveValue('Unsaved');

      await page.getByTestId('delete-button').click();
      await page.getByTestId('confirm-button').click();
      await page.getByTestId('undo-button').click();
      await expect(getEventRow(page, '2027-03-31', 'Orthodontist')).toBeVisible();
      expect(await getStoredEvents(page)).toMatchObject([
        { ...RESTORED_DENTIST, title: 'Orthodontist' },
        MEETING,
      ]);
    });

    test('a failed Undo can be retried', async ({ page }) => {
      await quickDeleteEvent(page, '2027-03-31', 'Dentist');
      await expect(page.getByTestId('undo-button')).toBeVisible();
      await failNextWrite(page);
      await page.getByTestId('undo-button').click();
      await expect(page.getByTestId('dialog')).toContainText('could not be restored');
      await page.getByRole('button', { name: 'Retry' }).click();
      await expect.poll(() => getStoredEvents(page)).toMatchObject([RESTORED_DENTIST, MEETING]);
    });

    test('dismissing a failed Undo opens the event as an unsaved draft', async ({ page }) => {
      await quickDeleteEvent(page, '2027-03-31', 'Dentist');
      await expect(page.getByTestId('undo-button')).toBeVisible();
      await failNextWrite(page);
      await page.getByTestId('undo-button').click();
      await page.getByTestId('dismiss-button').click();
      await page.getByTestId('back-button').click();
      await expect(page.getByTestId('dialog')).toContainText('Leave this event deleted?');
      await page.getByTestId('dismiss-button').click();
      await saveEvent(page);
      expect(await getStoredEvents(page)).toMatchObject([RESTORED_DENTIST, MEETING]);
    });

    test('an event with attendees is only hidden until the offer expires', async ({ page }) => {
      await quickDeleteEvent(page, '2027-04-01', 'Meeting');
      await expect(getEventRow(page, '2027-04-01', 'Meeting')).toBeHidden();
      await page.getByTestId('undo-button').click();
      await expireUndoOffer(page);
      expect(await getStoredEvents(page)).toMatchObject([DENTIST, MEETING]);

      await quickDeleteEvent(page, '2027-04-01', 'Meeting');
      await expireUndoOffer(page);
      await expect.poll(() => getStoredEvents(page)).toMatchObject([DENTIST]);
      await expect(getEventRow(page, '2027-04-01', 'Meeting')).toBeHidden();
    });

    test('leaving the app completes a deferred deletion', async ({ page }) => {
      await quickDeleteEvent(page, '2027-04-01', 'Meeting');
      await expect(page.getByTestId('undo-button')).toBeVisible();
      await leaveAndReturn(page);
      await expect.poll(() => getStoredEvents(page), { timeout: 3_000 }).toMatchObject([DENTIST]);
    });

    test('a failed deferred deletion shows the event again and says so', async ({ page }) => {
      await failNextWrite(page);
      await quickDeleteEvent(page, '2027-04-01', 'Meeting');
      await expireUndoOffer(page);
      await expect(page.getByTestId('snackbar')).toContainText('“Meeting” could not be deleted.');
      await expect(getEventRow(page, '2027-04-01', 'Meeting')).toBeVisible();
    });

    for (const [first, second] of [
      [DENTIST, MEETING],
      [MEETING, DENTIST],
    ] as const) {
      test(`after deleting ${first.title} and then ${second.title}, Undo restores only the second`, async ({
        page,
      }) => {
        for (const { startDate, title } of [first, second]) {
          await quickDeleteEvent(page, startDate.slice(0, 10), title);
        }
        await page.getByTestId('undo-button').click();
        await expireUndoOffer(page);
        await expect.poll(() => getStoredEvents(page)).toMatchObject([{ title: second.title }]);
      });
    }
  });
}
