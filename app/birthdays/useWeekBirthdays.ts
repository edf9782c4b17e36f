import type { BirthdayAnnotation } from '@/domain/dayAnnotations';
import type { LocalDate } from '@/domain/localDate';

const NO_ANNOTATIONS: BirthdayAnnotation[] = [];

// TODO: implement.
/** The result keeps its identity until its content changes. */
export function useWeekBirthdays(_weekStart: LocalDate): readonly BirthdayAnnotation[] {
  return NO_ANNOTATIONS;
}
