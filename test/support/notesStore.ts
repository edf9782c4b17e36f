import type { Note } from '@/domain/note';
import { createFakeStorage } from '@/test/fakes/fakeStorage';

export function getKey({ id }: Note) {
  return `note:${id}`;
}

export function serializeNote(note: Note, version = 1) {
  return JSON.stringify({ version, state: note });
}

export function createStorageWithNotes(notes: Note[], otherRecords = {}) {
  const noteRecords = Object.fromEntries(notes.map((note) => [getKey(note), serializeNote(note)]));
  return createFakeStorage({ ...noteRecords, ...otherRecords });
}

/** Imports the store modules with the state of a new launch. */
export function launchNotesStore() {
  jest.resetModules();
  const store = jest.requireActual<typeof import('@/stores/notes')>('@/stores/notes');
  return {
    ...store,
    ...jest.requireActual<typeof import('@/stores/notesBackup')>('@/stores/notesBackup'),
    getNotes: () =>
      Object.values(store.useNotes.getState().notesById).sort((first, second) =>
        first.id.localeCompare(second.id),
      ),
    getStatus: store.useNotesStatus.getState,
  };
}
