import { useMemo, useState } from 'react';

import { useQuickDelete } from '@/app/events/useQuickDelete';
import { rootNavigation } from '@/app/navigation/routes';
import type { CalendarEvent } from '@/domain/calendarEvent';
import type { LocalDate } from '@/domain/localDate';

import { ignoreDuringPan } from './flip/panGuard';

export interface WeekActions {
  createEvent: (date: LocalDate) => void;
  openEvent: (event: CalendarEvent) => void;
  deleteEvent: (event: CalendarEvent) => void;
  openNote: (noteId: string) => void;
  openDaySheet: (date: LocalDate) => void;
  openBirthdaySheet: (weekStart: LocalDate) => void;
  openGoToDate: () => void;
  openTab: (screen: 'Birthdays' | 'Holidays' | 'SchoolHolidays' | 'Moon') => void;
  closeOverlay: () => void;
}

type WeekOverlay = { kind: 'daySheet' | 'birthdaySheet'; date: LocalDate } | { kind: 'goToDate' };

/** `actions` keeps its identity, so opening an overlay re-renders no page. */
export function useWeekActions(): { actions: WeekActions; overlay?: WeekOverlay } {
  const [overlay, setOverlay] = useState<WeekOverlay>();
  const quickDelete = useQuickDelete();
  const actions = useMemo((): WeekActions => {
    const closeOverlay = () => setOverlay(undefined);
    function createAction<Value = void>(action: (value: Value) => void) {
      return ignoreDuringPan((value: Value) => {
        closeOverlay();
        action(value);
      });
    }
    return {
      createEvent: createAction((date) =>
        rootNavigation.navigate('EventEditor', { mode: 'create', date }),
      ),
      openEvent: createAction((event) =>
        rootNavigation.navigate('EventEditor', { mode: 'edit', event }),
      ),
      deleteEvent: createAction(quickDelete),
      openNote: createAction((noteId) => rootNavigation.navigate('NoteEditor', { noteId })),
      openDaySheet: createAction((date) => setOverlay({ kind: 'daySheet', date })),
      openBirthdaySheet: createAction((date) => setOverlay({ kind: 'birthdaySheet', date })),
      openGoToDate: createAction(() => setOverlay({ kind: 'goToDate' })),
      openTab: createAction((screen) => rootNavigation.navigate('Tabs', { screen })),
      closeOverlay,
    };
  }, [quickDelete]);
  return { actions, overlay };
}
