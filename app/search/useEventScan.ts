import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { CALENDAR_QUERY_KEY, UNPOLLED_QUERY_META } from '@/app/calendars/calendarQueries';
import { usePermission } from '@/app/permissions/usePermission';
import {
  createSearchEntries,
  getMonthRange,
  mergeChunks,
  type MonthChunk,
  type SearchEntry,
} from '@/domain/eventSearch';
import { MINUTE_MS } from '@/domain/localDate';
import { createTaskQueue } from '@/services/calendar/taskQueue';
import { useServices } from '@/services/Services';
import { useToday } from '@/stores/clock';
import { useVisibleEvents } from '@/stores/pendingDeletions';
import { useSettings } from '@/stores/settings';

/** Inclusive offsets from the current month. */
export interface MonthSpan {
  firstOffset: number;
  lastOffset: number;
}

/** Without the observer nothing signals a change, and a scan is too costly for the minute tick. */
const POLLING_OPTIONS = { staleTime: MINUTE_MS, refetchInterval: 10 * MINUTE_MS };

/** Concurrent scans would interleave their calls, so that the nearest month ended with the last. */
const enqueueScan = createTaskQueue();

function combineChunks(results: UseQueryResult<MonthChunk>[]) {
  // The query observer compares this result deeply; keyed by month, only new chunks are visited.
  const chunksByMonth: Record<string, MonthChunk> = {};
  for (const { data } of results) if (data) chunksByMonth[data.monthStart] = data;
  const failedResults = results.filter(({ isError, isFetching }) => isError && !isFetching);
  return {
    chunksByMonth,
    monthCount: results.length,
    pendingMonthCount: results.filter(({ isFetching }) => isFetching).length,
    hasFailed: failedResults.length > 0,
    retryFailedMonths: () => failedResults.forEach(({ refetch }) => void refetch()),
  };
}

function useVisibleEntries(entries: readonly SearchEntry[]): readonly SearchEntry[] {
  const events = useMemo(() => entries.map(({ event }) => event), [entries]);
  const visibleEvents = useVisibleEvents(events);
  return useMemo(() => {
    if (visibleEvents.length === entries.length) return entries;
    const visibleEventSet = new Set(visibleEvents);
    return entries.filter(({ event }) => visibleEventSet.has(event));
  }, [entries, visibleEvents]);
}

/**
 * Reads the selected calendars with one query per month, nearest months first. Unmounting cancels the
 * unread months. `entries` is sorted by start date and grows as months arrive.
 */
export function useEventScan({ firstOffset, lastOffset }: MonthSpan) {
  const { calendarStore, calendarObserver } = useServices();
  const isGranted = usePermission('calendar').status === 'granted';
  const calendarIds = useSettings((settings) => settings.selectedCalendarIds);
  const today = useToday();

  const queries = useMemo(() => {
    if (!isGranted) return [];
    return Array.from({ length: lastOffset - firstOffset + 1 }, (_, index) => firstOffset + index)
      .sort((first, second) => Math.abs(first) - Math.abs(second) || second - first)
      .map((monthOffset) => getMonthRange(today, monthOffset))
      .map((range) => ({
        queryKey: [...CALENDAR_QUERY_KEY, 'search', calendarIds, range.startDate],
        queryFn: async ({ signal }: { signal: AbortSignal }): Promise<MonthChunk> => ({
          monthStart: range.startDate,
          entries: createSearchEntries(
            await enqueueScan('background', () =>
              calendarStore.scanEvents(calendarIds, range, signal),
            ),
          ),
        }),
        meta: UNPOLLED_QUERY_META,
        ...(!calendarObserver && POLLING_OPTIONS),
      }));
  }, [calendarStore, calendarObserver, calendarIds, isGranted, today, firstOffset, lastOffset]);

  const { chunksByMonth, ...status } = useQueries({ queries, combine: combineChunks });
  const entries = useMemo(() => mergeChunks(Object.values(chunksByMonth)), [chunksByMonth]);
  return { ...status, entries: useVisibleEntries(entries) };
}
