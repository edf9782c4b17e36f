import type { Frequency, RecurrenceRule } from 'expo-calendar';

import type { EventTiming } from '@/domain/calendarEvent';
import type { Recurrence, RecurrenceFrequency } from '@/domain/eventDetails';
import {
  addDays,
  getMinuteOfDay,
  getUtcMidnightMs,
  toLocalDate,
  toUtcDate,
  type LocalDate,
} from '@/domain/localDate';
import type { PlatformName } from '@/services/platform';

import { formatNativeDate, getLastSecondMs, parseNativeDate } from './nativeDates';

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

export function toNativeRule(
  { frequency, interval, endDate }: Recurrence,
  timing: EventTiming,
  platform: PlatformName,
): RecurrenceRule {
  const rule = { frequency: frequency as Frequency, interval };
  if (!endDate) return rule;
  const isStoredInUtc = platform === 'android' && timing.kind === 'allDay';
  const untilMs = isStoredInUtc ? getUtcMidnightMs(endDate) : getLastSecondMs(endDate);
  return { ...rule, endDate: formatNativeDate(untilMs) };
}
