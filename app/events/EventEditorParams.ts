import type { CalendarEvent } from '@/domain/calendarEvent';
import type { PreservedFields } from '@/domain/eventDetails';
import type { DraftEdits, EventDraft } from '@/domain/eventDraft';
import type { LocalDate } from '@/domain/localDate';

/** The values that a new event takes from an existing or a deleted one. */
interface EventTemplate {
  draft: EventDraft;
  otherAlarmCount: number;
  preservedFields?: PreservedFields;
}

type DraftSource =
  | { mode: 'create'; date: LocalDate }
  | { mode: 'edit'; event: CalendarEvent }
  /** In `restore` mode, `template` is the only copy of a deleted event whose Undo failed. */
  | { mode: 'duplicate' | 'restore'; template: EventTemplate };

export type EventEditorParams = DraftSource & {
  /** Unsaved edits that the editor starts with. */
  edits?: DraftEdits;
  /** The editor was open when a change of time zone reloaded the app. */
  isRecovered?: boolean;
};
