import { getTimingDates, type EventTiming } from './calendarEvent';
import {
  addDays,
  countDaysBetween,
  getMinuteOfDay,
  MINUTE_MS,
  toInstantMs,
  toLocalDate,
  type LocalDate,
} from './localDate';

const DEFAULT_START_HOUR = 10;
const LAST_START_HOUR = 23;
const DEFAULT_DURATION_MS = 60 * MINUTE_MS;

export type TimingBoundary = 'start' | 'end';

/** The part of a start or an end that the user picked. An all-day event ignores `minuteOfDay`. */
export interface WallClockChange {
  date?: LocalDate;
  minuteOfDay?: number;
}

/** One hour from 10:00 or, if `date` is today, from the next full hour that is later and still today. */
export function createDefaultTiming(date: LocalDate, nowMs: number): EventTiming {
  const nextHour = date === toLocalDate(nowMs) ? Math.floor(getMinuteOfDay(nowMs) / 60) + 1 : 0;
  const isNextHourUsable = nextHour > DEFAULT_START_HOUR && nextHour <= LAST_START_HOUR;
  const startMs = toInstantMs(date, (isNextHourUsable ? nextHour : DEFAULT_START_HOUR) * 60);
  return { kind: 'timed', startMs, endMs: startMs + DEFAULT_DURATION_MS };
}

export function isTimingEqual(first: EventTiming, second: EventTiming): boolean {
  return first.kind === 'timed'
    ? second.kind === 'timed' && first.startMs === second.startMs && first.endMs === second.endMs
    : second.kind === 'allDay' &&
        first.startDate === second.startDate &&
        first.endDate === second.endDate;
}

export function isEndBeforeStart(timing: EventTiming): boolean {
  return timing.kind === 'timed'
    ? timing.endMs < timing.startMs
    : timing.endDate < timing.startDate;
}

/** The date that the editor shows for `boundary`, and its instant if `timing` is timed. */
export function getBoundary(
  timing: EventTiming,
  boundary: TimingBoundary,
): { date: LocalDate; instantMs?: number } {
  if (timing.kind === 'allDay') return { date: timing[`${boundary}Date`] };
  const instantMs = timing[`${boundary}Ms`];
  return { date: toLocalDate(instantMs), instantMs };
}

/** An unchanged wall-clock time keeps `instantMs`, which may be the second of two equal times. */
function changeInstant(instantMs: number, change: WallClockChange): number {
  const currentDate = toLocalDate(instantMs);
  const currentMinute = getMinuteOfDay(instantMs);
  const { date = currentDate, minuteOfDay = currentMinute } = change;
  const isUnchanged = date === currentDate && minuteOfDay === currentMinute;
  return isUnchanged ? instantMs : toInstantMs(date, minuteOfDay);
}

/** Keeps the duration. If that is negative, keeps the end instead, so that `change` can correct it. */
export function changeStart(timing: EventTiming, change: WallClockChange): EventTiming {
  const keepsEnd = isEndBeforeStart(timing);
  if (timing.kind === 'timed') {
    const startMs = changeInstant(timing.startMs, change);
    return { ...timing, startMs, endMs: timing.endMs + (keepsEnd ? 0 : startMs - timing.startMs) };
  }
  const startDate = change.date ?? timing.startDate;
  const dayOffset = keepsEnd ? 0 : countDaysBetween(timing.startDate, startDate);
  return { ...timing, startDate, endDate: addDays(timing.endDate, dayOffset) };
}

export function changeEnd(timing: EventTiming, change: WallClockChange): EventTiming {
  return timing.kind === 'timed'
    ? { ...timing, endMs: changeInstant(timing.endMs, change) }
    : { ...timing, endDate: change.date ?? timing.endDate };
}

/**
 * Converts between timed and all-day on the same dates. A timed result takes its wall-clock times
 * from `previousTiming` if that is timed, and the default times otherwise.
 */
export function toggleAllDay(timing: EventTiming, previousTiming?: EventTiming): EventTiming {
  const { startDate, endDate } = getTimingDates(timing);
  if (timing.kind === 'timed') return { kind: 'allDay', startDate, endDate };

  if (previousTiming?.kind !== 'timed') {
    const startMs = toInstantMs(startDate, DEFAULT_START_HOUR * 60);
    const endMs = toInstantMs(endDate, DEFAULT_START_HOUR * 60) + DEFAULT_DURATION_MS;
    return { kind: 'timed', startMs, endMs };
  }
  // An end at midnight is on the day after the last date, so the end moves by an offset.
  const endDayOffset = countDaysBetween(getTimingDates(previousTiming).endDate, endDate);
  const startMs = changeInstant(previousTiming.startMs, { date: startDate });
  const endMs = changeInstant(previousTiming.endMs, {
    date: addDays(toLocalDate(previousTiming.endMs), endDayOffset),
  });
  return { kind: 'timed', startMs, endMs: endMs < startMs ? startMs + DEFAULT_DURATION_MS : endMs };
}
