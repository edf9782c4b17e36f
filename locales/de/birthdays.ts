import type { birthdays as english } from '../en/birthdays';
import type { Translation } from '../Translation';

export const birthdays: Translation<typeof english> = {
  subtitle: 'Aus deinen Kontakten und Notizen',
  filterLabel: 'Angezeigte Geburtstage',
  filters: { upcoming: 'Demnächst', all: 'Alle' },
  counts: {
    upcoming: '{{count}} in den nächsten 30 Tagen',
    all_one: '{{count}} Geburtstag',
    all_other: '{{count}} Geburtstage',
    matches: '{{matchCount}} von {{totalCount}}',
  },
  search: 'Namen suchen',
  turns: 'wird {{age}}',
  sources: { contact: 'Kontakt', note: 'Notiz' },
  noName: '(Kein Name)',
  loading: 'Deine Kontakte werden gelesen …',
  empty: 'Noch keine Geburtstage',
  noneUpcoming: 'In den nächsten 30 Tagen hat niemand Geburtstag.',
  showAll: 'Spätere Geburtstage anzeigen',
  writeNote: 'Notiz schreiben',
  hint: {
    anyNote:
      'Jemand steht nicht in deinen Kontakten? Schreibe Tag, Monat, Jahr und Namen so in eine Weekleaf-Notiz oder in die Notizen eines Kontakts:',
    appNote:
      'Um jemanden einzutragen, schreibe Tag, Monat, Jahr und Namen so in eine Weekleaf-Notiz:',
    restricted:
      'iOS lässt diese Version von Weekleaf die Notizen deiner Kontakte nicht lesen. Das Format #TT.MM.JJJJ#Name# funktioniert auch in den Notizen von Weekleaf:',
    example: '#24.08.1952#Rosa#',
  },
  readFailed: 'Deine Kontakte konnten nicht gelesen werden.',
  limitedAccess:
    'Weekleaf sieht nur die Kontakte, die du freigegeben hast. Daher können Geburtstage fehlen.',
};
