import type { datedEntries as english } from '../en/datedEntries';
import type { Translation } from '../Translation';

export const datedEntries: Translation<typeof english> = {};
