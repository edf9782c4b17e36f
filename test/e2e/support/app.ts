import { test as base, expect, type Locator, type Page } from '@playwright/test';

import type { DevScenario } from '@/dev/DevScenario';

export { expect };

/** Wednesday of week 13. */
export const NOW = '2027-03-31T09:41:00+02:00';
export const PLATFORMS = ['ios', 'android'] as const;
export const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  tablet: { width: 1180, height: 820 },
};

export const CALENDARS = [
  {
    id: 'work',
    title: 'Work',
    color: '#2F6FED',
    accountName: 'alex@work.example',
    allowsModifications: true,
  },
  {
    id: 'family',
    title: 'Family',
    color: '#E2710B',
    accountName: 'alex@home.example',
    allowsModifications: true,
  },
  {
    id: 'club',
    title: 'Club',
    color: '#9A4FD6',
    accountName: 'Subscriptions',
    allowsModifications: false,
  },
];

/** Fails a test in which the page logs a warning or an error, or throws. */
export const test = base.extend<{ consoleProblems: string[] }>({
  consoleProblems: [
    async ({ page }, runTest) => {
      const problems: string[] = [];
      page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
      page.on('console', (message) => {
        if (['warning', 'error'].includes(message.type())) problems.push(message.text());
      });
      await runTest(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});

/** Starts the app with a clock that runs from `now`. A string `scenario` names a built-in one. */
export async function openApp(page: Page, scenario: Partial<DevScenario> | string = {}, now = NOW) {
  await page.clock.install({ time: new Date(now) });
  if (typeof scenario === 'string') {
    await page.goto(`/?scenario=${scenario}`);
  } else {
    await page.addInitScript(
      `globalThis.devScenario = ${JSON.stringify({ calendars: CALENDARS, ...scenario })}`,
    );
    await page.goto('/');
  }
  await waitForApp(page);
}

export async function relaunchApp(page: Page) {
  // The read is queued behind the pending IndexedDB writes.
  await page.evaluate(() => devControls.getStoredRecords().then(() => undefined));
  await page.reload();
  await waitForApp(page);
}

async function waitForApp(page: Page) {
  await page.locator('[role=main]').waitFor();
}

/** Sends the app to the background, runs `action` and returns to the foreground. */
export async function leaveAndReturn(page: Page, action?: () => Promise<unknown>) {
  await page.evaluate(() => devControls.setForeground(false));
  await action?.();
  await page.evaluate(() => devControls.setForeground(true));
}

/** The cell of `date`, if its week is the displayed one. */
export function getDayCell(page: Page, date: string) {
  return page.locator(`[data-testid="day-cell-${date}"]:not([aria-hidden="true"] *)`);
}

export async function pressAndHold(locator: Locator) {
  await locator.click({ delay: 900 });
}

/** Enters `date` (YYYY-MM-DD) in the open date picker and confirms it. */
export async function pickDate(page: Page, date: string) {
  await page.getByTestId('date-picker-input').fill(date);
  await page.getByTestId('date-picker-confirm-button').click();
}

/** Enters `time` (HH:mm) in the open time picker and confirms it. */
export async function pickTime(page: Page, time: string) {
  await page.getByTestId('time-picker-input').fill(time);
  await page.getByTestId('time-picker-confirm-button').click();
}
