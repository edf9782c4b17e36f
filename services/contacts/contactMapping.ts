import {
  isValidBirthDate,
  parseNoteBirthdays,
  type BirthDate,
  type Birthday,
} from '@/domain/birthday';
import type { PlatformName } from '@/services/platform';

import type { NativeContact } from './ContactsModule';

/** Values that mean "no year". 1604 is Apple's, and reaches Android by synchronization. */
const PLACEHOLDER_YEARS = [0, 1, 1604];

/** `1990-05-12`, `19900512`, `--05-12` or `--0512`, with an optional time. */
const RAW_DATE_PATTERN = /^(?:(\d{4})-?|--)(\d{2}|\d(?=-))-?(\d{2}|\b\d)(?:[T ]|$)/;

function parseRawDate(value: string | null): BirthDate[] {
  const match = RAW_DATE_PATTERN.exec(value?.trim() ?? '');
  if (!match) return [];
  return [{ year: Number(match[1] ?? 0), month: Number(match[2]), day: Number(match[3]) }];
}

function readBirthDates(contact: NativeContact, platform: PlatformName): BirthDate[] {
  const { birthday, rawDates = [] } = contact;
  if (platform === 'ios') return birthday ? [{ ...birthday, month: birthday.month + 1 }] : [];
  // Android's own `birthday` omits `19900512` and reports `--02-29` as 1 March.
  return rawDates.flatMap(({ type, value }) => (type === 'birthday' ? parseRawDate(value) : []));
}

function readName({ name, nickname, company }: NativeContact): string {
  // Android interpolates an absent first and last name into "null null".
  const fullName = name === 'null null' ? undefined : name;
  return fullName?.trim() || nickname || company || '';
}

/** The birthdays in the birthday field and the notes field. Invalid dates are omitted. */
export function readContactBirthdays(contact: NativeContact, platform: PlatformName): Birthday[] {
  return readBirthDates(contact, platform)
    .map(({ day, month, year }): Birthday => ({
      name: readName(contact),
      day,
      month,
      year: PLACEHOLDER_YEARS.includes(year ?? 0) ? undefined : year,
      source: 'contact',
    }))
    .filter(isValidBirthDate)
    .concat(parseNoteBirthdays(contact.note ?? ''));
}
