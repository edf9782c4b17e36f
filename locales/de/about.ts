import type { about as english } from '../en/about';
import type { Translation } from '../Translation';

export const about: Translation<typeof english> = {};
