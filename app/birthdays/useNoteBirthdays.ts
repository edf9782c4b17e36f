import { replaceEqualDeep } from '@tanstack/react-query';

import { parseNoteBirthdays, type Birthday } from '@/domain/birthday';
import type { Note, NotesById } from '@/domain/note';
import { joinNoteText } from '@/domain/noteText';
import { useNotes } from '@/stores/notes';

const birthdaysByNote = new WeakMap<Note, Birthday[]>();
let latestBirthdays: Birthday[] = [];

function getNoteBirthdays(note: Note): Birthday[] {
  let birthdays = birthdaysByNote.get(note);
  if (!birthdays) {
    const { title, body } = joinNoteText(note);
    birthdays = [...parseNoteBirthdays(title), ...parseNoteBirthdays(body)];
    birthdaysByNote.set(note, birthdays);
  }
  return birthdays;
}

function selectBirthdays({ notesById }: { notesById: NotesById }): Birthday[] {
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
