import type { Frequency, RecurrenceRule } from 'expo-calendar';
import { RRule } from 'rrule';

import { DAY_MS, MINUTE_MS } from '@/domain/localDate';

import type { EventRow } from './eventRow';

const EXPANSION_MARGIN_MS = 180 * DAY_MS;

/** Rows are immutable, so an expansion is valid for as long as its row is stored. */
const expansions = new WeakMap<EventRow, { limitMs: number; startsMs: number[] }>();

/** rrule computes in UTC, so a timed series is expanded on its wall-clock time read as UTC. */
function toWallClockMs(instantMs: number, { allDay }: Pick<EventRow, 'allDay'>): number {
  return allDay ? instantMs : instantMs - new Date(instantMs).getTimezoneOffset() * MINUTE_MS;
}

function fromWallClockMs(wallClockMs: number, { allDay }: Pick<EventRow, 'allDay'>): number {
  return allDay ? wallClockMs : Date.parse(new Date(wallClockMs).toISOString().slice(0, -1));
}

function expandRule(row: EventRow, rrule: string, limitMs: number): number[] {
  const options = RRule.parseString(rrule);
  const dtstart = new Date(toWallClockMs(row.startMs, row));
  const until = options.until ? new Date(toWallClockMs(options.until.getTime(), row)) : null;
  return new RRule({ ...options, dtstart, until }, true)
    .between(dtstart, new Date(limitMs + DAY_MS), true)
    .map((start) => fromWallClockMs(start.getTime(), row));
}

/** The starts of `row`, including the excluded ones, complete up to at least `limitMs`. */
export function listStartsMs(row: EventRow, limitMs: number): number[] {
  if (!row.rrule) return [row.startMs, ...(row.extraStartsMs ?? [])];
  let expansion = expansions.get(row);
  if (!expansion || expansion.limitMs < limitMs) {
    const newLimitMs = limitMs + EXPANSION_MARGIN_MS;
    expansion = { limitMs: newLimitMs, startsMs: expandRule(row, row.rrule, newLimitMs) };
    expansions.set(row, expansion);
  }
  return expansion.startsMs;
}

export function excludeOccurrence(row: EventRow, startMs: number): EventRow {
  return { ...row, excludedStartsMs: [...(row.excludedStartsMs ?? []), startMs] };
}

/** The rules for the occurrences before `startMs`, if there are any, and for the remaining ones. */
export function splitRule(row: EventRow, rrule: string, startMs: number) {
  const earlierCount = listStartsMs(row, startMs).filter((otherMs) => otherMs < startMs).length;
  const unboundedRule = rrule.replace(/;(COUNT|UNTIL)=[^;]+/g, '');
  return {
    earlierRule: earlierCount > 0 ? `${unboundedRule};COUNT=${earlierCount}` : undefined,
    laterRule: rrule.replace(/COUNT=(\d+)/, (_, count) => `COUNT=${Number(count) - earlierCount}`),
  };
}

function formatUntil(untilMs: number): string {
  return new Date(untilMs).toISOString().replace(/[-:]|\.\d+/g, '');
}

/** UNTIL is an instant in a timed row, and a wall-clock time read as UTC in an all-day row. */
export function convertUntil(rrule: string, wasAllDay: boolean, isAllDay: boolean): string {
  const { until } = RRule.parseString(rrule);
  if (!until || wasAllDay === isAllDay) return rrule;
  const wallClockMs = toWallClockMs(until.getTime(), { allDay: wasAllDay });
  const untilMs = fromWallClockMs(wallClockMs, { allDay: isAllDay });
  return rrule.replace(/UNTIL=[^;]+/, `UNTIL=${formatUntil(untilMs)}`);
}

/** iOS writes weekday 1 as Monday, although it reads Sunday as 1. Android drops the weekdays. */
export function formatRule(rule: RecurrenceRule, keepsDays: boolean): string {
  const { frequency, interval, endDate, occurrence, daysOfTheWeek } = rule;
  const weekdayNames = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'];
  const weekdays = daysOfTheWeek?.map(({ dayOfTheWeek }) => weekdayNames[dayOfTheWeek - 1]);
  const until = endDate && formatUntil(new Date(endDate).getTime());
  const parts = [
    `FREQ=${frequency.toUpperCase()}`,
    interval && `INTERVAL=${interval}`,
    keepsDays && weekdays && `BYDAY=${weekdays.join(',')}`,
    until ? `UNTIL=${until}` : occurrence && `COUNT=${occurrence}`,
  ];
  return parts.filter(Boolean).join(';');
}

export function parseRule(rrule: string, keepsDays: boolean): RecurrenceRule {
  const { interval, until, count } = RRule.parseString(rrule);
  const getValues = (name: string) => new RegExp(`${name}=([^;]+)`).exec(rrule)?.[1]?.split(',');
  const weekdayNames = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];
  return {
    frequency: getValues('FREQ')?.[0]?.toLowerCase() as Frequency,
    interval,
    endDate: until?.toISOString(),
    occurrence: count ?? undefined,
    ...(keepsDays && {
      daysOfTheMonth: getValues('BYMONTHDAY')?.map(Number),
      daysOfTheWeek: getValues('BYDAY')?.map((name) => ({
        dayOfTheWeek: weekdayNames.indexOf(name.slice(-2)) + 1,
      })),
    }),
  };
}
