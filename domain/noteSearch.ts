import type { Note } from './note';
import { createSearchPredicate, normalizeSearchText } from './searchText';

const normalizedTexts = new WeakMap<Note, string>();

/** Cached per `Note` object. */
export function getNormalizedText(note: Note): string {
  const text = normalizedTexts.get(note) ?? normalizeSearchText(`${note.title}\n${note.body}`);
  normalizedTexts.set(note, text);
  return text;
}

/** The notes whose title and body together contain every word of `query`. */
export function filterNotes(notes: readonly Note[], query: string): readonly Note[] {
  if (query.trim() === '') return notes;
  const matchesQuery = createSearchPredicate(query);
  return notes.filter((note) => matchesQuery(getNormalizedText(note)));
}
