import fc from 'fast-check';

import { getICalendarFileName, serializeICalendar } from '@/domain/iCalendar';

import { buildEntry } from '../support/datedEntries';
import { getMaxLineOctetCount, parseICalendarEvents } from '../support/parseICalendar';

const NOW_MS = Date.parse('2027-03-31T07:41:05.123Z');
const HOLIDAYS = { kind: 'holidays', regionCode: 'DE-BY' };
const NEW_YEAR = buildEntry('2027-01-01', '', { names: { en: "New Year's Day", de: 'Neujahr' } });

function serializeEntries(entries, descriptor = HOLIDAYS, language = 'en') {
  return serializeICalendar({ entries, descriptor, language }, NOW_MS);
}

test('writes a calendar with CRLF after every line', () => {
  expect(serializeEntries([NEW_YEAR]).split('\r\n')).toEqual([
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Weekleaf//Weekleaf//EN',
    'CALSCALE:GREGORIAN',
    'BEGIN:VEVENT',
    'UID:holidays-2027-01-01-de-by-new-years-day@app',
    'DTSTAMP:20270331T074105Z',
    'DTSTART;VALUE=DATE:20270101',
    'DTEND;VALUE=DATE:20270102',
    "SUMMARY:New Year's Day",
    'TRANSP:TRANSPARENT',
    'END:VEVENT',
    'END:VCALENDAR',
    '',
  ]);
});

test('translates the summary and keeps the UID', () => {
  expect(parseICalendarEvents(serializeEntries([NEW_YEAR], HOLIDAYS, 'de'))).toEqual([
    {
      uid: 'holidays-2027-01-01-de-by-new-years-day@app',
      summary: 'Neujahr',
      description: null,
      startDate: '2027-01-01',
      endDate: '2027-01-02',
      timestamp: '2027-03-31T07:41:05Z',
      transparency: 'TRANSPARENT',
    },
  ]);
});

test('writes a school holiday as one event with the licence notice', () => {
  const entry = buildEntry('2026-12-23', 'Christmas Holidays', {
    endDate: '2027-01-06',
    description: 'Provisional',
  });
  const descriptor = { kind: 'school-holidays', regionCode: 'DE-NW', licenseNotice: 'ODbL, 1.0' };
  const content = serializeEntries([entry], descriptor);
  expect(content).toContain('DTEND;VALUE=DATE:20270107\r\n');
  expect(parseICalendarEvents(content)).toMatchObject([
    {
      uid: 'school-holidays-2026-12-23-de-nw-christmas-holidays@app',
      startDate: '2026-12-23',
      description: 'Provisional\n\nODbL, 1.0',
    },
  ]);
});

test('uses the slug of the time zone as the region of moon phases', () => {
  const descriptor = { kind: 'moon', regionCode: 'America/Los_Angeles' };
  const content = serializeEntries([buildEntry('2027-12-31', 'Full moon')], descriptor);
  expect(parseICalendarEvents(content)).toMatchObject([
    { uid: 'moon-2027-12-31-america-los-angeles-full-moon@app', endDate: '2028-01-01' },
  ]);
  expect(getICalendarFileName(descriptor, 2027)).toBe('moon-america-los-angeles-2027.ics');
});

test('numbers the UIDs of entries with the same date and slug', () => {
  const names = ['Näfels', 'Nafels', '春节', '元旦'];
  const content = serializeEntries(names.map((name) => buildEntry('2027-04-01', name)));
  expect(parseICalendarEvents(content).map(({ uid }) => uid)).toEqual([
    'holidays-2027-04-01-de-by-nafels@app',
    'holidays-2027-04-01-de-by-nafels-2@app',
    'holidays-2027-04-01-de-by@app',
    'holidays-2027-04-01-de-by-2@app',
  ]);
});

test('escapes and folds a long summary', () => {
  const summary = 'Ferien, beweglich; Schulen in Baden-Württemberg und Thüringen: Übergangstag';
  const content = serializeEntries([buildEntry('2027-02-08', summary)]);
  expect(content).toContain(
    'SUMMARY:Ferien\\, beweglich\\; Schulen in Baden-Württemberg und Thüringen: \r\n Übergangstag\r\n',
  );
  expect(parseICalendarEvents(content)).toMatchObject([{ summary }]);
});

describe('arbitrary text', () => {
  const syntax = fc.constantFrom(
    '\\',
    '\\n',
    ';',
    ',',
    ' ',
    '\r',
    '\n',
    '\r\nEND:VEVENT\r\n',
    '\0',
  );
  const character = fc.string({ unit: 'binary', minLength: 1, maxLength: 1 });
  const text = fc.string({ unit: fc.oneof(syntax, character, fc.string()), size: 'medium' });
  const serializeText = (value) =>
    serializeEntries([buildEntry('2027-05-01', value, { description: `Note ${value}` })]);

  test('is read back with only its line breaks and control characters changed', () => {
    fc.assert(
      fc.property(text, (value) => {
        const expected = [...value.split(/\r\n|\r/).join('\n')]
          .filter((symbol) => '\t\n'.includes(symbol) || (symbol >= ' ' && symbol !== '\x7f'))
          .join('');
        expect(parseICalendarEvents(serializeText(value))).toMatchObject([
          { summary: expected, description: `Note ${expected}` },
        ]);
      }),
    );
  });

  test('gives lines of at most 75 octets that split no character', () => {
    fc.assert(
      fc.property(text, (value) => {
        const content = serializeText(value);
        expect(getMaxLineOctetCount(content)).toBeLessThanOrEqual(75);
        expect(Buffer.from(content).toString()).toBe(content);
        expect(content.split('\r\n').join('')).not.toMatch(/[\r\n]/);
      }),
    );
  });
});
