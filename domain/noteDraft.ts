import type { Note } from './note';
import { joinNoteText, splitNoteText, type NoteText } from './noteText';

/** The editor's input, which may be blank or exceed the limits. */
export type NoteDraft = NoteText & Pick<Note, 'id' | 'date'>;

export function toNoteDraft(note: Note): NoteDraft {
  return { id: note.id, date: note.date, ...joinNoteText(note) };
}

/**
 * `updatedAt` never decreases, even if the device's clock does. Otherwise a restore would replace
 * the edit with an earlier version.
 */
export function applyNoteDraft(draft: NoteDraft, previous: Note | undefined, nowMs: number): Note {
  const now = new Date(nowMs).toISOString();
  return {
    id: draft.id,
    ...splitNoteText(draft),
    date: draft.date,
    createdAt: previous?.createdAt ?? now,
    updatedAt: previous && previous.updatedAt > now ? previous.updatedAt : now,
  };
}
