import fc from 'fast-check';

import { parseNoteBirthdays } from '@/domain/birthday';

const parseNames = (text) => parseNoteBirthdays(text).map(({ name }) => name);
const padDigits = (value, length) => String(value).padStart(length, '0');
const formatDate = ({ day, month, year }) =>
  `#${padDigits(day, 2)}.${padDigits(month, 2)}.${padDigits(year, 4)}#`;
const formatEntry = (entry) => `${formatDate(entry)}${entry.name}#`;

function isExistingDate({ day, month, year }) {
  const date = new Date(new Date(0).setUTCFullYear(year, month - 1, day));
  return year > 0 && date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
}

const entryArbitrary = fc.record({
  day: fc.integer({ min: 0, max: 32 }),
  month: fc.integer({ min: 0, max: 13 }),
  year: fc.integer({ min: 0, max: 9999 }),
  name: fc
    .string({ unit: 'grapheme' })
    .map((text) => text.replace(/[#\n\r\u2028\u2029]/g, '').trim())
    .filter(Boolean),
});
const validEntryArbitrary = entryArbitrary.filter(isExistingDate);
const textArbitrary = fc
  .array(
    fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom('#', '##', '.', '\n', '\r\n', ' ', '12', '1990'),
      entryArbitrary.map(formatDate),
      entryArbitrary.map(formatEntry),
    ),
  )
  .map((fragments) => fragments.join(''));

describe('parseNoteBirthdays', () => {
  test('reads the date and the trimmed name', () => {
    expect(parseNoteBirthdays('Daughter: #12.05.1990# Lena Berg # (Hamburg)')).toEqual([
      { name: 'Lena Berg', day: 12, month: 5, year: 1990, source: 'note' },
    ]);
  });

  test.each([
    '#1.5.90#X#',
    '#31.02.1990#X#',
    '#29.02.1900#X#',
    '#12.05.0000#X#',
    '#12-05-1990#X#',
    '#12.05.1990#  #',
    '#12.05.1990#X',
    '12.05.1990#X#',
  ])('ignores %s', (text) => {
    expect(parseNames(text)).toEqual([]);
  });

  test.each(['\n', '\r\n', '\r', '\u2028'])('an unclosed entry ends at %j', (lineBreak) => {
    expect(parseNames(`#01.01.1980#Open${lineBreak}#29.02.2000#Lena#`)).toEqual(['Lena']);
  });

  test('accepts exactly the entries whose date exists', () => {
    const separatorArbitrary = fc.constantFrom('', ' ', ', ', '\n');
    fc.assert(
      fc.property(fc.array(entryArbitrary), separatorArbitrary, (entries, separator) => {
        expect(parseNoteBirthdays(entries.map(formatEntry).join(separator))).toEqual(
          entries.filter(isExistingDate).map((entry) => ({ ...entry, source: 'note' })),
        );
      }),
    );
  });

  test('returns only valid entries that occur in arbitrary text', () => {
    fc.assert(
      fc.property(textArbitrary, (text) => {
        for (const birthday of parseNoteBirthdays(text)) {
          expect(isExistingDate(birthday)).toBe(true);
          expect(text).toContain(formatDate(birthday));
          expect(text).toContain(birthday.name);
          expect(birthday.name).toMatch(/^[^#\n\r]+$/);
        }
      }),
    );
  });

  test('parses each line independently of the other lines', () => {
    fc.assert(
      fc.property(textArbitrary, validEntryArbitrary, textArbitrary, (prefix, entry, suffix) => {
        expect(parseNames([prefix, formatEntry(entry), suffix].join('\n'))).toEqual([
          ...parseNames(prefix),
          entry.name,
          ...parseNames(suffix),
        ]);
      }),
    );
  });
});
