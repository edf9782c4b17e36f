import { useQueries } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import { useFormatters } from '@/components/useFormatters';
import { isDateInRange } from '@/domain/dateRange';
import type { HolidayAnnotation } from '@/domain/dayAnnotations';
import { isShownInWeek, selectRegionHolidays, type Holiday } from '@/domain/holiday';
import { getDateParts, type LocalDate } from '@/domain/localDate';
import { getWeekEnd, getWeekRange } from '@/domain/week';
import { useServices } from '@/services/Services';
import { useSettings } from '@/stores/settings';

import { getHolidayNames } from './getHolidayNames';
import { getHolidaysQuery } from './holidayQueries';

/** The result keeps its identity until its content changes. */
export function useWeekHolidays(weekStart: LocalDate): readonly HolidayAnnotation[] {
  const services = useServices();
  const { language } = useFormatters();
  const countryCode = useSettings(({ holidaysOn, holidayCountry }) =>
    holidaysOn ? holidayCountry : undefined,
  );
  const subdivisionCode = useSettings(({ holidaySubdivision }) => holidaySubdivision);

  const queries = useMemo(() => {
    if (!countryCode) return [];
    const years = new Set(
      [weekStart, getWeekEnd(weekStart)].map((date) => getDateParts(date).year),
    );
    return [...years].map((year) => getHolidaysQuery(services, { countryCode, year }));
  }, [services, countryCode, weekStart]);

  const createAnnotations = useCallback(
    (results: { data?: { holidays: Holiday[] } }[]): HolidayAnnotation[] => {
      if (!countryCode) return [];
      const weekRange = getWeekRange(weekStart);
      const weekHolidays = results
        .flatMap(({ data }) => data?.holidays ?? [])
        .filter(({ date }) => isDateInRange(date, weekRange));
      return selectRegionHolidays(weekHolidays, subdivisionCode)
        .filter(isShownInWeek)
        .map((holiday) => {
          const names = getHolidayNames(countryCode, holiday);
          const name = names[language];
          const allNames = new Set([...Object.values(names), holiday.localName ?? name]);
          const alternativeNames = [...allNames].filter((otherName) => otherName !== name);
          return { date: holiday.date, name, alternativeNames };
        });
    },
    [countryCode, subdivisionCode, language, weekStart],
  );

  // `useQueries` shares the combined result structurally and renders only when that changes.
  return useQueries({ queries, combine: createAnnotations });
}
