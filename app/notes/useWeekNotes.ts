import { replaceEqualDeep } from '@tanstack/react-query';
import { useMemo } from 'react';

import { isDateInRange } from '@/domain/dateRange';
import type { NoteAnnotation } from '@/domain/dayAnnotations';
import type { LocalDate } from '@/domain/localDate';
import { sortNotes, type NotesById } from '@/domain/note';
import { getWeekRange } from '@/domain/week';
import { useNotes } from '@/stores/notes';
import type { NotesState } from '@/stores/notesStorage';

const NO_ANNOTATIONS: NoteAnnotation[] = [];

function createWeekSelector(weekStart: LocalDate): (state: NotesState) => NoteAnnotation[] {
  const weekRange = getWeekRange(weekStart);
  let lastNotesById: NotesById | undefined;
  let annotations = NO_ANNOTATIONS;
  return ({ notesById }) => {
    if (notesById === lastNotesById) return annotations;
    lastNotesById = notesById;
    const weekNotes = Object.values(notesById).filter(
      ({ date }) => date && isDateInRange(date, weekRange),
    );
    annotations = replaceEqualDeep(
      annotations,
      sortNotes(weekNotes, 'createdAt').flatMap(({ id, date, title }) =>
        date ? { id, date, title } : [],
      ),
    );
    return annotations;
  };
}

/** The result keeps its identity until its content changes. */
export function useWeekNotes(weekStart: LocalDate): readonly NoteAnnotation[] {
  return useNotes(useMemo(() => createWeekSelector(weekStart), [weekStart]));
}
