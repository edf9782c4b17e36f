import type { MoonPhaseAnnotation } from '@/domain/dayAnnotations';
import type { LocalDate } from '@/domain/localDate';

const NO_ANNOTATIONS: MoonPhaseAnnotation[] = [];

// TODO: implement.
/** The result keeps its identity until its content changes. */
export function useWeekMoonPhases(_weekStart: LocalDate): readonly MoonPhaseAnnotation[] {
  return NO_ANNOTATIONS;
}
