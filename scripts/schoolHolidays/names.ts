import type { LocalizedNames } from '@/domain/datedEntry';

import { getField, parseTranslations, type SourceRow } from './sourceFiles';

/** Replacements for misspelt, truncated or unidiomatic source names. */
const NAME_REPLACEMENTS = new Map([
  ['Netherlands (the)', 'Netherlands'],
  ['Hradec Králov', 'Hradec Králové'],
  ['Znojmom', 'Znojmo'],
  ['Landesbezirk Banská', 'Landesbezirk Banská Bystrica'],
  ['Osternferien', 'Osterferien'],
  ['schulfrei', 'Schulfrei'],
  ['Ascension', 'Ascension break'],
  ['Ascension Bridge', 'Ascension break'],
  ['Bridge Day', 'Bridge day'],
  ['Christmas', 'Christmas holidays'],
  ['Day before the 3 October', 'Day before 3 October'],
  ['Days after the 3 October', 'Days after 3 October'],
  ['Days after the 3 of October', 'Days after 3 October'],
  ['Day off', 'No school'],
  ['Day off from school', 'No school'],
  ['Holiday Day', 'No school'],
  ['no school', 'No school'],
  ['Pentecost Holiday', 'Pentecost holidays'],
  ['Pentecost holiday', 'Pentecost holidays'],
  ['School free', 'No school'],
  ['Special School Holiday', 'No school'],
]);

/** The source capitalizes these English words inconsistently. */
const COMMON_NOUN_PATTERN = /[ -](Holidays?|Break|Schools|Year(?= [BH]))\b/g;

function normalizeName(name: string): string {
  return (NAME_REPLACEMENTS.get(name) ?? name)
    .replace(COMMON_NOUN_PATTERN, (word) => word.toLowerCase())
    .replaceAll("'", '’');
}

/** A missing translation falls back to the first one, which is in the local language. */
export function getLocalizedName(row: SourceRow): LocalizedNames {
  const translations = parseTranslations(getField(row, 'Name'));
  const [localName = ''] = translations.values();
  // The German names of districts are historical, and one belongs to another district.
  if (row.Parent) translations.clear();
  return {
    en: normalizeName(translations.get('EN') ?? localName),
    de: normalizeName(translations.get('DE') ?? localName),
  };
}
