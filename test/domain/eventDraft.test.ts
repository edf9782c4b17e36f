import { getSkippedPeriods } from '@/domain/draftRecurrence';
import {
  boundAllDaySeries,
  createDraft,
  getDefaultCalendar,
  getEventChanges,
  validateDraft,
} from '@/domain/eventDraft';
import type { LocalDate } from '@/domain/localDate';
import {
  buildAllDay,
  buildCalendar,
  buildNewEvent,
  buildTimed,
} from '@/test/support/calendarHarness';

const DRAFT = createDraft(buildNewEvent({ title: 'Dentist ', notes: 'Card' }), [-1440, -15]);
const WEEKLY = { frequency: 'weekly', interval: 1 } as const;

describe('getEventChanges', () => {
  test('is empty for equal values', () => {
    const draft = createDraft(
      { ...DRAFT, title: 'Dentist', timing: { ...DRAFT.timing } },
      [-15, -1440],
    );
    expect(getEventChanges(DRAFT, draft)).toStrictEqual({});
  });

  test.each([
    { title: 'Doctor' },
    { calendarId: 'family' },
    { location: 'Park' },
    { notes: '' },
    { timing: buildAllDay('2027-05-12') },
    { alarmOffsets: [] },
  ])('holds only %j', (changes) => {
    expect(getEventChanges(DRAFT, { ...DRAFT, ...changes, recurrence: WEEKLY })).toStrictEqual(
      changes,
    );
  });
});

test.each([
  [{ timing: buildTimed('2027-05-12T10:00', '2027-05-12T10:00') }, []],
  [{ recurrence: { ...WEEKLY, endDate: '2027-05-12' as LocalDate } }, []],
  [{ recurrence: { ...WEEKLY, endDate: '2027-05-11' as LocalDate } }, ['seriesEndBeforeStart']],
  [
    { title: ' \t', timing: buildAllDay('2027-05-12', '2027-05-11') },
    ['titleMissing', 'endBeforeStart'],
  ],
])('validateDraft of %j is %j', (changes, expectedErrors) => {
  expect(validateDraft({ ...DRAFT, ...changes })).toEqual(expectedErrors);
});

test('boundAllDaySeries fills only the missing end date of an all-day series', () => {
  const timing = buildAllDay('2028-02-29');
  const getEndDate = (changes: object) =>
    boundAllDaySeries({ ...DRAFT, ...changes }).recurrence?.endDate;
  expect(getEndDate({ timing, recurrence: WEEKLY })).toBe('2038-03-01');
  expect(getEndDate({ timing, recurrence: { ...WEEKLY, endDate: '2028-04-01' } })).toBe(
    '2028-04-01',
  );
  expect(getEndDate({ recurrence: WEEKLY })).toBeUndefined();
  expect(getEndDate({ timing })).toBeUndefined();
});

test.each([
  ['monthly', '2027-01-28', undefined],
  ['monthly', '2027-01-29', 'shortMonths'],
  ['yearly', '2027-01-31', undefined],
  ['yearly', '2028-02-29', 'commonYears'],
  ['weekly', '2028-02-29', undefined],
] as const)('a %s series from %s skips %s', (frequency, startDate, expected) => {
  expect(getSkippedPeriods({ frequency, interval: 1 }, startDate as LocalDate)).toBe(expected);
});

describe('getDefaultCalendar', () => {
  const calendars = [
    buildCalendar('club', { allowsModifications: false }),
    buildCalendar('hidden', { isHiddenBySystem: true }),
    buildCalendar('work'),
    buildCalendar('family'),
  ].map((calendar) => ({ isHiddenBySystem: false, isBirthdayCalendar: false, ...calendar }));

  test.each([
    [['work', 'family'], 'family', 'family'],
    [['club', 'family'], 'work', 'family'],
    [['club', 'hidden', 'work'], 'club', 'work'],
    [['club'], 'family', 'family'],
    [['club'], undefined, 'work'],
  ])('with %j displayed and %s last used is %s', (selectedIds, lastUsedId, expectedId) => {
    expect(getDefaultCalendar(calendars, selectedIds, lastUsedId)?.id).toBe(expectedId);
  });

  test('is undefined without a writable calendar', () => {
    expect(getDefaultCalendar(calendars.slice(0, 1), ['club'], 'club')).toBeUndefined();
  });
});
