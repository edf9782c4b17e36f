import type { notes as english } from '../en/notes';
import type { Translation } from '../Translation';

export const notes: Translation<typeof english> = {};
