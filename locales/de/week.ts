import type { week as english } from '../en/week';
import type { Translation } from '../Translation';

export const week: Translation<typeof english> = {};
