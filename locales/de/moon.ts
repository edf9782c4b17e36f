import type { moon as english } from '../en/moon';
import type { Translation } from '../Translation';

export const moon: Translation<typeof english> = {};
