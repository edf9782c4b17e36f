import type { HolidayAnnotation } from '@/domain/dayAnnotations';
import type { LocalDate } from '@/domain/localDate';

const NO_ANNOTATIONS: HolidayAnnotation[] = [];

// TODO: implement.
/** The result keeps its identity until its content changes. */
export function useWeekHolidays(_weekStart: LocalDate): readonly HolidayAnnotation[] {
  return NO_ANNOTATIONS;
}
