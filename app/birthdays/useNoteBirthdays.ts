import { replaceEqualDeep } from '@tanstack/react-query';

import { parseNoteBirthdays, type Birthday } from '@/domain/birthday';
import type { Note } from '@/domain/note';
import { useNotes } from '@/stores/notes';

const birthdaysByNote = new WeakMap<Note, Birthday[]>();
let latestBirthdays: Birthday[] = [];

function getNoteBirthdays(note: Note): Birthday[] {
  let birthdays = birthdaysByNote.get(note);
  if (!birthdays) {
    birthdays = [note.title, note.body].flatMap((text) => parseNoteBirthdays(text));
    birthdaysByNote.set(note, birthdays);
  }
  return birthdays;
}

function selectBirthdays({ notesById }: { notesById: Record<string, Note> }): Birthday[] {
  const birthdays = Object.values(notesById).flatMap(getNoteBirthdays);
  latestBirthdays = replaceEqualDeep(latestBirthdays, birthdays);
  return latestBirthdays;
}

/**
 * The birthdays in the app's notes. An edit parses only the edited note, and the result keeps its
 * identity until a birthday changes.
 */
export function useNoteBirthdays(): readonly Birthday[] {
  return useNotes(selectBirthdays);
}
