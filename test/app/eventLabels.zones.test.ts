import { formatReminder, formatSeries, getShortTitle } from '@/app/events/eventLabels';
import type { LocalDate } from '@/domain/localDate';
import { createFormatters } from '@/locales/formatters';

const formatters = createFormatters('en', 'h12');

test.each([
  [0, 'timed', 'At the start'],
  [-1, 'timed', '1 minute before'],
  [-90, 'timed', '90 minutes before'],
  [-2160, 'timed', '36 hours before'],
  [-20_160, 'timed', '2 weeks before'],
  [5, 'timed', '5 minutes after the start'],
  [0, 'allDay', 'On the day at 12:00 AM'],
  [540, 'allDay', 'On the day at 9:00 AM'],
  [-15, 'allDay', '1 day before at 11:45 PM'],
  [-9540, 'allDay', '1 week before at 9:00 AM'],
] as const)('formatReminder of %i for a %s event is "%s"', (offset, kind, expected) => {
  expect(formatReminder(offset, kind, formatters)).toBe(expected);
});

test('formatSeries states only what is known', () => {
  const recurrence = {
    frequency: 'monthly',
    interval: 3,
    endDate: '2028-01-31' as LocalDate,
  } as const;
  expect(formatSeries(recurrence, formatters)).toBe('Every 3 months, until 31 Jan 2028');
  expect(formatSeries(undefined, formatters)).toBe('Repeating event');
});

test('getShortTitle cuts between code points and names an untitled event', () => {
  expect(getShortTitle({ title: '🎉'.repeat(41) })).toBe(`${'🎉'.repeat(40)}…`);
  expect(getShortTitle({ title: ' ' })).toBe('(No title)');
});
