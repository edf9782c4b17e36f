import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';

import { getCalendarsQuery, useReloadCalendarData } from '@/app/calendars/calendarQueries';
import type { CalendarEvent } from '@/domain/calendarEvent';
import { i18n } from '@/locales/i18n';
import { useServices } from '@/services/Services';
import { showMessage } from '@/stores/snackbar';

import { getShortTitle } from './eventLabels';
import { askForDeleteScope } from './scopeDialogs';
import { reportDeleteFailure } from './undoableDeletion';
import { useDeleteWithUndo } from './useDeleteWithUndo';

/** Returns a stable function that confirms, deletes and offers Undo. It reports its own failures. */
export function useQuickDelete(): (event: CalendarEvent) => void {
  const { calendarStore, device } = useServices();
  const queryClient = useQueryClient();
  const reloadCalendarData = useReloadCalendarData();
  const deleteWithUndo = useDeleteWithUndo();
  const isConfirmingRef = useRef(false);

  return useCallback(
    (event) => {
      async function confirmAndDelete() {
        isConfirmingRef.current = true;
        let details, scope;
        try {
          details = await calendarStore.getEventDetails(event);
          scope = await askForDeleteScope(calendarStore, details);
        } finally {
          isConfirmingRef.current = false;
        }
        if (scope) await deleteWithUndo({ event: details.event, scope });
      }

      if (isConfirmingRef.current) return;
      device.playHapticFeedback('longPress');
      const calendars = queryClient.getQueryData(getCalendarsQuery(calendarStore).queryKey);
      if (calendars?.find(({ id }) => id === event.calendarId)?.allowsModifications === false) {
        showMessage(i18n.t('events.deletion.readOnly', { title: getShortTitle(event) }));
        return;
      }
      confirmAndDelete().catch((error: unknown) => {
        reportDeleteFailure(calendarStore, event, error);
        void reloadCalendarData();
      });
    },
    [calendarStore, device, queryClient, reloadCalendarData, deleteWithUndo],
  );
}
