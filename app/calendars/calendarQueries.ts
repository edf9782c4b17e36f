import { queryOptions, useQuery, useQueryClient, type Query } from '@tanstack/react-query';
import { useCallback } from 'react';
import { shallow } from 'zustand/shallow';

import { usePermission } from '@/app/permissions/usePermission';
import { DEVICE_QUERY_KEY } from '@/app/shell/createQueryClient';
import type { DeviceCalendar } from '@/domain/calendarEvent';
import { reconcileSelection } from '@/domain/calendarSelection';
import type { CalendarStore } from '@/services/calendar/CalendarStore';
import { useServices } from '@/services/Services';
import { updateSettings, useSettings } from '@/stores/settings';

/** The prefix of every query that reads the device's calendars, including the permission. */
export const CALENDAR_QUERY_KEY = [...DEVICE_QUERY_KEY, 'calendar'] as const;

/** The `meta` of a calendar query that is too costly to repeat on the minute tick. */
export const UNPOLLED_QUERY_META = { isPolled: false };

export function isPolledQuery(query: Query): boolean {
  return query.meta?.isPolled !== false;
}

function saveReconciledSelection(calendars: DeviceCalendar[]): void {
  const { selectedCalendarIds, knownCalendarIds } = useSettings.getState();
  const selection = reconcileSelection(
    { selectedCalendarIds, knownCalendarIds },
    calendars.map(({ id }) => id).sort(),
  );
  const isUnchanged =
    shallow(selection.selectedCalendarIds, selectedCalendarIds) &&
    shallow(selection.knownCalendarIds, knownCalendarIds);
  if (!isUnchanged) updateSettings(selection);
}

/** Each successful read also reconciles the saved selection with the list. */
export function getCalendarsQuery(calendarStore: CalendarStore) {
  return queryOptions({
    queryKey: [...CALENDAR_QUERY_KEY, 'calendars'],
    async queryFn() {
      const calendars = await calendarStore.listCalendars();
      saveReconciledSelection(calendars);
      return calendars;
    },
  });
}

export function useCalendars() {
  const { calendarStore } = useServices();
  const isGranted = usePermission('calendar').status === 'granted';
  return useQuery({ ...getCalendarsQuery(calendarStore), enabled: isGranted });
}

/** Adds `calendarId` to the displayed calendars. */
export function selectCalendar(calendarId: string): void {
  const { selectedCalendarIds } = useSettings.getState();
  if (selectedCalendarIds.includes(calendarId)) return;
  updateSettings({ selectedCalendarIds: [...selectedCalendarIds, calendarId].sort() });
}

/**
 * Returns a function that rereads the permission, the calendars and the displayed events, and never
 * rejects. Call it after every write, whether it succeeded or failed.
 */
export function useReloadCalendarData(predicate?: (query: Query) => boolean): () => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(async () => {
    // Invalidation alone would keep the result of a first read that started before the change.
    await queryClient.cancelQueries({ queryKey: CALENDAR_QUERY_KEY, predicate });
    await queryClient.invalidateQueries({ queryKey: CALENDAR_QUERY_KEY, predicate });
  }, [queryClient, predicate]);
}
