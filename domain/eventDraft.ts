import { getTimingDates, type DeviceCalendar, type EventFields } from './calendarEvent';
import { getDefaultSeriesEndDate } from './draftRecurrence';
import { isEndBeforeStart, isTimingEqual } from './draftTiming';
import type { EventChanges, Recurrence } from './eventDetails';
import { normalizeOffsets } from './reminders';

/** The values of the editor's form. */
export interface EventDraft extends EventFields {
  alarmOffsets: number[];
  /** Set only for a new series. */
  recurrence?: Recurrence;
}

/** The fields that the user changed. The others follow the event on the device. */
export type DraftEdits = Partial<EventDraft>;

export type DraftError = 'titleMissing' | 'endBeforeStart' | 'seriesEndBeforeStart';

export function createDraft(
  { calendarId, title, timing, location, notes }: EventFields,
  alarmOffsets: readonly number[] = [],
): EventDraft {
  return {
    calendarId,
    title,
    timing,
    location,
    notes,
    alarmOffsets: normalizeOffsets(alarmOffsets),
  };
}

/** The fields of `draft` that differ from `original`. */
export function getDraftEdits(original: EventDraft, draft: EventDraft): DraftEdits {
  const edits: DraftEdits = {};
  for (const field of ['calendarId', 'title', 'location', 'notes'] as const) {
    if (draft[field] !== original[field]) edits[field] = draft[field];
  }
  if (!isTimingEqual(draft.timing, original.timing)) edits.timing = draft.timing;
  if (draft.alarmOffsets.join() !== original.alarmOffsets.join()) {
    edits.alarmOffsets = draft.alarmOffsets;
  }
  if (draft.recurrence) edits.recurrence = draft.recurrence;
  return edits;
}

export function hasEdits(edits: DraftEdits): boolean {
  return Object.keys(edits).length > 0;
}

export function trimDraft(draft: EventDraft): EventDraft {
  return { ...draft, title: draft.title.trim(), location: draft.location.trim() };
}

/** The update that turns the stored event `original` into `draft`. It never includes a rule. */
export function getEventChanges(original: EventDraft, draft: EventDraft): EventChanges {
  const { recurrence, ...changes } = getDraftEdits(trimDraft(original), trimDraft(draft));
  return changes;
}

/** Gives an all-day series without an end date the default one. */
export function boundAllDaySeries(draft: EventDraft): EventDraft {
  const { timing, recurrence } = draft;
  if (timing.kind !== 'allDay' || !recurrence || recurrence.endDate) return draft;
  const endDate = getDefaultSeriesEndDate(timing.startDate);
  return { ...draft, recurrence: { ...recurrence, endDate } };
}

/** The errors of `draft`, in the order of the form's rows. */
export function validateDraft({ title, timing, recurrence }: EventDraft): DraftError[] {
  const errors: DraftError[] = [];
  if (title.trim() === '') errors.push('titleMissing');
  if (isEndBeforeStart(timing)) errors.push('endBeforeStart');
  if (recurrence?.endDate && recurrence.endDate < getTimingDates(timing).startDate) {
    errors.push('seriesEndBeforeStart');
  }
  return errors;
}

/** The last used writable calendar that is displayed, else the closest match that is writable. */
export function getDefaultCalendar(
  calendars: readonly DeviceCalendar[],
  selectedCalendarIds: readonly string[],
  lastUsedCalendarId?: string,
): DeviceCalendar | undefined {
  const writable = calendars.filter(({ allowsModifications }) => allowsModifications);
  const visible = writable.filter(({ isHiddenBySystem }) => !isHiddenBySystem);
  const displayed = visible.filter(({ id }) => selectedCalendarIds.includes(id));
  const candidates = [displayed, visible].find(({ length }) => length > 0) ?? writable;
  return candidates.find(({ id }) => id === lastUsedCalendarId) ?? candidates[0];
}
