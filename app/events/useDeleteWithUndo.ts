import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { CALENDAR_QUERY_KEY, useReloadCalendarData } from '@/app/calendars/calendarQueries';
import type { EventDeletion } from '@/domain/eventDeletion';
import { useServices } from '@/services/Services';
import { trackWrite } from '@/stores/pendingWrites';

import { deleteWithUndo } from './undoableDeletion';

/** Returns `deleteWithUndo` as a stable function. It subscribes the component to no state. */
export function useDeleteWithUndo(): (deletion: EventDeletion) => Promise<void> {
  const { calendarStore } = useServices();
  const queryClient = useQueryClient();
  const reloadCalendarData = useReloadCalendarData();

  return useCallback(
    (deletion) => {
      async function reloadEvents() {
        await reloadCalendarData();
        // A newer reload ends this one early, while the cache still holds the deleted event.
        await queryClient.refetchQueries(
          { queryKey: CALENDAR_QUERY_KEY, type: 'active', stale: true },
          { cancelRefetch: false },
        );
      }
      return trackWrite(deleteWithUndo({ calendarStore, reloadEvents }, deletion));
    },
    [calendarStore, queryClient, reloadCalendarData],
  );
}
