import { queryOptions, useQuery, type QueryClient } from '@tanstack/react-query';

import { CALENDAR_QUERY_KEY } from '@/app/calendars/calendarQueries';
import type { LocalDate } from '@/domain/localDate';
import { addWeeks, getWeekEnd } from '@/domain/week';
import type { CalendarStore } from '@/services/calendar/CalendarStore';
import { useServices } from '@/services/Services';
import { useClock } from '@/stores/clock';
import { useSettings } from '@/stores/settings';

import { getConfiguredWeekStart } from './displayedWeekStart';

const WEEK_QUERY_KEY = [...CALENDAR_QUERY_KEY, 'week'] as const;
const CACHED_WEEK_OFFSETS = [0, 1, -1, 2, -2];

function getWeekEventsQuery(
  calendarStore: CalendarStore,
  weekStart: LocalDate,
  calendarIds: string[],
) {
  return queryOptions({
    queryKey: [...WEEK_QUERY_KEY, weekStart, calendarIds],
    queryFn: () =>
      calendarStore.listEvents(calendarIds, {
        startDate: weekStart,
        endDate: getWeekEnd(weekStart),
      }),
    enabled: calendarIds.length > 0,
    // `cacheWeeksAround` evicts by distance instead.
    gcTime: Infinity,
  });
}

export function useWeekEvents(weekStart: LocalDate) {
  const calendarIds = useSettings((settings) => settings.selectedCalendarIds);
  return useQuery(getWeekEventsQuery(useServices().calendarStore, weekStart, calendarIds));
}

/** Never rejects: a week whose read failed is read again when it mounts. */
export async function prefetchWeek(
  queryClient: QueryClient,
  calendarStore: CalendarStore,
  weekStart: LocalDate,
): Promise<void> {
  const { selectedCalendarIds } = useSettings.getState();
  await queryClient
    .query(getWeekEventsQuery(calendarStore, weekStart, selectedCalendarIds))
    .catch(() => undefined);
}

/** Reads the weeks near `weekStart` and the current week, and evicts all others. */
export function cacheWeeksAround(
  queryClient: QueryClient,
  calendarStore: CalendarStore,
  weekStart: LocalDate,
): void {
  const cachedWeekStarts = [
    ...CACHED_WEEK_OFFSETS.map((weekOffset) => addWeeks(weekStart, weekOffset)),
    getConfiguredWeekStart(useClock.getState().today),
  ];
  queryClient.removeQueries({
    queryKey: WEEK_QUERY_KEY,
    type: 'inactive',
    predicate: ({ queryKey }) => !cachedWeekStarts.some((date) => queryKey.includes(date)),
  });
  for (const date of cachedWeekStarts) void prefetchWeek(queryClient, calendarStore, date);
}
