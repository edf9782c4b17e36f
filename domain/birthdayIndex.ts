import type { Birthday } from './birthday';
import { compareStrings } from './compareStrings';
import { getDateParts, isLeapYear, padNumber, type LocalDate } from './localDate';
import { normalizeSearchText } from './searchText';

export interface IndexedBirthday extends Birthday {
  /** Unique within the index. */
  key: string;
  /** `name` as `normalizeSearchText` returns it, for sorting and searching. */
  normalizedName: string;
}

/** The birthdays of each `MM-DD`, without duplicates and sorted by name. */
export type BirthdayIndex = Readonly<Record<string, readonly IndexedBirthday[]>>;

/** The key of 28 February in a common year, which also has the birthdays of 29 February. */
const COMMON_FEBRUARY_END = '02-28+29';
const NO_BIRTHDAYS: readonly IndexedBirthday[] = [];

/** Equal for names that differ only in case, word order or separators. */
function getNameKey(name: string): string {
  return name
    .toLowerCase()
    .split(/[\s,]+/)
    .filter(Boolean)
    .sort()
    .join(' ');
}

function compareByName(first: IndexedBirthday, second: IndexedBirthday): number {
  return (
    compareStrings(first.normalizedName, second.normalizedName) ||
    compareStrings(first.key, second.key)
  );
}

/** Keeps the first of equal entries. An entry with a year replaces its equivalent without one. */
function mergeDuplicates(monthDay: string, birthdays: Birthday[]): IndexedBirthday[] {
  const birthdaysByKey = new Map<string, IndexedBirthday>();
  const replacedKeys: string[] = [];
  for (const { name, day, month, year, source } of birthdays) {
    const keyWithoutYear = `-${monthDay} ${getNameKey(name)}`;
    const key = `${year ?? ''}${keyWithoutYear}`;
    if (year !== undefined) replacedKeys.push(keyWithoutYear);
    if (birthdaysByKey.has(key)) continue;
    const normalizedName = normalizeSearchText(name);
    birthdaysByKey.set(key, { key, name, normalizedName, day, month, year, source });
  }
  replacedKeys.forEach((key) => birthdaysByKey.delete(key));
  return [...birthdaysByKey.values()].sort(compareByName);
}

/** Omits note entries of a year after `currentYear`. A contact takes precedence over a note entry. */
export function buildBirthdayIndex(
  birthdays: readonly Birthday[],
  currentYear: number,
): BirthdayIndex {
  const birthdaysByMonthDay: Record<string, Birthday[]> = {};
  for (const birthday of [
    ...birthdays.filter(({ source }) => source === 'contact'),
    ...birthdays.filter(({ source, year = 0 }) => source === 'note' && year <= currentYear),
  ]) {
    const monthDay = `${padNumber(birthday.month)}-${padNumber(birthday.day)}`;
    (birthdaysByMonthDay[monthDay] ??= []).push(birthday);
  }

  const index: Record<string, IndexedBirthday[]> = {};
  for (const [monthDay, dayBirthdays] of Object.entries(birthdaysByMonthDay)) {
    index[monthDay] = mergeDuplicates(monthDay, dayBirthdays);
  }
  const februaryEndBirthdays = [...(index['02-28'] ?? []), ...(index['02-29'] ?? [])];
  if (februaryEndBirthdays.length > 0) {
    index[COMMON_FEBRUARY_END] = februaryEndBirthdays.sort(compareByName);
  }
  return index;
}

/** The entries for the month and day of `date`, including those of people who are born later. */
export function getDayBirthdays(index: BirthdayIndex, date: LocalDate): readonly IndexedBirthday[] {
  const monthDay = date.slice(5);
  const isCommonFebruaryEnd = monthDay === '02-28' && !isLeapYear(getDateParts(date).year);
  return index[isCommonFebruaryEnd ? COMMON_FEBRUARY_END : monthDay] ?? NO_BIRTHDAYS;
}
