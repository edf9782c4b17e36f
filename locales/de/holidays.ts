import type { holidays as english } from '../en/holidays';
import type { Translation } from '../Translation';

export const holidays: Translation<typeof english> = {};
