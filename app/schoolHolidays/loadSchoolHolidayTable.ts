import type { SchoolHolidayTable } from '@/domain/schoolHolidays';

/** Metro evaluates the table at the first call. A top-level import would evaluate it at launch. */
export function loadSchoolHolidayTable(): SchoolHolidayTable {
  return require('@/assets/data/schoolHolidays.json') as SchoolHolidayTable;
}
