import type { Page } from '@playwright/test';

import type { DevScenario } from '@/dev/DevScenario';

import { expect, getDayCell, openApp, PLATFORMS, relaunchApp, test } from './support/app';
import { getEventRows } from './support/events';
import { changePermission } from './support/system';

const FIRST_LAUNCH: Partial<DevScenario> = {
  permissions: { calendar: 'undetermined', contacts: 'undetermined' },
  events: [
    {
      id: 'review',
      calendarId: 'work',
      title: 'Review',
      startDate: '2027-03-31T08:00:00Z',
      endDate: '2027-03-31T09:00:00Z',
    },
  ],
  contacts: [{ id: 'mira', name: 'Mira', birthday: { day: 1, month: 4 } }],
};

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

for (const platform of PLATFORMS) {
  test.describe(platform, () => {
    test('allowing both permissions opens the week with events and birthdays', async ({ page }) => {
      await openApp(page, { ...FIRST_LAUNCH, platform });
      await getButton(page, 'Allow Calendars').click();
      await expect(page.getByText('Allowed')).toBeVisible();
      await getButton(page, 'Allow Contacts').click();
      await expect(getEventRows(page)).toHaveText([/Review/]);
      await expect(getDayCell(page, '2027-04-01')).toContainText('Mira');
      await relaunchApp(page);
      await expect(getEventRows(page)).toHaveText([/Review/]);
    });

    test('a denial shows a banner whose link opens the system settings', async ({ page }) => {
      await openApp(page, { ...FIRST_LAUNCH, platform, permissionPromptResult: 'denied' });
      await getButton(page, 'Allow Calendars').click();
      await getButton(page, 'Allow Contacts').click();
      await expect(page.getByRole('alert')).toHaveText([
        /Calendar access is off/,
        /Contacts access is off/,
      ]);
      // The preview's system settings grant both permissions and return to the app.
      await getButton(page, 'Open system settings').first().click();
      await expect(getEventRows(page)).toHaveText([/Review/]);
    });

    test('a change in the system settings takes effect on return', async ({ page }) => {
      await openApp(page, { ...FIRST_LAUNCH, platform, permissions: {} });
      await expect(getDayCell(page, '2027-04-01')).toContainText('Mira');
      await changePermission(page, 'calendar', 'denied');
      await expect(page.getByText('Calendar access needed')).toBeVisible();
      await expect(page.getByTestId('event-row')).toHaveCount(0);

      await changePermission(page, 'calendar', 'granted');
      await expect(getEventRows(page)).toHaveText([/Review/]);
      await expect(page.getByTestId('week-read-error')).toHaveCount(0);

      await changePermission(page, 'contacts', 'denied');
      await expect(getDayCell(page, '2027-04-01')).not.toContainText('Mira');
      await changePermission(page, 'contacts', 'granted');
      await expect(getDayCell(page, '2027-04-01')).toContainText('Mira');
    });
  });
}

for (const [status, actionLabel] of [
  ['undetermined', 'Allow Calendars'],
  ['denied', 'Open system settings'],
] as const) {
  test(`with ${status} access, Week shows a placeholder with ${actionLabel}`, async ({ page }) => {
    await openApp(page, { ...FIRST_LAUNCH, permissions: { calendar: status, contacts: status } });
    await getButton(page, 'Continue').click();
    await expect(page.getByText('Calendar access needed')).toBeVisible();
    await relaunchApp(page);
    await expect(page.getByText('Calendar access needed')).toBeVisible();
    await expect(page.getByTestId('permission-gate')).toHaveCount(0);
    await getButton(page, actionLabel).click();
    await expect(getEventRows(page)).toHaveText([/Review/]);
  });
}
