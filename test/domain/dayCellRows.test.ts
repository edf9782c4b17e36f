import fc from 'fast-check';

import { getWeekLayout } from '@/app/week/weekLayout';
import { layOutDayCell } from '@/domain/dayCellRows';
import { buildWeek, createAllDayEvent } from '@/test/support/weekFixtures';

const DATE = '2027-03-29';

function createDay(titles, birthdayCount = 0) {
  const events = titles.map((title) => createAllDayEvent(title, DATE));
  const birthdays = Array.from({ length: birthdayCount }, (_, index) => ({
    key: `${index}`,
    date: DATE,
    name: 'Lena',
  }));
  return buildWeek(DATE, { events, birthdays })[0];
}

test('rows fit the cell, account for every entry and include an event', () => {
  const capacities = fc.record({
    rowCount: fc.integer({ min: 2, max: 8 }),
    columnCount: fc.constantFrom(1, 2),
  });
  fc.assert(
    fc.property(fc.nat(20), fc.nat(10), capacities, (eventCount, birthdayCount, capacity) => {
      const titles = Array.from({ length: eventCount }, (_, index) => `Event ${index}`);
      const columns = layOutDayCell(createDay(titles, birthdayCount), capacity);
      const rows = columns.flat();
      expect(columns.length).toBeLessThanOrEqual(capacity.columnCount);
      for (const column of columns) {
        expect(column.length + column.filter((row) => row.canWrap).length).toBeLessThanOrEqual(
          capacity.rowCount,
        );
      }
      expect(rows.reduce((sum, row) => sum + (row.hiddenCount ?? 1), 0)).toBe(
        eventCount + birthdayCount,
      );
      expect(rows.some((row) => row.kind === 'event')).toBe(eventCount > 0);
    }),
  );
});

test('a free row goes to the longest title', () => {
  const [rows] = layOutDayCell(createDay(['A', 'B with a long title', 'C']), {
    rowCount: 4,
    columnCount: 1,
  });
  expect(rows.filter((row) => row.canWrap).map((row) => row.title)).toEqual([
    'B with a long title',
  ]);
});

test('a pinned event is visible in a full cell', () => {
  const [rows] = layOutDayCell(
    createDay(['A', 'B', 'C', 'D', 'E']),
    { rowCount: 3, columnCount: 1 },
    'D',
  );
  expect(rows.map((row) => row.hiddenCount ?? row.title)).toEqual(['A', 'D', 3]);
});

test('a cell holds at least two rows of 24 points at every size and font scale', () => {
  const bookSizes = fc.record({
    width: fc.integer({ min: 304, max: 1400 }),
    height: fc.integer({ min: 320, max: 1400 }),
  });
  fc.assert(
    fc.property(
      bookSizes,
      fc.boolean(),
      fc.integer({ min: 80, max: 360 }),
      (bookSize, isLandscape, scalePercent) => {
        const { rowCount, rowHeight, headerHeight, cellSize } = getWeekLayout(
          bookSize,
          isLandscape,
          scalePercent / 100,
        );
        expect(rowCount).toBeGreaterThanOrEqual(2);
        expect(rowHeight).toBeGreaterThanOrEqual(24);
        expect(headerHeight + rowCount * rowHeight).toBeLessThanOrEqual(cellSize.height);
      },
    ),
  );
});
