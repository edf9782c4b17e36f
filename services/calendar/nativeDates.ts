import type { EventTiming } from '@/domain/calendarEvent';
import {
  addDays,
  getUtcMidnightMs,
  toInstantMs,
  toLocalDate,
  toUtcDate,
  type DateRange,
  type LocalDate,
} from '@/domain/localDate';
import type { PlatformName } from '@/services/platform';

import type { NativeEvent } from './CalendarModule';

type NativeTiming = Pick<NativeEvent, 'startDate' | 'endDate' | 'allDay'>;

/** The digit zero is at U+xxx6 in the Indic scripts and at U+xxx0 in the others. */
function toAsciiDigit(digit: string): string {
  const codePoint = digit.charCodeAt(0);
  const isIndic = codePoint >= 0x0966 && codePoint <= 0x0def;
  return String((codePoint - (isIndic ? 6 : 0)) % 16);
}

/** Android formats dates with the digits of the device's locale. */
export function parseNativeDate(value: string | Date): number {
  if (typeof value !== 'string') return value.getTime();
  return Date.parse(value.replace(/[\u0080-\uffff]/g, toAsciiDigit));
}

export function formatNativeDate(instantMs: number): string {
  return new Date(instantMs).toISOString();
}

/** 23:59:59 on `date` in the device's time zone. */
export function getLastSecondMs(date: LocalDate): number {
  return toInstantMs(addDays(date, 1), 0) - 1000;
}

/** Pads `range` by a day on each side, because Android stores all-day events in UTC. */
export function toQueryBounds({ startDate, endDate }: DateRange): [Date, Date] {
  return [
    new Date(toInstantMs(addDays(startDate, -1), 0)),
    new Date(toInstantMs(addDays(endDate, 2), 0)),
  ];
}

export function parseNativeTiming(native: NativeTiming, platform: PlatformName): EventTiming {
  const startMs = parseNativeDate(native.startDate);
  const endMs = Math.max(startMs, parseNativeDate(native.endDate));
  if (!native.allDay) return { kind: 'timed', startMs, endMs };
  const toDate = platform === 'android' ? toUtcDate : toLocalDate;
  return {
    kind: 'allDay',
    startDate: toDate(startMs),
    endDate: toDate(Math.max(startMs, endMs - 1)),
  };
}

function getNativeBoundsMs(timing: EventTiming, platform: PlatformName): [number, number] {
  if (timing.kind === 'timed') return [timing.startMs, timing.endMs];
  return platform === 'android'
    ? [getUtcMidnightMs(timing.startDate), getUtcMidnightMs(addDays(timing.endDate, 1))]
    : [toInstantMs(timing.startDate, 0), getLastSecondMs(timing.endDate)];
}

export function toNativeTiming(timing: EventTiming, platform: PlatformName): NativeTiming {
  const [startMs, endMs] = getNativeBoundsMs(timing, platform);
  return {
    startDate: formatNativeDate(startMs),
    endDate: formatNativeDate(endMs),
    allDay: timing.kind === 'allDay',
  };
}
