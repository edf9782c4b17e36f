import * as v from 'valibot';

import { noteSchema, sortNotes, type Note, type NotesById } from './note';
import { isBlankText, isStorableText, joinNoteText, splitNoteText } from './noteText';

const BACKUP_FORMAT = 'weekleaf-notes';
const BACKUP_VERSION = 1;

const headerSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.looseObject({ format: v.literal(BACKUP_FORMAT), version: v.number() }),
);

/** A file may have been edited, so each note is split at the limits as the editor's input is. */
const backupNotesSchema = v.array(
  v.pipe(
    noteSchema,
    v.check((note) => isStorableText(joinNoteText(note)) && !isBlankText(joinNoteText(note))),
    v.transform(({ overflow, ...note }): Note => ({
      ...note,
      ...splitNoteText(joinNoteText({ ...note, overflow })),
    })),
  ),
);

export type BackupFailure = 'notBackup' | 'newerVersion' | 'invalidNote';

export function serializeBackup(notesById: NotesById): string {
  const notes = sortNotes(Object.values(notesById), 'updatedAt');
  return JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, notes }, null, 2);
}

/** Returns every note of `text`, or the reason why the file is refused as a whole. */
export function parseBackup(text: string): Note[] | BackupFailure {
  const header = v.safeParse(headerSchema, text);
  if (!header.success) return 'notBackup';
  if (header.output.version > BACKUP_VERSION) return 'newerVersion';
  const notes = v.safeParse(backupNotesSchema, header.output.notes, { abortEarly: true });
  return notes.success ? notes.output : 'invalidNote';
}

/** The `backupNotes` that are absent from `notesById` or have a later `updatedAt`. */
export function selectNewerNotes(notesById: NotesById, backupNotes: readonly Note[]): Note[] {
  const newerNotes = new Map<string, Note>();
  for (const note of backupNotes) {
    const existingNote = newerNotes.get(note.id) ?? notesById[note.id];
    if (!existingNote || note.updatedAt > existingNote.updatedAt) newerNotes.set(note.id, note);
  }
  return [...newerNotes.values()];
}
