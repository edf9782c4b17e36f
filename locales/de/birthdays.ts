import type { birthdays as english } from '../en/birthdays';
import type { Translation } from '../Translation';

export const birthdays: Translation<typeof english> = {};
