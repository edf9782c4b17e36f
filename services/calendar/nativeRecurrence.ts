import type { Frequency, RecurrenceRule } from 'expo-calendar';

import { getTimingDates, type EventTiming } from '@/domain/calendarEvent';
import type { Recurrence, RecurrenceFrequency } from '@/domain/eventDetails';
import {
  addDays,
  countDaysBetween,
  createLocalDate,
  getDateParts,
  getMinuteOfDay,
  getUtcMidnightMs,
  toLocalDate,
  toUtcDate,
  type DateRange,
  type LocalDate,
} from '@/domain/localDate';
import { DAYS_PER_WEEK } from '@/domain/week';
import type { PlatformName } from '@/services/platform';

import type { AdapterContext } from './CalendarModule';
import { formatNativeDate, getLastSecondMs, parseNativeDate } from './nativeDates';

const MONTHS_PER_YEAR = 12;
const FREQUENCIES: RecurrenceFrequency[] = ['daily', 'weekly', 'monthly', 'yearly'];

function getLastStartDate(untilMs: number, timing: EventTiming, platform: PlatformName): LocalDate {
  if (timing.kind === 'allDay') {
    return platform === 'android' ? toUtcDate(untilMs) : toLocalDate(untilMs);
  }
  const isBeforeStartTime = getMinuteOfDay(untilMs) < getMinuteOfDay(timing.startMs);
  return addDays(toLocalDate(untilMs), isBeforeStartTime ? -1 : 0);
}

/** Undefined without a rule, and for a frequency that `Recurrence` cannot express. */
export function parseNativeRule(
  rule: RecurrenceRule | null,
  timing: EventTiming,
  platform: PlatformName,
): Recurrence | undefined {
  const frequency = FREQUENCIES.find((name) => name === String(rule?.frequency));
  if (!rule || !frequency) return undefined;
  const recurrence = { frequency, interval: rule.interval ?? 1 };
  if (!rule.endDate) return recurrence;
  const endDate = getLastStartDate(parseNativeDate(rule.endDate), timing, platform);
  return { ...recurrence, endDate };
}

/** Whether `rule` names its days instead of deriving them from the start. Only iOS reports it. */
export function hasFixedDays(rule: RecurrenceRule | null): boolean {
  const dayLists = [
    rule?.daysOfTheWeek,
    rule?.daysOfTheMonth,
    rule?.daysOfTheYear,
    rule?.monthsOfTheYear,
  ];
  return dayLists.some((list) => list?.length);
}

/** A month that lacks the day of `startDate` has no occurrence, as in RFC 5545. */
function countOccurrences(
  { frequency, interval }: Recurrence,
  { startDate, endDate }: DateRange,
): number {
  if (frequency === 'daily' || frequency === 'weekly') {
    const stepDayCount = interval * (frequency === 'weekly' ? DAYS_PER_WEEK : 1);
    return Math.floor(countDaysBetween(startDate, endDate) / stepDayCount) + 1;
  }
  const stepMonthCount = interval * (frequency === 'yearly' ? MONTHS_PER_YEAR : 1);
  const { year, month, day } = getDateParts(startDate);
  const end = getDateParts(endDate);
  const lastOffset = (end.year - year) * MONTHS_PER_YEAR + end.month - month;
  let occurrenceCount = 0;
  for (let monthOffset = 0; monthOffset <= lastOffset; monthOffset += stepMonthCount) {
    const date = createLocalDate(year, month + monthOffset, day);
    if (date <= endDate && getDateParts(date).day === day) occurrenceCount += 1;
  }
  return occurrenceCount;
}

export function toNativeRule(
  { calendarModule, platform }: AdapterContext,
  recurrence: Recurrence,
  timing: EventTiming,
): RecurrenceRule {
  const { frequency, interval, endDate } = recurrence;
  const rule = { frequency: frequency as Frequency, interval };
  if (!endDate) return rule;
  // The module would write UNTIL with those digits, which RFC 5545 does not allow.
  if (platform === 'android' && calendarModule.hasLocalizedDigits()) {
    const { startDate } = getTimingDates(timing);
    return { ...rule, occurrence: countOccurrences(recurrence, { startDate, endDate }) };
  }
  const isStoredInUtc = platform === 'android' && timing.kind === 'allDay';
  const untilMs = isStoredInUtc ? getUtcMidnightMs(endDate) : getLastSecondMs(endDate);
  return { ...rule, endDate: formatNativeDate(untilMs) };
}
