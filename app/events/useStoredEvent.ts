import { skipToken, useQuery } from '@tanstack/react-query';
import { useId, useState } from 'react';

import { CALENDAR_QUERY_KEY } from '@/app/calendars/calendarQueries';
import { usePermission } from '@/app/permissions/usePermission';
import type { CalendarEvent } from '@/domain/calendarEvent';
import type { EventDetails } from '@/domain/eventDetails';
import { createDraft, getDraftEdits, hasEdits } from '@/domain/eventDraft';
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

/** Follows `openedEvent` on the device, except while `isPaused` for the editor's own write. */
export function useStoredEvent(
  openedEvent: CalendarEvent | undefined,
  isPaused: boolean,
): StoredEvent | undefined {
  const { calendarStore } = useServices();
  const isGranted = usePermission('calendar').status === 'granted';
  const editorId = useId();
  const {
    data: details,
    error,
    refetch,
  } = useQuery({
    queryKey: [...CALENDAR_QUERY_KEY, 'eventDetails', editorId],
    queryFn: openedEvent ? () => calendarStore.getEventDetails(openedEvent) : skipToken,
    enabled: isGranted && !isPaused,
    gcTime: 0,
  });
  // `openedEvent` has no reminders, so the first read is the reference for those.
  const [initialOffsets, setInitialOffsets] = useState<number[]>();
  if (details && !initialOffsets) setInitialOffsets(details.alarmOffsets);
  if (!openedEvent) return undefined;

  const event = details?.event ?? openedEvent;
  const storedEvent = { event, details, retryRead: () => void refetch() };
  if (error && getErrorCode(error) === 'eventNotFound') {
    return { ...storedEvent, externalChange: 'deletedElsewhere' };
  }
  const externalEdits = getDraftEdits(
    createDraft(openedEvent, initialOffsets),
    createDraft(event, details?.alarmOffsets),
  );
  return {
    ...storedEvent,
    externalChange: hasEdits(externalEdits) ? 'changedElsewhere' : undefined,
    readError: error && !details ? error : undefined,
  };
}
