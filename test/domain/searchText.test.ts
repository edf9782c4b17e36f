import fc from 'fast-check';

import { createSearchPredicate, normalizeSearchText } from '@/domain/searchText';

function matchesQuery(text: string, query: string) {
  return createSearchPredicate(query)(normalizeSearchText(text));
}

it.each([
  ['Dentist', 'DENT'],
  ['Café Müller', 'cafe muller'],
  ['Cafe', 'café'],
  ['Cafe\u0301s', 'cafés'],
  ['Hauptstraße', 'STRASSE'],
  ['GROẞ', 'gross'],
  ['Łódź', 'lodz'],
  ['Søren', 'soren'],
  ['İstanbul', 'istanbul'],
  ['ΟΔΟΣ', 'οδοσ'],
  ['Mira’s party', "mira's"],
  ['Lunch with Mira', '  mira   lunch '],
  ['牙医预约', '预约'],
  ['Party 🎉', '🎉'],
  ['C++ (part 1)', 'c++ ('],
  ['Anything', ''],
])('%j matches %j', (text, query) => {
  expect(matchesQuery(text, query)).toBe(true);
});

it.each([
  ['Lunch with Mira', 'mira dinner'],
  ['Dentist', '.*'],
  ['', 'a'],
])('%j does not match %j', (text, query) => {
  expect(matchesQuery(text, query)).toBe(false);
});

it('finds every substring of a text', () => {
  const texts = fc.string({ unit: 'grapheme' });
  fc.assert(
    fc.property(texts, texts, texts, (prefix, query, suffix) => {
      expect(matchesQuery(prefix + query + suffix, query)).toBe(true);
    }),
  );
});
