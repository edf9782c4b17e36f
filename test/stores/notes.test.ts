import fc from 'fast-check';

import noteV1 from '@/test/fixtures/storage/note.v1.json';
import { createNote } from '@/test/support/notes';
import {
  createStorageWithNotes,
  getKey,
  launchNotesStore,
  serializeNote,
} from '@/test/support/notesStore';

const [first, second, third] = [createNote(1), createNote(2), createNote(3)];
let store = launchNotesStore();

beforeEach(() => {
  store = launchNotesStore();
});

describe('reading', () => {
  it('opens a version 1 record', async () => {
    const { storage } = createStorageWithNotes([], {
      [`note:${noteV1.state.id}`]: JSON.stringify(noteV1),
      settings: '{}',
    });
    await store.hydrateNotes(storage);
    expect(store.getNotes()).toEqual([noteV1.state]);
    expect(store.getStatus()).toMatchObject({ hydration: 'complete', loadFailures: new Map() });
  });

  it('lets a timer run between batches, and writes nothing', async () => {
    const notes = Array.from({ length: 60 }, (_, index) => createNote(index));
    const { storage } = createStorageWithNotes(notes);
    const multiGet = jest.spyOn(storage, 'multiGet');
    const setItem = jest.spyOn(storage, 'setItem');
    const hydration = store.hydrateNotes(storage);
    await new Promise((resolve) => setTimeout(resolve));
    expect(multiGet).toHaveBeenCalledTimes(1);
    await hydration;
    await store.flushNotes();
    expect(store.getNotes()).toEqual(notes);
    expect(setItem).not.toHaveBeenCalled();
  });

  it('writes nothing until the keys could be listed', async () => {
    const { storage, records, setFaults } = createStorageWithNotes([first]);
    setFaults({ readPrefix: '' });
    await store.hydrateNotes(storage);
    store.saveNotes([second]);
    expect(await store.flushNotes()).toBe(false);
    expect(store.getStatus()).toMatchObject({ hydration: 'failed', hasWriteFailure: true });
    expect([...records.values()]).toEqual([serializeNote(first)]);

    setFaults({});
    await store.hydrateNotes(storage);
    expect(await store.flushNotes()).toBe(true);
    expect(store.getNotes()).toEqual([first, second]);
    expect([...records.values()]).toEqual([serializeNote(first), serializeNote(second)]);
  });

  it('keeps a note that fails to load, and loads it on retry', async () => {
    const { storage, records, setFaults } = createStorageWithNotes([first, second, third]);
    setFaults({ readPrefix: getKey(second) });
    await store.hydrateNotes(storage);
    expect(store.getNotes()).toEqual([first, third]);
    expect(store.getStatus().loadFailures).toEqual(new Map([[second.id, 'readFailed']]));

    const editedNote = { ...first, body: 'Edited' };
    store.saveNotes([editedNote]);
    store.deleteNote(second.id);
    store.deleteNote(third.id);
    await store.flushNotes();
    expect(records.get(getKey(second))).toBe(serializeNote(second));

    setFaults({});
    await store.hydrateNotes(storage);
    expect(store.getNotes()).toEqual([editedNote, second]);
    expect(store.getStatus().loadFailures.size).toBe(0);
  });

  it.each([
    ['truncated JSON', serializeNote(second).slice(0, 70), 'corrupt'],
    ['an empty value', '', 'corrupt'],
    ['missing fields', '{"version":1,"state":{"title":"A"}}', 'corrupt'],
    ['the id of another note', serializeNote({ ...first, body: 'Other' }), 'corrupt'],
    ['a newer version', serializeNote(second, 2), 'newerVersion'],
  ])('keeps a record with %s and backs it up once', async (_description, text, expectedFailure) => {
    const { storage, records } = createStorageWithNotes([first], { [getKey(second)]: text });
    await launchNotesStore().hydrateNotes(storage);
    await store.hydrateNotes(storage);
    store.saveNotes([third]);
    await store.flushNotes();
    expect(store.getNotes()).toEqual([first, third]);
    expect(store.getStatus().loadFailures).toEqual(new Map([[second.id, expectedFailure]]));
    expect(Object.fromEntries(records)).toEqual({
      [getKey(first)]: serializeNote(first),
      [getKey(second)]: text,
      [`backup:${getKey(second)}:1`]: text,
      [getKey(third)]: serializeNote(third),
    });
  });

  it('stores notes that were added before and during hydration', async () => {
    const { storage, records } = createStorageWithNotes([first]);
    store.saveNotes([second]);
    expect(await store.flushNotes()).toBe(false);
    const hydration = store.hydrateNotes(storage);
    store.saveNotes([third]);
    await hydration;
    expect(await store.flushNotes()).toBe(true);
    expect(store.getNotes()).toEqual([first, second, third]);
    expect(records.size).toBe(3);
  });
});

describe('writing', () => {
  it('writes only the changed note, and coalesces a burst of changes', async () => {
    const { storage } = createStorageWithNotes([first, second, third]);
    await store.hydrateNotes(storage);
    const setItem = jest.spyOn(storage, 'setItem');
    for (const body of ['a', 'ab', 'abc']) store.saveNotes([{ ...second, body }]);
    await store.flushNotes();
    expect(setItem.mock.calls).toEqual([
      [getKey(second), serializeNote({ ...second, body: 'abc' })],
    ]);
  });

  it('removes a key only on an explicit delete', async () => {
    const { storage, records } = createStorageWithNotes([first, second]);
    await store.hydrateNotes(storage);
    store.deleteNote(first.id);
    store.useNotes.setState({ notesById: {} });
    store.useNotes.persist.clearStorage();
    await store.flushNotes();
    expect([...records.keys()]).toEqual([getKey(second)]);
  });

  it('reports a failed write, keeps both versions and retries', async () => {
    const { storage, records, setFaults } = createStorageWithNotes([first]);
    await store.hydrateNotes(storage);
    setFaults({ writePrefix: '' });
    const editedNote = { ...first, body: 'Edited' };
    store.saveNotes([editedNote]);
    expect(await store.flushNotes()).toBe(false);
    await store.hydrateNotes(storage);
    expect(await store.flushNotes()).toBe(false);
    expect(store.getStatus().hasWriteFailure).toBe(true);
    expect(store.getNotes()).toEqual([editedNote]);
    expect(records.get(getKey(first))).toBe(serializeNote(first));

    setFaults({});
    expect(await store.flushNotes()).toBe(true);
    expect(store.getStatus().hasWriteFailure).toBe(false);
    expect(records.get(getKey(first))).toBe(serializeNote(editedNote));
  });

  it('stores the final state after any sequence of edits, deletes, undos and failures', async () => {
    const operations = fc.record({
      kind: fc.constantFrom('edit', 'delete', 'undo', 'fail', 'recover'),
      note: fc.constantFrom(first, second, third),
      microtaskCount: fc.nat(8),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(operations, { maxLength: 40, size: 'max' }), async (sequence) => {
        const { storage, records, setFaults } = createStorageWithNotes([first, second]);
        const expectedRecords = new Map(records);
        store = launchNotesStore();
        await store.hydrateNotes(storage);
        for (const [index, { kind, note, microtaskCount }] of sequence.entries()) {
          if (kind === 'fail' || kind === 'recover') {
            setFaults(kind === 'fail' ? { writePrefix: getKey(note) } : {});
          } else if (kind === 'delete') {
            store.deleteNote(note.id);
            expectedRecords.delete(getKey(note));
          } else {
            const savedNote = kind === 'undo' ? note : { ...note, body: `Edit ${index}` };
            store.saveNotes([savedNote]);
            expectedRecords.set(getKey(note), serializeNote(savedNote));
          }
          for (let count = 0; count < microtaskCount; count += 1) await Promise.resolve();
        }
        setFaults({});
        expect(await store.flushNotes()).toBe(true);
        expect(records).toEqual(expectedRecords);
      }),
    );
  });
});
