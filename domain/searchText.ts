const NON_ASCII_PATTERN = /[\u0080-\uffff]/;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
/** Letters and punctuation that Unicode normalization does not decompose. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};
const REPLACEABLE_PATTERN = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/** Converts `text` to lower case and removes its accents. */
export function normalizeSearchText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  if (!NON_ASCII_PATTERN.test(lowerCaseText)) return lowerCaseText;
  return lowerCaseText
    .normalize('NFD')
    .replace(COMBINING_MARK_PATTERN, '')
    .replace(REPLACEABLE_PATTERN, (character) => REPLACEMENTS[character] ?? character);
}

export function splitWords(text: string): string[] {
  return text.split(/\s+/).filter(Boolean);
}

/** Whether `title` equals one of `names`, ignoring case, accents and surrounding whitespace. */
export function matchesAnyName(title: string, names: readonly string[]): boolean {
  const normalizedTitle = normalizeSearchText(title.trim());
  return names.some((name) => normalizeSearchText(name.trim()) === normalizedTitle);
}

/** The returned predicate takes normalized text and requires every word of `query`, in any order. */
export function createSearchPredicate(query: string): (normalizedText: string) => boolean {
  const terms = splitWords(normalizeSearchText(query));
  return (normalizedText) => terms.every((term) => normalizedText.includes(term));
}
