import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { Note } from '@/domain/note';
import type { KeyValueStorage } from '@/services/KeyValueStorage';

import { createDetachedStorage } from './guardedStorage';
import { noteFormat } from './notesRecords';
import {
  createNotesStorage,
  type NotesState,
  type NotesStorage,
  type NotesStorageStatus,
} from './notesStorage';

export const useNotes = create<NotesState>()(
  persist(() => ({ notesById: {} }), {
    name: 'notes',
    version: noteFormat.version,
    storage: createDetachedStorage<NotesState>(),
    skipHydration: true,
    merge: (stored, current) => ({
      notesById: { ...(stored as NotesState).notesById, ...current.notesById },
    }),
  }),
);

export interface NotesStatus extends NotesStorageStatus {
  /** `failed` means that the stored keys could not be listed. */
  hydration: 'pending' | 'complete' | 'failed';
}

export const useNotesStatus = create<NotesStatus>(() => ({
  hydration: 'pending',
  loadFailures: new Map(),
  hasWriteFailure: false,
}));

/** The number of notes that a retry may load. */
export function countFailedReads({ loadFailures }: NotesStatus): number {
  return [...loadFailures.values()].filter((failure) => failure === 'readFailed').length;
}

let notesStorage: NotesStorage | undefined;
let runningHydration: Promise<void> | undefined;

async function runHydration(): Promise<void> {
  const wasComplete = useNotesStatus.getState().hydration === 'complete';
  if (!wasComplete) useNotesStatus.setState({ hydration: 'pending' });
  await useNotes.persist.rehydrate();
  const isComplete = wasComplete || useNotes.persist.hasHydrated();
  useNotesStatus.setState({ hydration: isComplete ? 'complete' : 'failed' });
  // `persist` writes after every update, which stores the changes that were made before the read.
  useNotes.setState((state) => state);
}

/** Loads the stored notes that are not loaded yet, so a second call is a retry. Never rejects. */
export function hydrateNotes(storage: KeyValueStorage): Promise<void> {
  if (!notesStorage) {
    notesStorage = createNotesStorage(storage, (status) => useNotesStatus.setState(status));
    useNotes.persist.setOptions({ storage: notesStorage });
  }
  runningHydration ??= runHydration().finally(() => (runningHydration = undefined));
  return runningHydration;
}

/** Adds `notes`, replacing those with the same ids. */
export function saveNotes(notes: readonly Note[]): void {
  const notesById = { ...useNotes.getState().notesById };
  for (const note of notes) notesById[note.id] = note;
  useNotes.setState({ notesById });
}

export function deleteNote(noteId: string): void {
  const { [noteId]: deletedNote, ...notesById } = useNotes.getState().notesById;
  if (!deletedNote) return;
  notesStorage?.markDeleted(noteId);
  useNotes.setState({ notesById });
}

/** Retries failed writes and resolves to true if every change is stored. Never rejects. */
export async function flushNotes(): Promise<boolean> {
  return notesStorage?.flushChanges() ?? Object.keys(useNotes.getState().notesById).length === 0;
}
