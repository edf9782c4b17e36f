import type { NewEvent } from '@/domain/eventDetails';

import type { AdapterContext, NativeEventHandle } from './CalendarModule';
import { buildCreateInput } from './eventInput';
import { getWritableCalendar } from './nativeCalendars';
import { assertSafeCreate } from './writeGuards';

export async function createNativeEvent(
  context: AdapterContext,
  newEvent: NewEvent,
): Promise<NativeEventHandle> {
  assertSafeCreate(newEvent, context.platform);
  const calendar = await getWritableCalendar(context, newEvent.calendarId);
  return calendar.createEvent(buildCreateInput(context, newEvent, calendar));
}
