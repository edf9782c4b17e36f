import { addDays, createLocalDate } from '@/domain/localDate';

import { expect } from './app';
import { BAVARIA } from './datedEntries';
import { getStoredNotes } from './notes';
import type { WalkLog } from './walkBatch';
import { createDevEvent } from './week';

/** A goal is the `testID` of a screen or a kind of write. Its controls are those that lead to it. */
export const CONTROLS_BY_GOAL = {
  'week-screen': ['tab-week'],
  'birthdays-screen': ['tab-birthdays'],
  'holidays-screen': ['tab-holidays'],
  'school-holidays-screen': ['tab-school-holidays'],
  'moon-screen': ['tab-moon'],
  'notes-screen': ['tab-notes'],
  'calendars-screen': ['calendars-button'],
  'search-screen': ['search-button'],
  'settings-screen': ['settings-button'],
  'about-screen': ['settings-button', 'about-button'],
  'day-sheet': ['day-label'],
  'calendar-access-placeholder': ['tab-week'],
  'event created': ['add-event-button', 'save-button'],
  'event edited': ['home-button', 'event-row', 'event-location-input', 'save-button'],
  'event deleted': ['home-button', 'event-row', 'delete-button', 'confirm-button'],
  'note created': ['tab-notes', 'add-note-button', 'note-title-input'],
  'note edited': ['tab-notes', 'note-row', 'note-body-input'],
  'note deleted': ['tab-notes', 'note-row', 'delete-note-button'],
};

const EVENTS = Array.from({ length: 90 }, (_, index) => {
  const date = addDays(createLocalDate(2027, 3, 15), Math.floor(index / 2));
  const variants = [
    { alarmOffsets: [-15, -1440], location: 'Room 4', notes: 'Agenda' },
    { calendarId: 'family', allDay: true, startDate: date, endDate: date },
    { attendeeCount: 2 },
    { calendarId: 'family', rrule: 'FREQ=WEEKLY;COUNT=3', alarmOffsets: [-30] },
    { calendarId: 'club' },
  ];
  return createDevEvent(`[event${index}]`, `${date}T10:00`, `${date}T11:00`, {
    id: `event${index}`,
    ...variants[index % variants.length],
  });
});
const NOTES = Array.from({ length: 40 }, (_, index) => ({
  title: `[note${index}]`,
  body: `Text ${index}`,
  date: index % 2 === 0 ? addDays('2027-03-22', index) : undefined,
}));
const CONTACTS = [{ id: 'mika', name: 'Mika Berg', birthday: { day: 9, month: 4, year: 1990 } }];

export const WALK_SCENARIO = {
  events: EVENTS,
  notes: NOTES,
  contacts: CONTACTS,
  settings: BAVARIA,
  latencyMs: 20,
};

/** The occurrences of each event, and each note, by marker. */
export async function readRecords(page) {
  const events = await page.evaluate(() => devControls.getEvents('1900-01-01', '2029-12-31'));
  const recordsByMarker = new Map();
  for (const record of [...events, ...(await getStoredNotes(page))]) {
    // An exported holiday or moon phase has no marker.
    const marker = /\[\w+\]/.exec(record.title)?.[0];
    if (marker) recordsByMarker.set(marker, [...(recordsByMarker.get(marker) ?? []), record]);
  }
  return recordsByMarker;
}

export function findMissingGoals(log: WalkLog, initialRecords, records) {
  const writeKinds = [...new Set([...initialRecords.keys(), ...records.keys()])].map((marker) => {
    const [before, after] = [initialRecords.get(marker), records.get(marker)];
    const type = 'body' in (before ?? after)[0] ? 'note' : 'event';
    if (!before || !after) return `${type} ${before ? 'deleted' : 'created'}`;
    return JSON.stringify(before) === JSON.stringify(after) ? '' : `${type} edited`;
  });
  return Object.keys(CONTROLS_BY_GOAL).filter(
    (goal) => !writeKinds.includes(goal) && !log.visitedScreens.includes(goal),
  );
}

export function assertDataIntact(log: WalkLog, initialRecords, records) {
  for (const [marker, expected] of initialRecords) {
    if (log.deletedMarkers.includes(marker)) continue;
    const actual = records.get(marker) ?? [];
    if (!log.editedMarkers.includes(marker)) {
      expect(actual, `${marker} is unchanged`).toEqual(expected);
      continue;
    }
    expect(actual.length, `occurrences of ${marker}`).toBeGreaterThanOrEqual(expected.length);
    for (const record of actual) {
      expect(record.attendeeCount, `attendees of ${marker}`).toBe(expected[0].attendeeCount);
      for (const field of ['location', 'notes', 'body']) {
        expect(record[field] ?? '', `${field} of ${marker}`).toContain(expected[0][field] ?? '');
      }
    }
  }
  const duplicates = [...records].filter(([marker, actual]) => {
    if (log.partialWriteMarkers.includes(marker)) return false;
    if (!log.createdSeriesMarkers.includes(marker)) {
      return actual.length > (initialRecords.get(marker)?.length ?? 1);
    }
    const startCount = new Set(actual.map(({ startDate }) => startDate)).size;
    return startCount < actual.length && !log.editedMarkers.includes(marker);
  });
  expect(duplicates, 'duplicated records').toEqual([]);
}
