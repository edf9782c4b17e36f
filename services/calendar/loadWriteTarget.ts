import type { CalendarEvent } from '@/domain/calendarEvent';

import type { AdapterContext } from './CalendarModule';
import { CalendarError } from './CalendarStore';
import { readPreservedFields } from './eventInput';
import { NO_SCOPES, type EventWriter, type WriteTarget } from './EventWriter';
import { describeAlarms } from './nativeAlarms';
import { findCalendar } from './nativeCalendars';
import { toCalendarEvent } from './nativeEvents';
import { hasFixedDays, parseNativeRule } from './nativeRecurrence';

/** Fetches the native objects and the current state of `lastReadEvent`. */
export async function loadWriteTarget(
  context: AdapterContext,
  writer: EventWriter,
  lastReadEvent: CalendarEvent,
): Promise<WriteTarget> {
  const { platform } = context;
  const { key, calendarId } = lastReadEvent;
  const calendar = await findCalendar(context, calendarId);
  const target = calendar && (await writer.findTarget(calendar, lastReadEvent));
  if (!target) {
    throw new CalendarError('eventNotFound', `Event "${key}" is not in calendar "${calendarId}"`);
  }

  const { handle, occurrence } = target;
  const event = toCalendarEvent(occurrence, platform);
  const hasAttendees = (await handle.getAttendees()).length > 0;
  const safeScopes = calendar.allowsModifications
    ? await writer.getSafeScopes(target, hasAttendees)
    : NO_SCOPES;
  const details = {
    event,
    hasAttendees,
    ...safeScopes,
    ...describeAlarms(handle.alarms ?? [], platform),
    recurrence: parseNativeRule(handle.recurrenceRule, event.timing, platform),
    hasFixedDays: hasFixedDays(handle.recurrenceRule),
    preservedFields: readPreservedFields(handle, platform),
  };
  return { ...target, details };
}
