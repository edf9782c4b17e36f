import type { Page } from '@playwright/test';

import { leaveAndReturn } from './app';

/** Changes a permission in the system settings and returns to the app. */
export function changePermission(
  page: Page,
  ...change: Parameters<typeof devControls.setPermission>
) {
  return leaveAndReturn(page, () =>
    page.evaluate((parameters) => devControls.setPermission(...parameters), change),
  );
}

/** Returns a function that changes the zone, which Playwright's own `timezoneId` cannot do. */
export async function emulateTimeZone(page: Page, initialZone: string) {
  const client = await page.context().newCDPSession(page);
  const setTimeZone = (timezoneId: string) =>
    client.send('Emulation.setTimezoneOverride', { timezoneId });
  await setTimeZone(initialZone);
  return setTimeZone;
}
