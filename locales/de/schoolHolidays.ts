import type { schoolHolidays as english } from '../en/schoolHolidays';
import type { Translation } from '../Translation';

export const schoolHolidays: Translation<typeof english> = {};
