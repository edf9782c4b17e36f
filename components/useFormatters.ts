import { createContext, use } from 'react';

import { createFormatters, type Formatters } from '@/locales/formatters';

export const FormattersContext = createContext(createFormatters('en', 'h24'));

/** Date and time formatters for the current language and time format. */
export function useFormatters(): Formatters {
  return use(FormattersContext);
}
