import { useMemo } from 'react';

import { useFormatters } from '@/components/useFormatters';
import type { SchoolHolidayAnnotation } from '@/domain/dayAnnotations';
import type { LocalDate } from '@/domain/localDate';
import { findSchoolHolidays } from '@/domain/schoolHolidays';
import { getWeekRange } from '@/domain/week';
import { useSettings } from '@/stores/settings';

import { loadSchoolHolidayTable } from './loadSchoolHolidayTable';

/** The result keeps its identity until `weekStart`, the language or a school setting changes. */
export function useWeekSchoolHolidays(weekStart: LocalDate): readonly SchoolHolidayAnnotation[] {
  const { language } = useFormatters();
  const regionCode = useSettings(({ schoolOn, schoolRegion }) =>
    schoolOn ? schoolRegion : undefined,
  );
  return useMemo(() => {
    if (!regionCode) return [];
    return findSchoolHolidays(loadSchoolHolidayTable(), regionCode, getWeekRange(weekStart)).map(
      ({ startDate, endDate, name }) => ({ startDate, endDate, name: name[language] }),
    );
  }, [weekStart, regionCode, language]);
}
