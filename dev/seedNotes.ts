import * as v from 'valibot';

import { MINUTE_MS } from '@/domain/localDate';
import { noteSchema } from '@/domain/note';
import { splitNoteText } from '@/domain/noteText';
import type { KeyValueStorage } from '@/services/KeyValueStorage';
import { writeNote } from '@/stores/notesRecords';

import type { DevNote } from './DevScenario';

const FIRST_NOTE_AGE_MS = 47 * MINUTE_MS;
const AGE_INCREMENT_MS = 1_700 * MINUTE_MS;

/** Stores `notes` with decreasing `updatedAt`, so that the list shows them in the given order. */
export async function seedNotes(storage: KeyValueStorage, notes: DevNote[]): Promise<void> {
  const latestMs = Date.now() - FIRST_NOTE_AGE_MS;
  await Promise.all(
    notes.map(({ date, ...text }, index) => {
      const updatedAt = new Date(latestMs - index * AGE_INCREMENT_MS).toISOString();
      const id = crypto.randomUUID();
      const note = { id, ...splitNoteText(text), date, createdAt: updatedAt, updatedAt };
      return writeNote(storage, v.parse(noteSchema, note));
    }),
  );
}
