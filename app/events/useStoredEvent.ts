import { skipToken, useQuery } from '@tanstack/react-query';
import { useId, useState } from 'react';

import { CALENDAR_QUERY_KEY } from '@/app/calendars/calendarQueries';
import { usePermission } from '@/app/permissions/usePermission';
import { getTimingDates, type CalendarEvent } from '@/domain/calendarEvent';
import type { EventDetails } from '@/domain/eventDetails';
import { createDraft, getDraftEdits, hasEdits } from '@/domain/eventDraft';
import { addDays } from '@/domain/localDate';
import type { CalendarStore } from '@/services/calendar/CalendarStore';
import { useServices } from '@/services/Services';

import { getErrorCode } from './calendarFailures';

/** The opened event as the device holds it. */
export interface StoredEvent {
  /** The last version that was read. */
  event: CalendarEvent;
  /** Absent until the first successful read. */
  details?: EventDetails;
  externalChange?: 'changedElsewhere' | 'deletedElsewhere';
  /** Set if a read failed and there are no `details` from an earlier one. */
  readError?: Error;
  retryRead: () => void;
}

/** The distance within which a single event that another app rescheduled is found again. */
const SEARCH_DAY_COUNT = 92;

/** Resolves to null if `event` is gone. The occurrences of a series cannot be told apart by id. */
async function findEventDetails(
  calendarStore: CalendarStore,
  event: CalendarEvent,
): Promise<EventDetails | null> {
  try {
    return await calendarStore.getEventDetails(event);
  } catch (error) {
    if (getErrorCode(error) !== 'eventNotFound') throw error;
  }
  if (event.seriesRole !== 'none') return null;
  const { startDate } = getTimingDates(event.timing);
  const nearbyEvents = await calendarStore.scanEvents([event.calendarId], {
    startDate: addDays(startDate, -SEARCH_DAY_COUNT),
    endDate: addDays(startDate, SEARCH_DAY_COUNT),
  });
  const movedEvent = nearbyEvents.find(
    ({ id, seriesRole }) => id === event.id && seriesRole === 'none',
  );
  return movedEvent ? calendarStore.getEventDetails(movedEvent) : null;
}

/** Follows `openedEvent` on the device, except while `isPaused` for the editor's own write. */
export function useStoredEvent(
  openedEvent: CalendarEvent | undefined,
  isPaused: boolean,
): StoredEvent | undefined {
  const { calendarStore } = useServices();
  const isGranted = usePermission('calendar').status === 'granted';
  const editorId = useId();
  const { data, error, refetch } = useQuery({
    queryKey: [...CALENDAR_QUERY_KEY, 'eventDetails', editorId],
    queryFn: openedEvent ? () => findEventDetails(calendarStore, openedEvent) : skipToken,
    enabled: isGranted && !isPaused,
    gcTime: 0,
  });
  const [reads, setReads] = useState<{ first?: EventDetails; last?: EventDetails }>({});
  if (data && data !== reads.last) setReads({ first: reads.first ?? data, last: data });
  if (!openedEvent) return undefined;

  const details = reads.last;
  const event = details?.event ?? openedEvent;
  const storedEvent = { event, details, retryRead: () => void refetch() };
  if (data === null) return { ...storedEvent, externalChange: 'deletedElsewhere' };
  // `openedEvent` has no reminders, so the first read is the reference for those.
  const externalEdits = getDraftEdits(
    createDraft(openedEvent, reads.first?.alarmOffsets),
    createDraft(event, details?.alarmOffsets),
  );
  return {
    ...storedEvent,
    externalChange: hasEdits(externalEdits) ? 'changedElsewhere' : undefined,
    readError: error && !details ? error : undefined,
  };
}
