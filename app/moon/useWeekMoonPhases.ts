import { useMemo } from 'react';

import type { MoonPhaseAnnotation } from '@/domain/dayAnnotations';
import type { LocalDate } from '@/domain/localDate';
import { computeMoonPhases } from '@/domain/moonPhases';
import { getWeekRange } from '@/domain/week';
import { useSettings } from '@/stores/settings';

/** The result keeps its identity until `weekStart` or a moon setting changes. */
export function useWeekMoonPhases(weekStart: LocalDate): readonly MoonPhaseAnnotation[] {
  const method = useSettings(({ moonOn, moonMethod }) => (moonOn ? moonMethod : undefined));
  return useMemo(() => {
    if (!method) return [];
    return computeMoonPhases(getWeekRange(weekStart), method);
  }, [weekStart, method]);
}
