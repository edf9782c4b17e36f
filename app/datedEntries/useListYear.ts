import { useState } from 'react';

import { getDateParts } from '@/domain/localDate';
import { useToday } from '@/stores/clock';

/** The state of a year stepper. It is the current year until the user selects another. */
export function useListYear(): [year: number, setYear: (year: number) => void] {
  const currentYear = getDateParts(useToday()).year;
  const [selectedYear, setSelectedYear] = useState<number>();
  return [selectedYear ?? currentYear, setSelectedYear];
}
