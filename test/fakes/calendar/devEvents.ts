import type { Alarm } from 'expo-calendar';

import type { DevEvent } from '@/dev/DevScenario';
import { DAY_MS, toLocalDate, toUtcDate } from '@/domain/localDate';
import { ALERT_METHOD } from '@/services/calendar/CalendarModule';
import type { PlatformName } from '@/services/platform';

import { getSystemTimeZone, type EventRow, type Occurrence } from './eventRow';
import type { EventTable } from './eventTable';

const LOCATION_ALARM: Alarm = {
  relativeOffset: 0,
  structuredLocation: { title: 'Home', proximity: 'leave', radius: 100 },
};

// Resolving the zone per row would dominate the seeding of a large table.
const systemTimeZone = getSystemTimeZone();

export function toEventRow(event: DevEvent, platform: PlatformName): EventRow {
  const { startDate, endDate, allDay = false, alarmOffsets, hasLocationAlarm, ...fields } = event;
  const startMs = Date.parse(startDate);
  const endMs = Date.parse(endDate) + (allDay ? DAY_MS : 0);
  if (Number.isNaN(startMs + endMs)) {
    throw new Error(
      `Event "${event.id}" has an invalid startDate or endDate: ${startDate}, ${endDate}`,
    );
  }
  const alarms = (alarmOffsets ?? []).map((relativeOffset): Alarm =>
    platform === 'android' ? { relativeOffset, method: ALERT_METHOD } : { relativeOffset },
  );
  if (hasLocationAlarm && platform === 'ios') alarms.push(LOCATION_ALARM);
  const timeZone = allDay ? 'UTC' : systemTimeZone;
  return { timeZone, endTimeZone: timeZone, alarms, ...fields, allDay, startMs, endMs };
}

export function toDevEvent({ row, startMs, endMs }: Occurrence, platform: PlatformName): DevEvent {
  const { calendarId, allDay, location, notes, rrule, alarms, attendeeCount = 0 } = row;
  const timeAlarms = alarms.filter((alarm) => !alarm.structuredLocation && !alarm.absoluteDate);
  return {
    id: (platform === 'ios' && row.exceptionOf?.seriesId) || row.id,
    calendarId,
    title: row.title ?? '',
    startDate: allDay ? toUtcDate(startMs) : new Date(startMs).toISOString(),
    endDate: allDay ? toUtcDate(endMs - 1) : new Date(endMs).toISOString(),
    allDay,
    alarmOffsets: timeAlarms.map(({ relativeOffset = 0 }) => relativeOffset),
    attendeeCount,
    ...(location && { location }),
    ...(notes && { notes }),
    ...(rrule && { rrule }),
    ...(alarms.some((alarm) => alarm.structuredLocation) && { hasLocationAlarm: true }),
  };
}

/** The occurrences on the local dates from `startDate` to the inclusive `endDate`. */
export function listDevEvents(
  table: EventTable,
  platform: PlatformName,
  startDate: string,
  endDate: string,
): DevEvent[] {
  return table
    .listOccurrences(Date.parse(startDate) - DAY_MS, Date.parse(endDate) + 2 * DAY_MS)
    .filter(({ row, startMs, endMs }) => {
      const toDate = row.allDay ? toUtcDate : toLocalDate;
      return toDate(startMs) <= endDate && toDate(Math.max(startMs, endMs - 1)) >= startDate;
    })
    .map((occurrence) => toDevEvent(occurrence, platform));
}
