import { expect, openApp, PLATFORMS, relaunchApp, test } from './support/app';

const DENTIST = {
  id: 'dentist',
  calendarId: 'work',
  title: 'Dentist',
  startDate: '2027-03-31T08:00:00.000Z',
  endDate: '2027-03-31T09:00:00.000Z',
};

for (const platform of PLATFORMS) {
  test(`the preview's ${platform} events survive a reload`, async ({ page }) => {
    await openApp(page, { platform, events: [DENTIST, { ...DENTIST, id: 'obsolete' }] });
    await page.evaluate(
      async (event) => {
        await devControls.updateExternalEvent('dentist', { title: 'Orthodontist' });
        await devControls.deleteExternalEvent('obsolete');
        await devControls.addExternalEvent(event);
      },
      { ...DENTIST, id: 'trip', allDay: true, startDate: '2027-04-03', endDate: '2027-04-04' },
    );
    await relaunchApp(page);
    expect(
      await page.evaluate(() => devControls.getEvents('2027-03-29', '2027-04-04')),
    ).toMatchObject([
      { ...DENTIST, title: 'Orthodontist' },
      { id: 'trip', allDay: true, startDate: '2027-04-03', endDate: '2027-04-04' },
    ]);
  });
}

for (const [scenario, expectedCount] of [
  ['sample', 19],
  ['busy', 399],
] as const) {
  test(`the ${scenario} scenario fills the current week`, async ({ page }) => {
    await openApp(page, scenario);
    const events = await page.evaluate(() => devControls.getEvents('2027-03-29', '2027-04-04'));
    expect(events).toHaveLength(expectedCount);
  });
}
