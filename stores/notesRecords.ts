import { noteSchema, type Note } from '@/domain/note';
import type { KeyValueStorage } from '@/services/KeyValueStorage';
import {
  backUpRecord,
  parseRecord,
  serializeRecord,
  type RecordFormat,
} from '@/services/versionedRecord';

const KEY_PREFIX = 'note:';
/** About 250 kB of JSON if every note has the full length. */
const READ_BATCH_SIZE = 25;

export const noteFormat: RecordFormat<Note> = { version: 1, schema: noteSchema };

/** A backup key holds the text of a `corrupt` or `newerVersion` record. */
export type NoteLoadFailure = 'readFailed' | 'corrupt' | 'newerVersion';

export function getNoteKey(noteId: string): string {
  return KEY_PREFIX + noteId;
}

export function writeNote(storage: KeyValueStorage, note: Note): Promise<void> {
  return storage.setItem(getNoteKey(note.id), serializeRecord(note, noteFormat));
}

export async function listNoteIds(storage: KeyValueStorage): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return keys
    .filter((key) => key.startsWith(KEY_PREFIX))
    .map((key) => key.slice(KEY_PREFIX.length));
}

async function readNote(
  storage: KeyValueStorage,
  noteId: string,
  prefetchedText: string | null | undefined,
): Promise<Note | NoteLoadFailure> {
  const key = getNoteKey(noteId);
  try {
    const text = prefetchedText ?? (await storage.getItem(key));
    if (text === null) return 'readFailed';
    const record = parseRecord(text, noteFormat);
    if (record.status === 'valid' && record.state.id === noteId) return record.state;
    await backUpRecord(storage, key, text);
    return record.status === 'newerVersion' ? 'newerVersion' : 'corrupt';
  } catch {
    return 'readFailed';
  }
}

/** Reads in batches and yields to the event loop between them. Never rejects. */
export async function readNotes(
  storage: KeyValueStorage,
  noteIds: string[],
): Promise<Map<string, Note | NoteLoadFailure>> {
  const results = new Map<string, Note | NoteLoadFailure>();
  for (let startIndex = 0; startIndex < noteIds.length; startIndex += READ_BATCH_SIZE) {
    if (startIndex > 0) await new Promise((resolve) => setTimeout(resolve));
    const batchIds = noteIds.slice(startIndex, startIndex + READ_BATCH_SIZE);
    // One unreadable value rejects the whole batch. `readNote` then reads each key separately.
    const textsByKey = new Map(await storage.multiGet(batchIds.map(getNoteKey)).catch(() => []));
    for (const noteId of batchIds) {
      results.set(noteId, await readNote(storage, noteId, textsByKey.get(getNoteKey(noteId))));
    }
  }
  return results;
}
