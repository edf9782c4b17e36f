import * as v from 'valibot';

import { isLocalDate, type LocalDate } from './localDate';

export const localDateSchema = v.custom<LocalDate>(isLocalDate, 'Expected a YYYY-MM-DD date');
