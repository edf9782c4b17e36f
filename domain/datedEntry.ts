import type { EventFields } from './calendarEvent';
import { getDateParts, type DateRange, type LocalDate } from './localDate';
import { matchesAnyName } from './searchText';

/** A name in each of the app's languages. */
export type LocalizedNames = Readonly<Record<'en' | 'de', string>>;

/** A public holiday, a school holiday or a moon phase. A single day has equal dates. */
export interface DatedEntry extends DateRange {
  /** The English name is part of the exported UID. An event with any of the names is a duplicate. */
  names: LocalizedNames;
  /** Text after the weekday in the list, in the app's language: "nationwide" or "14:05". */
  detail?: string;
  /** Text for the notes of the exported event, in the app's language. */
  description?: string;
}

/** Describes a list of entries in an exported file. */
export interface ExportDescriptor {
  kind: 'holidays' | 'school-holidays' | 'moon';
  /** A code such as `DE-BY` or `Europe/Berlin`. File names and UIDs contain its slug. */
  regionCode: string;
  /** Added to the notes of every exported event. */
  licenseNotice?: string;
}

export interface EntryExport {
  entries: readonly DatedEntry[];
  descriptor: ExportDescriptor;
  /** The language of the event titles. */
  language: keyof LocalizedNames;
}

export function getEventNotes(entry: DatedEntry, descriptor: ExportDescriptor): string {
  return [entry.description, descriptor.licenseNotice].filter(Boolean).join('\n\n');
}

/**
 * The index of the first entry that has not ended, or -1 if there is none or `year` is not the
 * year of `today`. `entries` are sorted by `startDate`.
 */
export function findNextEntryIndex(
  entries: readonly DatedEntry[],
  year: number,
  today: LocalDate,
): number {
  if (year !== getDateParts(today).year) return -1;
  return entries.findIndex(({ endDate }) => endDate >= today);
}

/** Whether `event` is all-day, spans every day of `entry` and has its name in any language. */
export function isDuplicateOfEntry({ title, timing }: EventFields, entry: DatedEntry): boolean {
  if (timing.kind !== 'allDay') return false;
  if (timing.startDate > entry.startDate || timing.endDate < entry.endDate) return false;
  return matchesAnyName(title, Object.values(entry.names));
}
