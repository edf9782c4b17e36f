import type { SchoolHolidayAnnotation } from '@/domain/dayAnnotations';
import type { LocalDate } from '@/domain/localDate';

const NO_ANNOTATIONS: SchoolHolidayAnnotation[] = [];

// TODO: implement.
/** The result keeps its identity until its content changes. */
export function useWeekSchoolHolidays(_weekStart: LocalDate): readonly SchoolHolidayAnnotation[] {
  return NO_ANNOTATIONS;
}
