import * as v from 'valibot';

import { compareStrings } from './compareStrings';
import { localDateSchema } from './localDateSchema';

/** The form of `Date.prototype.toISOString`, in which string comparison is chronological. */
const instantSchema = v.pipe(
  v.string(),
  v.length('0000-00-00T00:00:00.000Z'.length),
  v.check((text) => new Date(text).toJSON() === text, 'Expected an ISO 8601 instant in UTC'),
);

export const noteSchema = v.object({
  id: v.pipe(v.string(), v.uuid()),
  title: v.string(),
  body: v.string(),
  /** The input beyond the limits of `title` and `body`. Only the editor displays it. */
  overflow: v.optional(v.object({ title: v.string(), body: v.string() })),
  date: v.optional(localDateSchema),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export type Note = v.InferOutput<typeof noteSchema>;

export type NotesById = Record<string, Note>;

/** Returns a copy of `notes` with the latest `field` first. */
export function sortNotes(notes: readonly Note[], field: 'createdAt' | 'updatedAt'): Note[] {
  return [...notes].sort(
    (first, second) =>
      compareStrings(second[field], first[field]) || compareStrings(first.id, second.id),
  );
}
