import type { Page } from '@playwright/test';

import type { DevCalendar, DevScenario } from '@/dev/DevScenario';

import {
  CALENDARS,
  expect,
  leaveAndReturn,
  openApp,
  PLATFORMS,
  relaunchApp,
  test,
  VIEWPORTS,
} from './support/app';
import { getEventRows } from './support/events';

const SCHOOL_CALENDAR = { ...CALENDARS[0]!, id: 'school', title: 'School' };
const EVENTS = CALENDARS.map(({ id, title }, index) => ({
  id: `${id}-event`,
  calendarId: id,
  title,
  startDate: `2027-03-31T1${index}:00:00Z`,
  endDate: `2027-03-31T1${index}:30:00Z`,
}));

function getCheckbox(page: Page, title: string) {
  return page.getByRole('checkbox', { name: new RegExp(`^${title},`) });
}

function getCheckedRows(page: Page) {
  return page.getByRole('checkbox', { checked: true });
}

function setDeviceCalendars(page: Page, calendars: DevCalendar[]) {
  return page.evaluate((newCalendars) => devControls.setCalendars(newCalendars), calendars);
}

async function uncheckAllButWork(page: Page) {
  await page.getByTestId('calendars-button').click();
  await getCheckbox(page, 'Family').click();
  await getCheckbox(page, 'Club').click();
}

async function openWithOnlyWork(page: Page, scenario: Partial<DevScenario> = {}) {
  await openApp(page, { events: EVENTS, ...scenario });
  await uncheckAllButWork(page);
  await page.getByTestId('save-button').click();
  await expect(getEventRows(page)).toHaveText([/Work/]);
}

for (const [sizeName, viewport] of Object.entries(VIEWPORTS)) {
  test.describe(sizeName, () => {
    test.use({ viewport });

    test('a fresh install shows the bookmarked current week of all calendars', async ({ page }) => {
      await openApp(page, { events: EVENTS });
      await expect(page.getByTestId('week-number')).toHaveText('W 13');
      await expect(page.getByTestId('bookmark-ribbon')).toBeVisible();
      await expect(getEventRows(page)).toHaveText([/Work/, /Family/, /Club/]);
      await page.getByTestId('calendars-button').click();
      await expect(getCheckedRows(page)).toHaveCount(3);
      await expect(getCheckbox(page, 'Club')).toContainText('Subscriptions · read-only');
    });

    test('the selection is remembered after a relaunch', async ({ page }) => {
      await openWithOnlyWork(page);
      await relaunchApp(page);
      await expect(getEventRows(page)).toHaveText([/Work/]);
      await page.getByTestId('calendars-button').click();
      await expect(getCheckedRows(page)).toHaveText([/^Work/]);
    });
  });
}

test('the last checked calendar stays checked, and Back discards changes', async ({ page }) => {
  await openApp(page, { events: EVENTS });
  await uncheckAllButWork(page);
  await getCheckbox(page, 'Work').click();
  await expect(page.getByRole('alert')).toHaveText('At least one calendar must stay checked.');
  await expect(getCheckedRows(page)).toHaveText([/^Work/]);
  await page.getByTestId('back-button').click();
  await expect(getEventRows(page)).toHaveCount(3);
});

test('deleting the only checked calendar while the picker is open leaves a selection', async ({
  page,
}) => {
  await openApp(page, { events: EVENTS });
  await uncheckAllButWork(page);
  await setDeviceCalendars(page, CALENDARS.slice(1));
  await expect(page.getByRole('checkbox')).toHaveCount(2);
  await expect(getCheckedRows(page)).toHaveCount(2);
  await getCheckbox(page, 'Club').click();
  await page.getByTestId('save-button').click();
  await expect(getEventRows(page)).toHaveText([/Family/]);
});

for (const platform of PLATFORMS) {
  test.describe(platform, () => {
    test('a new calendar starts checked and the others keep their state', async ({ page }) => {
      await openWithOnlyWork(page, { platform });
      await setDeviceCalendars(page, [...CALENDARS, SCHOOL_CALENDAR]);
      await page.getByTestId('calendars-button').click();
      await expect(getCheckbox(page, 'School')).toBeChecked();
      await expect(getCheckbox(page, 'Work')).toBeChecked();
      await expect(getCheckedRows(page)).toHaveCount(2);
    });

    test('all calendars are selected once the selected one is deleted', async ({ page }) => {
      await openWithOnlyWork(page, { platform });
      await setDeviceCalendars(page, CALENDARS.slice(1));
      await expect(getEventRows(page)).toHaveText([/Family/, /Club/]);
    });

    test('an empty read keeps the selection', async ({ page }) => {
      await openWithOnlyWork(page, { platform });
      await page.getByTestId('calendars-button').click();
      await setDeviceCalendars(page, []);
      await expect(page.getByTestId('calendars-screen')).toContainText('no calendar yet');
      await setDeviceCalendars(page, CALENDARS);
      await expect(getCheckedRows(page)).toHaveText([/^Work/]);
    });

    test('a failed read keeps the selection', async ({ page }) => {
      await openWithOnlyWork(page, { platform });
      await leaveAndReturn(page, () => page.evaluate(() => devControls.setCalendarFailureRate(1)));
      await expect(page.getByTestId('week-read-error')).toBeVisible();
      await relaunchApp(page);
      await expect(getEventRows(page)).toHaveText([/Work/]);
    });
  });
}
