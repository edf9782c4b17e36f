import { useMemo } from 'react';
import { create } from 'zustand';

import type { CalendarEvent } from '@/domain/calendarEvent';
import { isRemovedBy, type EventDeletion } from '@/domain/eventDeletion';

const usePendingDeletions = create<{ deletions: EventDeletion[] }>(() => ({ deletions: [] }));

/** Hides the events that `deletion` removes. Returns the function that shows them again. */
export function addPendingDeletion(deletion: EventDeletion): () => void {
  usePendingDeletions.setState(({ deletions }) => ({ deletions: [...deletions, deletion] }));
  return () =>
    usePendingDeletions.setState(({ deletions }) => ({
      deletions: deletions.filter((pendingDeletion) => pendingDeletion !== deletion),
    }));
}

export function hasPendingDeletion(eventId: string): boolean {
  return usePendingDeletions.getState().deletions.some(({ event }) => event.id === eventId);
}

/** `events` without those whose deletion is pending. Returns `events` itself if none is. */
export function useVisibleEvents(events: readonly CalendarEvent[]): readonly CalendarEvent[] {
  const { deletions } = usePendingDeletions();
  return useMemo(() => {
    if (deletions.length === 0) return events;
    const visibleEvents = events.filter(
      (event) => !deletions.some((deletion) => isRemovedBy(event, deletion)),
    );
    return visibleEvents.length === events.length ? events : visibleEvents;
  }, [events, deletions]);
}
