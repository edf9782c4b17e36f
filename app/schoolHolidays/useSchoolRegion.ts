import type { SchoolRegion } from '@/domain/schoolHolidays';
import { useSettings } from '@/stores/settings';

import { loadSchoolHolidayTable } from './loadSchoolHolidayTable';

/** Undefined if no region is selected or the table does not have the stored code. */
export function useSchoolRegion(): SchoolRegion | undefined {
  const regionCode = useSettings(({ schoolRegion }) => schoolRegion);
  if (!regionCode) return undefined;
  return loadSchoolHolidayTable().regions.find(({ code }) => code === regionCode);
}
