import { createLocalDate } from '@/domain/localDate';
import type { Note } from '@/domain/note';
import { createNote } from '@/test/support/notes';
import {
  createStorageWithNotes,
  getKey,
  launchNotesStore,
  serializeNote,
} from '@/test/support/notesStore';

const OLDER = { body: 'Older', updatedAt: '2027-03-10T08:00:00.000Z' };
const NEWER = { body: 'Newer', updatedAt: '2027-03-20T08:00:00.000Z' };

function createPickedFile(content: string) {
  return { fileName: 'notes.json', byteCount: content.length, readText: async () => content };
}

function createPickedBackup(notes: Note[]) {
  return createPickedFile(JSON.stringify({ format: 'weekleaf-notes', version: 1, notes }));
}

async function launchWithStorage({ storage }: ReturnType<typeof createStorageWithNotes>) {
  const store = launchNotesStore();
  await store.hydrateNotes(storage);
  return store;
}

it('restores a backup on an empty device', async () => {
  const notes = [createNote(1, { date: createLocalDate(2027, 4, 1) }), createNote(2)];
  const source = await launchWithStorage(createStorageWithNotes(notes));
  const { fileName, content } = source.createBackupFile(createLocalDate(2027, 3, 31));
  expect(fileName).toBe('weekleaf-notes-2027-03-31.json');

  const fakeStorage = createStorageWithNotes([]);
  await (await launchWithStorage(fakeStorage)).restoreBackupFile(createPickedFile(content));
  expect((await launchWithStorage(fakeStorage)).getNotes()).toEqual(notes);
});

it('merges by id, keeps the newer version and deletes nothing', async () => {
  const fakeStorage = createStorageWithNotes([1, 2, 3].map((index) => createNote(index)));
  const store = await launchWithStorage(fakeStorage);
  const file = createPickedBackup([createNote(2, OLDER), createNote(3, NEWER), createNote(4)]);
  expect(await store.restoreBackupFile(file)).toEqual({
    addedCount: 1,
    updatedCount: 1,
    unchangedCount: 1,
    skippedCount: 0,
    isStored: true,
  });
  expect((await launchWithStorage(fakeStorage)).getNotes()).toEqual([
    createNote(1),
    createNote(2),
    createNote(3, NEWER),
    createNote(4),
  ]);
});

it('replaces a corrupt record, but not one that may be newer', async () => {
  const [corrupt, newer, unread] = [createNote(1), createNote(2), createNote(3)];
  const fakeStorage = createStorageWithNotes([{ ...unread, ...NEWER }], {
    [getKey(corrupt)]: '{',
    [getKey(newer)]: serializeNote(newer, 2),
  });
  fakeStorage.setFaults({ readPrefix: getKey(unread) });
  const store = await launchWithStorage(fakeStorage);
  const result = await store.restoreBackupFile(createPickedBackup([corrupt, newer, unread]));
  expect(result).toMatchObject({ addedCount: 1, skippedCount: 2 });
  expect(store.getStatus().loadFailures.has(corrupt.id)).toBe(false);
  expect(Object.fromEntries(fakeStorage.records)).toMatchObject({
    [`backup:${getKey(corrupt)}:1`]: '{',
    [getKey(corrupt)]: serializeNote(corrupt),
    [getKey(newer)]: serializeNote(newer, 2),
    [getKey(unread)]: serializeNote({ ...unread, ...NEWER }),
  });
});

it.each([
  ['tooLarge', { ...createPickedBackup([createNote(2)]), byteCount: 100_000_001 }],
  ['fileUnreadable', { ...createPickedFile(''), readText: () => Promise.reject(new Error('EIO')) }],
  ['invalidNote', createPickedBackup([createNote(2), createNote(3, { id: '3' })])],
])('refuses a file as %s and changes nothing', async (expectedFailure, file) => {
  const fakeStorage = createStorageWithNotes([createNote(1)]);
  const store = await launchWithStorage(fakeStorage);
  expect(await store.restoreBackupFile(file)).toBe(expectedFailure);
  await store.flushNotes();
  expect(store.getNotes()).toEqual([createNote(1)]);
  expect([...fakeStorage.records.values()]).toEqual([serializeNote(createNote(1))]);
});

it('reports a restore that could not be stored', async () => {
  const fakeStorage = createStorageWithNotes([]);
  const store = await launchWithStorage(fakeStorage);
  fakeStorage.setFaults({ writePrefix: '' });
  const result = await store.restoreBackupFile(createPickedBackup([createNote(1)]));
  expect(result).toMatchObject({ addedCount: 1, isStored: false });
});
