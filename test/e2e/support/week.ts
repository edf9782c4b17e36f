import { expect, pickDate } from './app';

/** An event in Berlin's summer time. `start` and `end` are `YYYY-MM-DDTHH:mm`. */
export function createDevEvent(title, start, end, fields = {}) {
  return {
    id: `${title}@${start}`,
    calendarId: 'work',
    title,
    startDate: `${start}:00+02:00`,
    endDate: `${end}:00+02:00`,
    ...fields,
  };
}

/** `eventCount` events on `date`, one minute apart from 08:00. */
export function createEventsOnDate(date, eventCount) {
  return Array.from({ length: eventCount }, (_, index) => {
    const start = new Date(Date.parse(`${date}T08:00Z`) + index * 60_000)
      .toISOString()
      .slice(0, 16);
    return createDevEvent(`Meeting ${index + 1}`, start, `${date}T20:00`, { location: 'Room 4' });
  });
}

export async function goToDate(page, date) {
  await page.getByTestId('go-to-date-button').click();
  await pickDate(page, date);
}

/** Presses on the pages and drags by shares of their size, without releasing. */
export async function dragPages(page, { x = 0, y = 0 }) {
  const box = await page.getByTestId('week-pages').boundingBox();
  const getPoint = (sign) => [
    box.x + box.width * (0.5 + (sign * x) / 2),
    box.y + box.height * (0.5 + (sign * y) / 2),
  ];
  await page.mouse.move(...getPoint(-1));
  await page.mouse.down();
  await page.mouse.move(...getPoint(1), { steps: 12 });
}

export async function swipePages(page, shares) {
  await dragPages(page, shares);
  await page.mouse.up();
}

/** The rotation in degrees of each visible page that does not lie flat; negative for a second page. */
export function getTurningAngles(page) {
  return page.getByTestId('page').evaluateAll((pages) =>
    pages
      .filter(({ style }) => style.transform.includes('translateX(0px)'))
      .map(({ style }) => {
        const [, axis, angle = 0] = /rotate(.)\((.+)deg/.exec(style.transform) ?? [];
        return axis === 'X' ? -angle : +angle;
      })
      .filter(Boolean),
  );
}

/** Runs `action` with a paused clock, and returns the result of `readState` 100 ms into the flip. */
export async function sampleFlip(page, action, readState = getTurningAngles) {
  await expect.poll(() => getTurningAngles(page)).toEqual([]);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);
  await action();
  await page.clock.runFor(100);
  const state = await readState(page);
  await page.clock.resume();
  return state;
}
