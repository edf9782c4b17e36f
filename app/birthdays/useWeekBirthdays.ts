import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/shallow';

import { getDayBirthdays } from '@/domain/birthdayIndex';
import { getAge } from '@/domain/birthdayOccurrences';
import type { BirthdayAnnotation } from '@/domain/dayAnnotations';
import type { LocalDate } from '@/domain/localDate';
import { getWeekDates } from '@/domain/week';
import { useBirthdays } from '@/stores/birthdays';

const NO_ANNOTATIONS: readonly BirthdayAnnotation[] = [];

/** Sorted by date and then by name. The result keeps its identity until its content changes. */
export function useWeekBirthdays(weekStart: LocalDate): readonly BirthdayAnnotation[] {
  const { t } = useTranslation();
  const dates = useMemo(() => getWeekDates(weekStart), [weekStart]);
  const birthdaysByDay = useBirthdays(
    useShallow(({ index }) => dates.map((date) => getDayBirthdays(index, date))),
  );
  return useMemo(() => {
    const annotations = dates
      .flatMap((date, dayIndex) =>
        (birthdaysByDay[dayIndex] ?? []).map((birthday) => ({
          key: birthday.key,
          date,
          name: birthday.name || t('birthdays.noName'),
          age: getAge(birthday, date),
        })),
      )
      .filter(({ age = 0 }) => age >= 0);
    return annotations.length > 0 ? annotations : NO_ANNOTATIONS;
  }, [dates, birthdaysByDay, t]);
}
