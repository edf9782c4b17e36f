import { expect, getDayCell, openApp, test, VIEWPORTS } from './support/app';
import { TOUR_SCENARIO } from './support/tourScenario';

const EDITORS = [
  { name: 'event', testIds: ['add-event-button'], inputTestId: 'event-notes-input' },
  { name: 'note', testIds: ['tab-notes', 'add-note-button'], inputTestId: 'note-body-input' },
];

for (const { name, testIds, inputTestId } of EDITORS) {
  test(`the ${name} editor keeps its last field and Save above the keyboard`, async ({ page }) => {
    await openApp(page, { fontScale: 2 });
    for (const testId of [...testIds, inputTestId]) await page.getByTestId(testId).click();
    // A shorter window stands in for the keyboard.
    await page.setViewportSize({ ...VIEWPORTS.phone, height: 480 });
    await expect(page.getByTestId(inputTestId)).toBeInViewport({ ratio: 0.95 });
    await expect(page.getByTestId('save-button')).toBeInViewport({ ratio: 1 });
  });
}

test('a long word stays within its row of the week', async ({ page }) => {
  await openApp(page, TOUR_SCENARIO);
  const row = getDayCell(page, '2027-03-30').getByTestId('event-row');
  expect(await row.evaluate(({ scrollWidth, clientWidth }) => scrollWidth - clientWidth)).toBe(0);
});

test('the start time is left of the end time beside an Arabic location', async ({ page }) => {
  await openApp(page, TOUR_SCENARIO);
  await getDayCell(page, '2027-04-01').getByTestId('day-label').click();
  const [startX, endX] = await page.getByText('12:00 – 18:00').evaluate((element) =>
    ['12:00', '18:00'].map((time) => {
      const range = new Range();
      const index = element.textContent.indexOf(time);
      range.setStart(element.firstChild!, index);
      range.setEnd(element.firstChild!, index + time.length);
      return range.getBoundingClientRect().x;
    }),
  );
  expect(startX).toBeLessThan(endX!);
});
