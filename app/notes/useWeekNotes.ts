import type { NoteAnnotation } from '@/domain/dayAnnotations';
import type { LocalDate } from '@/domain/localDate';

const NO_ANNOTATIONS: NoteAnnotation[] = [];

// TODO: implement.
/** The result keeps its identity until its content changes. */
export function useWeekNotes(_weekStart: LocalDate): readonly NoteAnnotation[] {
  return NO_ANNOTATIONS;
}
