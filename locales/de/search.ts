import type { search as english } from '../en/search';
import type { Translation } from '../Translation';

export const search: Translation<typeof english> = {
  title: 'Suche',
  prompt: 'Finde einen Termin oder eine Notiz',
  promptDetail: 'Gib einen Teil von Titel, Ort oder Text ein.',
  scanning: 'Deine Kalender werden durchsucht …',
  resultCount_one: '{{count}} Treffer',
  resultCount_other: '{{count}} Treffer',
  earlier: 'Frühere Termine',
  later: 'Spätere Termine',
  pastEvents: 'Vergangene Termine',
  showAllNotes: 'Alle {{noteCount}} Notizen anzeigen',
  notesOnly: 'Ohne Kalenderzugriff werden nur deine Notizen durchsucht.',
  readFailed: 'Einige Monate konnten nicht gelesen werden. Daher können Termine fehlen.',
};
