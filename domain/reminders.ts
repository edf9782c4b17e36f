import type { EventTiming } from './calendarEvent';

type TimingKind = EventTiming['kind'];

/** The limit of Google Calendar, and the default limit of an Android calendar. */
export const MAX_REMINDER_COUNT = 5;

const UNIT_MINUTES = { weeks: 10_080, days: 1440, hours: 60, minutes: 1 } as const;
const ALL_DAY_REMINDER_MINUTE = 9 * 60;

function getAllDayOffset(daysBefore: number): number {
  return ALL_DAY_REMINDER_MINUTE - daysBefore * UNIT_MINUTES.days;
}

/** Minutes from the start; negative is earlier. An all-day event starts at midnight. */
const PRESET_OFFSETS: Record<TimingKind, number[]> = {
  timed: [0, -5, -10, -15, -30, -60, -120, -1440, -2880, -10_080],
  allDay: [-6 * UNIT_MINUTES.hours, ...[0, 1, 2, 7].map(getAllDayOffset)],
};

/** Without duplicates, from the latest reminder to the earliest. */
export function normalizeOffsets(offsets: readonly number[]): number[] {
  return [...new Set(offsets)].sort((first, second) => second - first);
}

/** The presets that `offsets` does not use, plus `editedOffset`. */
export function getOffsetChoices(
  kind: TimingKind,
  offsets: readonly number[],
  editedOffset?: number,
): number[] {
  const unusedPresets = PRESET_OFFSETS[kind].filter((offset) => !offsets.includes(offset));
  return replaceOffset(unusedPresets, undefined, editedOffset);
}

/** Adds a reminder if `oldOffset` is undefined, and removes one if `newOffset` is undefined. */
export function replaceOffset(
  offsets: readonly number[],
  oldOffset: number | undefined,
  newOffset: number | undefined,
): number[] {
  const otherOffsets = offsets.filter((offset) => offset !== oldOffset);
  return normalizeOffsets(newOffset === undefined ? otherOffsets : [...otherOffsets, newOffset]);
}

/** Maps each reminder to one of `targetKind` that is the same number of days before the event. */
export function convertOffsets(offsets: readonly number[], targetKind: TimingKind): number[] {
  return normalizeOffsets(
    offsets.map((offset) =>
      targetKind === 'allDay'
        ? getAllDayOffset(Math.max(0, Math.floor(-offset / UNIT_MINUTES.days)))
        : Math.min(0, splitAllDayOffset(offset).dayOffset * UNIT_MINUTES.days),
    ),
  );
}

/** The magnitude of a non-zero `offset` in the largest unit that divides it. */
export function splitTimedOffset(offset: number): {
  unit: keyof typeof UNIT_MINUTES;
  count: number;
} {
  const unit =
    (['weeks', 'days', 'hours'] as const).find((name) => offset % UNIT_MINUTES[name] === 0) ??
    'minutes';
  return { unit, count: Math.abs(offset) / UNIT_MINUTES[unit] };
}

/** The day, relative to the first day of an all-day event, and the wall-clock time of `offset`. */
export function splitAllDayOffset(offset: number): { dayOffset: number; minuteOfDay: number } {
  const dayOffset = Math.floor(offset / UNIT_MINUTES.days);
  return { dayOffset, minuteOfDay: offset - dayOffset * UNIT_MINUTES.days };
}
