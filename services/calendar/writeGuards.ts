import { getTimingDates, type EventTiming } from '@/domain/calendarEvent';
import {
  getSafeEditScopes,
  type EventChanges,
  type EventDetails,
  type NewEvent,
  type SeriesScope,
} from '@/domain/eventDetails';
import type { PlatformName } from '@/services/platform';

import { CalendarError } from './CalendarStore';

function assertSafe(isSafe: boolean, message: string): void {
  if (!isSafe) throw new CalendarError('unsafeWrite', message);
}

/** Android stores an event that ends before it starts. */
function assertOrderedTiming(timing: EventTiming): void {
  assertSafe(
    timing.kind === 'timed' ? timing.startMs <= timing.endMs : timing.startDate <= timing.endDate,
    `timing must not end before it starts: ${JSON.stringify(timing)}`,
  );
}

/** Without an end date, Android gets a duration in seconds, which fails for an all-day series. */
export function requiresAllDaySeriesEndDate(platform: PlatformName): boolean {
  return platform === 'android';
}

export function assertSafeScope(scope: SeriesScope, safeScopes: SeriesScope[]): void {
  assertSafe(
    safeScopes.includes(scope),
    `scope "${scope}" is not among the safe scopes [${safeScopes.join(', ')}]`,
  );
}

export function assertSafeCreate({ timing, recurrence }: NewEvent, platform: PlatformName): void {
  assertOrderedTiming(timing);
  if (!recurrence) return;
  const { interval, endDate } = recurrence;
  const { startDate } = getTimingDates(timing);
  assertSafe(
    Number.isInteger(interval) && interval > 0,
    `recurrence.interval must be a positive integer, got ${interval}`,
  );
  if (endDate) {
    assertSafe(endDate >= startDate, `recurrence.endDate ${endDate} is before ${startDate}`);
  } else {
    assertSafe(
      timing.kind === 'timed' || !requiresAllDaySeriesEndDate(platform),
      `recurrence.endDate is required for an all-day series on ${platform}`,
    );
  }
}

export function assertSafeUpdate(
  details: EventDetails,
  changes: EventChanges,
  scope: SeriesScope,
): void {
  const { event, hasAttendees, canEditAlarms } = details;
  assertSafeScope(scope, getSafeEditScopes(details, changes));
  if (changes.timing) assertOrderedTiming(changes.timing);
  assertSafe(
    changes.alarmOffsets === undefined || canEditAlarms,
    `changes.alarmOffsets would drop an alarm of event "${event.key}"`,
  );
  assertSafe(
    changes.calendarId === undefined || (event.seriesRole === 'none' && !hasAttendees),
    `changes.calendarId requires a single event without attendees, got event "${event.key}"`,
  );
}
