import { normalizeSearchText, splitWords } from './searchText';

const LEADING_WORD_COUNT = 2;
const EXCERPT_WORD_COUNT = 30;

/**
 * The part of `text` that explains a match: the words around the first word of `query` that
 * `displayedText` does not contain. Empty if there is no such word.
 */
export function getSearchExcerpt(text: string, query: string, displayedText: string): string {
  const normalizedDisplayedText = normalizeSearchText(displayedText);
  const terms = splitWords(normalizeSearchText(query)).filter(
    (term) => !normalizedDisplayedText.includes(term),
  );
  if (terms.length === 0) return '';

  const words = splitWords(text);
  const matchIndex = normalizeSearchText(words.join(' '))
    .split(' ')
    .findIndex((word) => terms.some((term) => word.includes(term)));
  if (matchIndex === -1) return '';
  const startIndex = Math.max(0, matchIndex - LEADING_WORD_COUNT);
  const endIndex = startIndex + EXCERPT_WORD_COUNT;
  return [
    startIndex > 0 && '…',
    ...words.slice(startIndex, endIndex),
    endIndex < words.length && '…',
  ]
    .filter(Boolean)
    .join(' ');
}
