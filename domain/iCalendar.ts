import {
  getEventNotes,
  type DatedEntry,
  type EntryExport,
  type ExportDescriptor,
} from './datedEntry';
import { addDays, type LocalDate } from './localDate';
import { normalizeSearchText } from './searchText';

const LINE_BREAK = '\r\n';
/** RFC 5545, section 3.1. The line break is not counted. */
const MAX_LINE_OCTET_COUNT = 75;
/** RFC 5545 allows no ASCII control character in a value except the tab. */
const CONTROL_CHARACTER_PATTERN = /[\u0000-\u0008\u000a-\u001f\u007f]/g;

function createSlug(text: string): string {
  const words = normalizeSearchText(text)
    .replace(/'/g, '')
    .match(/[a-z0-9]+/g);
  return words?.join('-') ?? '';
}

function escapeText(text: string): string {
  return text
    .replace(/[\\;,]/g, '\\$&')
    .replace(/\r\n|[\r\n]/g, '\\n')
    .replace(CONTROL_CHARACTER_PATTERN, '');
}

/** Folds between code points, because a fold within a UTF-8 sequence corrupts the character. */
function foldLine(line: string): string {
  const encoder = new TextEncoder();
  if (encoder.encode(line).length <= MAX_LINE_OCTET_COUNT) return line;
  let foldedLine = '';
  let lineOctetCount = 0;
  for (const character of line) {
    const octetCount = encoder.encode(character).length;
    if (lineOctetCount + octetCount > MAX_LINE_OCTET_COUNT) {
      foldedLine += `${LINE_BREAK} `;
      lineOctetCount = 1;
    }
    foldedLine += character;
    lineOctetCount += octetCount;
  }
  return foldedLine;
}

function formatDateValue(date: LocalDate): string {
  return date.replace(/-/g, '');
}

/** Entries with the same date and slug get a sequence number, from the second one on. */
function createUids(entries: readonly DatedEntry[], { kind, regionCode }: ExportDescriptor) {
  const uids = new Set<string>();
  for (const { startDate, names } of entries) {
    const prefix = `${kind}-${startDate}-${createSlug(`${regionCode} ${names.en}`)}`;
    let uid = `${prefix}@app`;
    for (let sequenceNumber = 2; uids.has(uid); sequenceNumber += 1) {
      uid = `${prefix}-${sequenceNumber}@app`;
    }
    uids.add(uid);
  }
  return [...uids];
}

export function getICalendarFileName({ kind, regionCode }: ExportDescriptor, year: number): string {
  return `${kind}-${createSlug(regionCode)}-${year}.ics`;
}

/** Serializes the entries as free all-day events in an RFC 5545 calendar. */
export function serializeICalendar(
  { entries, descriptor, language }: EntryExport,
  nowMs: number,
): string {
  const timestamp = new Date(nowMs).toISOString().replace(/[-:]|\.\d+/g, '');
  const uids = createUids(entries, descriptor);
  const eventLines = entries.flatMap((entry, index) => {
    const notes = getEventNotes(entry, descriptor);
    return [
      'BEGIN:VEVENT',
      `UID:${uids[index]}`,
      `DTSTAMP:${timestamp}`,
      `DTSTART;VALUE=DATE:${formatDateValue(entry.startDate)}`,
      `DTEND;VALUE=DATE:${formatDateValue(addDays(entry.endDate, 1))}`,
      `SUMMARY:${escapeText(entry.names[language])}`,
      ...(notes ? [`DESCRIPTION:${escapeText(notes)}`] : []),
      'TRANSP:TRANSPARENT',
      'END:VEVENT',
    ];
  });
  const lines = [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Weekleaf//Weekleaf//EN',
    'CALSCALE:GREGORIAN',
    ...eventLines,
    'END:VCALENDAR',
  ];
  return lines.map((line) => foldLine(line) + LINE_BREAK).join('');
}
