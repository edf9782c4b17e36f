import { getTimingDates } from '@/domain/calendarEvent';
import type { NewEvent } from '@/domain/eventDetails';

import type { AdapterContext, NativeCalendar, NativeEventHandle } from './CalendarModule';
import { CalendarError } from './CalendarStore';
import { buildCreateInput } from './eventInput';
import { getWritableCalendar } from './nativeCalendars';
import { toQueryBounds } from './nativeDates';
import { assertSafeCreate } from './writeGuards';

/** The ids of the events that have the title of `newEvent` and lie near its start. */
async function listMatchingIds(calendar: NativeCalendar, newEvent: NewEvent): Promise<string[]> {
  const { startDate } = getTimingDates(newEvent.timing);
  const events = await calendar.listEvents(...toQueryBounds({ startDate, endDate: startDate }));
  return events.filter(({ title }) => title === newEvent.title).map(({ id }) => id);
}

export async function createNativeEvent(
  context: AdapterContext,
  newEvent: NewEvent,
): Promise<NativeEventHandle> {
  assertSafeCreate(newEvent, context.platform);
  const calendar = await getWritableCalendar(context, newEvent.calendarId);
  const input = buildCreateInput(context, newEvent, calendar);
  if (context.platform === 'ios' || !input.alarms?.length) return calendar.createEvent(input);

  // Android inserts the event and then each alarm, and keeps the event if an alarm is rejected.
  const previousIds = await listMatchingIds(calendar, newEvent);
  try {
    return await calendar.createEvent(input);
  } catch (cause) {
    const currentIds = await listMatchingIds(calendar, newEvent);
    const createdId = currentIds.find((id) => !previousIds.includes(id));
    if (createdId === undefined) throw cause;
    const message = `Event "${createdId}" was created, but its alarms may be incomplete`;
    throw new CalendarError('unverifiedWrite', message, { cause });
  }
}
