import { useMemo } from 'react';

import { useCalendars } from '@/app/calendars/calendarQueries';
import type { DeviceCalendar } from '@/domain/calendarEvent';

export type CalendarsById = ReadonlyMap<string, DeviceCalendar>;

export function useCalendarsById(): CalendarsById {
  const calendars = useCalendars().data;
  return useMemo(() => new Map(calendars?.map((calendar) => [calendar.id, calendar])), [calendars]);
}
