import { useState } from 'react';

import type { DeviceCalendar } from '@/domain/calendarEvent';
import { createDefaultTiming } from '@/domain/draftTiming';
import {
  boundAllDaySeries,
  createDraft,
  getDefaultCalendar,
  getDraftEdits,
  type DraftEdits,
  type EventDraft,
} from '@/domain/eventDraft';
import { useServices } from '@/services/Services';
import { useSettings } from '@/stores/settings';

import type { EventEditorParams } from './EventEditorParams';
import type { StoredEvent } from './useStoredEvent';

function createInitialDraft(params: EventEditorParams): EventDraft {
  if (params.mode === 'edit') return createDraft(params.event);
  if (params.mode !== 'create') return params.template.draft;
  const timing = createDefaultTiming(params.date, Date.now());
  return createDraft({ calendarId: '', title: '', timing, location: '', notes: '' });
}

/**
 * The form's values. Only `edits` is state, so the fields that the user has not changed follow
 * `storedEvent` when its details arrive or another app changes it.
 */
export function useEventDraft(
  params: EventEditorParams,
  storedEvent: StoredEvent | undefined,
  calendars: readonly DeviceCalendar[],
) {
  const { calendarStore } = useServices();
  const [initialDraft] = useState(() => createInitialDraft(params));
  const [edits, setEdits] = useState(params.edits ?? {});
  const defaultCalendarId = useSettings(
    ({ selectedCalendarIds, lastUsedCalendarId }) =>
      getDefaultCalendar(calendars, selectedCalendarIds, lastUsedCalendarId)?.id ?? '',
  );

  const isNew = !storedEvent || storedEvent.externalChange === 'deletedElsewhere';
  const source = storedEvent
    ? createDraft(storedEvent.event, storedEvent.details?.alarmOffsets)
    : initialDraft;
  const isSourceWritable = calendars.some(
    ({ id, allowsModifications }) => id === source.calendarId && allowsModifications,
  );
  const original =
    isNew && !isSourceWritable ? { ...source, calendarId: defaultCalendarId } : source;
  const draft = { ...original, ...edits };

  return {
    /** Whether saving creates an event. */
    isNew,
    /** `draft` without `edits`. */
    original,
    edits,
    draft: calendarStore.requiresAllDaySeriesEndDate ? boundAllDaySeries(draft) : draft,
    changeDraft: (changes: DraftEdits) =>
      setEdits((current) => getDraftEdits(original, { ...original, ...current, ...changes })),
  };
}

export type DraftState = ReturnType<typeof useEventDraft>;
