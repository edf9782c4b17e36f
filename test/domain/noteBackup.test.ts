import fc from 'fast-check';

import { parseBackup, selectNewerNotes, serializeBackup } from '@/domain/noteBackup';
import { splitNoteText } from '@/domain/noteText';
import backupV1 from '@/test/fixtures/storage/notesBackup.v1.json';
import { createNote } from '@/test/support/notes';

function createBackupText(noteOverrides: object) {
  const notes = [createNote(1), { ...createNote(2), ...noteOverrides }];
  return JSON.stringify({ ...backupV1, notes });
}

describe('parseBackup', () => {
  it('opens a version 1 file', () => {
    expect(parseBackup(JSON.stringify(backupV1))).toEqual(backupV1.notes);
  });

  it('returns what serializeBackup wrote', () => {
    const texts = fc.string({ unit: 'binary', maxLength: 160, size: 'max' });
    fc.assert(
      fc.property(texts, texts, (title, body) => {
        const note = createNote(1, splitNoteText({ title, body: `${body}.` }));
        expect(parseBackup(serializeBackup({ [note.id]: note }))).toEqual([note]);
      }),
    );
  });

  it('keeps text beyond the limits as overflow', () => {
    expect(parseBackup(createBackupText({ title: 't'.repeat(82) }))[1]).toMatchObject({
      title: 't'.repeat(80),
      overflow: { title: 'tt', body: '' },
    });
  });

  it.each([
    '',
    'null',
    '[]',
    'BEGIN:VCALENDAR',
    '{"version":1}',
    createBackupText({}).slice(0, -9),
  ])('refuses %j as notBackup', (text) => expect(parseBackup(text)).toBe('notBackup'));

  it('refuses a newer version', () => {
    expect(parseBackup('{"format":"weekleaf-notes","version":2}')).toBe('newerVersion');
  });

  it.each([
    ['an id that is no UUID', { id: '__proto__' }],
    ['a missing body', { body: undefined }],
    ['no text', { title: ' ', body: '' }],
    ['a date that does not exist', { date: '2027-02-30' }],
    ['an instant that does not exist', { updatedAt: '2027-13-01T00:00:00.000Z' }],
    ['more text than Android can read back', { body: 'x'.repeat(300_001) }],
  ])('refuses a file in which one note has %s', (_description, overrides) => {
    expect(parseBackup(createBackupText(overrides))).toBe('invalidNote');
  });
});

describe('selectNewerNotes', () => {
  it('selects the latest of several versions with one id', () => {
    const latest = createNote(1, { updatedAt: '2027-03-20T00:00:00.000Z' });
    expect(selectNewerNotes({}, [createNote(1), latest, createNote(1)])).toEqual([latest]);
  });
});
