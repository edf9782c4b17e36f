import type { LocalizedNames } from '@/domain/datedEntry';

import { getLocalizedName } from './names';
import { getField, type SourceRow } from './sourceFiles';

/** One of several sets of dates within an area. */
export interface Variant {
  /** Appended to the area's code. Absent for the variant that the plain code stands for. */
  codeSuffix?: string;
  name: LocalizedNames;
}

const DEFAULT_GROUP_CODES = ['DE-MV-ABS', 'CH-AR-VS', 'CH-BE-VS', 'CH-SO-MS', 'CH-ZH-VS'];

/** The source names these groups by school type, but they differ by `OfficialLanguages`. */
const GROUP_NAMES: Partial<Record<string, LocalizedNames>> = {
  'CH-BE-VS': { en: 'German-speaking schools', de: 'Deutschsprachige Schulen' },
  'CH-BE-EO': { en: 'French-speaking schools', de: 'Französischsprachige Schulen' },
};

export function getGroupVariant(group: SourceRow): Variant {
  const groupCode = getField(group, 'Code');
  return {
    codeSuffix: DEFAULT_GROUP_CODES.includes(groupCode) ? undefined : groupCode.split('-').at(-1),
    name: GROUP_NAMES[groupCode] ?? getLocalizedName(group),
  };
}

/** The variants that the source distinguishes only by a row's English comment. */
export const COMMENT_VARIANTS: Partial<Record<string, Variant>> = {
  'Islands Sylt, Föhr, Amrum, Helgoland and the Halligen': {
    codeSuffix: 'ISLANDS',
    name: {
      en: 'Sylt, Föhr, Amrum, Helgoland, Halligen',
      de: 'Sylt, Föhr, Amrum, Helgoland, Halligen',
    },
  },
  'Exception for the Gym. Laufental-Thierstein': {
    codeSuffix: 'LAUFENTAL',
    name: { en: 'Gymnasium Laufental-Thierstein', de: 'Gymnasium Laufental-Thierstein' },
  },
  'Prague 1-5': { name: { en: 'Districts 1–5', de: 'Bezirke 1–5' } },
  'Prague 6-10': {
    codeSuffix: 'DISTRICTS-6-10',
    name: { en: 'Districts 6–10', de: 'Bezirke 6–10' },
  },
  'Pre-school education and 1st, 2nd, 3rd and 4th grades': {
    name: { en: 'Pre-school, grades 1–4', de: 'Vorschule, Klassen 1–4' },
  },
  '5th, 6th, 7th, 8th and 10th grades': {
    codeSuffix: 'GRADES-5-8-10',
    name: { en: 'Grades 5–8 and 10', de: 'Klassen 5–8 und 10' },
  },
  '9th, 11th and 12th grades': {
    codeSuffix: 'GRADES-9-11-12',
    name: { en: 'Grades 9, 11 and 12', de: 'Klassen 9, 11 und 12' },
  },
};
