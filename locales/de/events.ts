import type { events as english } from '../en/events';
import type { Translation } from '../Translation';

export const events: Translation<typeof english> = {};
