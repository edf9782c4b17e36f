import { getHolidayNames } from '@/app/holidays/getHolidayNames';

test.each([
  ['DE', '2027-05-06', 'Ascension Day', undefined, 'Christi Himmelfahrt'],
  ['CH', '2027-05-06', 'Ascension Day', undefined, 'Auffahrt'],
  ['AT', '2027-05-01', 'National Holiday', undefined, 'Staatsfeiertag'],
  ['AT', '2027-10-26', 'National Holiday', undefined, 'Nationalfeiertag'],
  ['AT', '2027-08-15', 'Assumption Day', 'Maria Himmelfahrt', 'Mariä Himmelfahrt'],
  ['LI', '2027-02-02', 'Candlemas', 'Lichtmess', 'Lichtmess'],
  ['TR', '2027-10-29', 'Republic Day', 'Cumhuriyet Bayramı', 'Republic Day'],
  ['DE', '2027-01-02', 'constructor', undefined, 'constructor'],
])('%s %s "%s" with localName %s is "%s"', (countryCode, date, name, localName, expected) => {
  expect(getHolidayNames(countryCode, { date, name, localName })).toEqual({
    en: name,
    de: expected,
  });
});
