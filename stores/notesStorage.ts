import type { PersistStorage } from 'zustand/middleware';

import type { Note, NotesById } from '@/domain/note';
import type { KeyValueStorage } from '@/services/KeyValueStorage';

import {
  getNoteKey,
  listNoteIds,
  noteFormat,
  readNotes,
  writeNote,
  type NoteLoadFailure,
} from './notesRecords';

export interface NotesState {
  /** A `Note` object is replaced only when that note changes. */
  notesById: NotesById;
}

export interface NotesStorageStatus {
  /** The stored notes that are absent from `notesById`, by id. */
  loadFailures: ReadonlyMap<string, NoteLoadFailure>;
  /** The state has a change that could not be stored. */
  hasWriteFailure: boolean;
}

export interface NotesStorage extends PersistStorage<NotesState> {
  /** Allows the next write to remove the key of `noteId`, if the state no longer has that note. */
  markDeleted: (noteId: string) => void;
  /** Retries failed writes and resolves to true if every change is stored. Never rejects. */
  flushChanges: () => Promise<boolean>;
}

/**
 * A `PersistStorage` with one key per note. It writes only changed notes, and a note's absence from
 * the state never removes its key, so a note that failed to load stays stored.
 */
export function createNotesStorage(
  storage: KeyValueStorage,
  onStatusChange: (status: Partial<NotesStorageStatus>) => void,
): NotesStorage {
  const storedNotes = new Map<string, Note>();
  const deletedIds = new Set<string>();
  let notesById: NotesById = {};
  let isWritable = false;
  let lastFlush = Promise.resolve(true);
  let isFlushQueued = false;

  async function writeChanges(): Promise<boolean> {
    let hasWriteFailure = false;
    // Removals run first, because they free space for the writes.
    for (const noteId of [...deletedIds, ...Object.keys(notesById)]) {
      const note = notesById[noteId];
      if (note) deletedIds.delete(noteId);
      const isChanged = note ? note !== storedNotes.get(noteId) : deletedIds.has(noteId);
      if (!isChanged) continue;
      if (!isWritable || !(await writeChange(noteId, note))) hasWriteFailure = true;
    }
    onStatusChange({ hasWriteFailure });
    return !hasWriteFailure;
  }

  async function writeChange(noteId: string, note: Note | undefined): Promise<boolean> {
    try {
      if (note) {
        await writeNote(storage, note);
        storedNotes.set(noteId, note);
      } else {
        await storage.removeItem(getNoteKey(noteId));
        storedNotes.delete(noteId);
        deletedIds.delete(noteId);
      }
      return true;
    } catch {
      return false;
    }
  }

  /** One flush runs at a time. The changes that arrive meanwhile share the next one. */
  function flushChanges(): Promise<boolean> {
    if (isFlushQueued) return lastFlush;
    isFlushQueued = true;
    lastFlush = lastFlush.then(() => {
      isFlushQueued = false;
      return writeChanges();
    });
    return lastFlush;
  }

  return {
    /** Returns the notes that no earlier call returned. Rejects if the keys cannot be listed. */
    async getItem() {
      const noteIds = await listNoteIds(storage);
      isWritable = true;
      const unloadedIds = noteIds.filter((id) => !storedNotes.has(id) && !notesById[id]);
      const loadedNotes: NotesById = {};
      const loadFailures = new Map<string, NoteLoadFailure>();
      for (const [noteId, result] of await readNotes(storage, unloadedIds)) {
        if (typeof result === 'string') {
          loadFailures.set(noteId, result);
        } else {
          loadedNotes[noteId] = result;
          storedNotes.set(noteId, result);
        }
      }
      onStatusChange({ loadFailures });
      return { state: { notesById: loadedNotes }, version: noteFormat.version };
    },
    setItem(_name, { state }) {
      notesById = state.notesById;
      void flushChanges();
    },
    // `persist.clearStorage` is not an explicit delete of a note.
    removeItem: () => undefined,
    markDeleted: (noteId) => void deletedIds.add(noteId),
    flushChanges,
  };
}
