import { isLeapYear } from './localDate';

export interface BirthDate {
  day: number;
  /** 1 to 12. */
  month: number;
  /** Absent if unknown. */
  year?: number;
}

export interface Birthday extends BirthDate {
  /** Empty for a contact without a name. */
  name: string;
  /** `note` is the notes field of a contact or one of the app's notes. */
  source: 'contact' | 'note';
}

const MAX_DAY_BY_MONTH = [31, 29, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

/** `#dd.MM.yyyy#Name#`. The name excludes line breaks, so an unclosed entry ends with its line. */
const NOTE_ENTRY_PATTERN = /#(\d{2})\.(\d{2})\.(\d{4})#([^#\n\r\u2028\u2029]+)#/g;

export function isValidBirthDate({ day, month, year }: BirthDate): boolean {
  const isDayInMonth = day >= 1 && day <= (MAX_DAY_BY_MONTH[month - 1] ?? 0);
  if (!isDayInMonth || year === undefined) return isDayInMonth;
  return year >= 1 && (month !== 2 || day !== 29 || isLeapYear(year));
}

/**
 * The entries in `text` that have a valid date and a name. The result does not depend on the current
 * date and can be cached; `buildBirthdayIndex` rejects future years.
 */
export function parseNoteBirthdays(text: string): Birthday[] {
  // Hermes interprets regular expressions, whereas `includes` is native.
  if (!text.includes('#')) return [];
  return Array.from(
    text.matchAll(NOTE_ENTRY_PATTERN),
    ([, day, month, year, name = '']): Birthday => ({
      name: name.trim(),
      day: Number(day),
      month: Number(month),
      year: Number(year),
      source: 'note',
    }),
  ).filter((birthday) => birthday.name !== '' && isValidBirthDate(birthday));
}
