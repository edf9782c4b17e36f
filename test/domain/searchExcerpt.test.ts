import { getSearchExcerpt } from '@/domain/searchExcerpt';

const TEXT = 'Ask the dentist\nabout the Überweisung today';

test.each([
  ['ask', 'Ask the dentist about the Überweisung today'],
  ['dentist UBERW', '… about the Überweisung today'],
  ['dentist', ''],
  ['absent', ''],
])('the excerpt for %j is %j', (query, expectedExcerpt) => {
  expect(getSearchExcerpt(TEXT, query, 'Dentist')).toBe(expectedExcerpt);
});

test('truncates a long text on both sides', () => {
  const filler = 'word '.repeat(500);
  expect(getSearchExcerpt(`${filler}key ${filler}`, 'key', '')).toMatch(
    /^… word word key (word ){27}…$/,
  );
});
