import {
  getDateParts,
  getMinuteOfDay,
  getWeekday,
  padNumber,
  type LocalDate,
} from '@/domain/localDate';

import type { DateFields, DateFormats } from './DateFormats';
import { dateFormats as germanDateFormats } from './de/dateFormats';
import { dateFormats as englishDateFormats } from './en/dateFormats';
import { i18n, type Language } from './i18n';

export const TIME_FORMATS = ['h24', 'h12'] as const;
type TimeFormat = (typeof TIME_FORMATS)[number];

const DATE_FORMATS: Record<Language, DateFormats> = {
  en: englishDateFormats,
  de: germanDateFormats,
};

/** Formats from tables, because each Intl call in Hermes crosses into native code. */
export interface Formatters {
  language: Language;
  getDateFields: (date: LocalDate) => DateFields;
  /** `dayLabel` "Wed 31", `short` "Wed 31 Mar", `medium` "31 Mar 2027", `long` in full words. */
  formatDate: (date: LocalDate, pattern: keyof DateFormats['patterns']) => string;
  /** "14:30" or "2:30 PM", in the device's time zone. */
  formatTime: (instantMs: number) => string;
  /** "today" or "in 3 days". `dayCount` is not negative. */
  formatCountdown: (dayCount: number) => string;
}

export function createFormatters(language: Language, timeFormat: TimeFormat): Formatters {
  const formats = DATE_FORMATS[language];
  const t = i18n.getFixedT(language);

  function getDateFields(date: LocalDate): DateFields {
    const { year, month, day } = getDateParts(date);
    const weekdayIndex = getWeekday(date);
    return {
      weekday: formats.weekdays[weekdayIndex] ?? '',
      shortWeekday: formats.shortWeekdays[weekdayIndex] ?? '',
      day,
      month: formats.months[month - 1] ?? '',
      shortMonth: formats.shortMonths[month - 1] ?? '',
      year,
    };
  }

  return {
    language,
    getDateFields,
    formatDate: (date, pattern) => formats.patterns[pattern](getDateFields(date)),
    formatTime(instantMs) {
      const minuteOfDay = getMinuteOfDay(instantMs);
      const hour = Math.floor(minuteOfDay / 60);
      const minutes = padNumber(minuteOfDay % 60);
      if (timeFormat === 'h24') return `${padNumber(hour)}:${minutes}`;
      return `${hour % 12 || 12}:${minutes} ${hour < 12 ? 'AM' : 'PM'}`;
    },
    formatCountdown: (dayCount) =>
      dayCount === 0 ? t('common.today') : t('common.inDays', { count: dayCount }),
  };
}
