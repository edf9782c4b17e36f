import { useEffect } from 'react';

import { usePermission } from '@/app/permissions/usePermission';
import { useServices } from '@/services/Services';
import { useClock } from '@/stores/clock';

import { isPolledQuery, useReloadCalendarData } from './calendarQueries';

/** Rereads the calendars when the OS signals a change or, without the observer, every minute. */
export function useCalendarSync(): void {
  const { calendarObserver } = useServices();
  const isGranted = usePermission('calendar').status === 'granted';
  const reloadCalendarData = useReloadCalendarData(calendarObserver ? undefined : isPolledQuery);

  useEffect(() => {
    if (!isGranted) return undefined;
    return (calendarObserver ?? useClock).subscribe(() => void reloadCalendarData());
  }, [calendarObserver, isGranted, reloadCalendarData]);
}
