import type { common as english } from '../en/common';
import type { Translation } from '../Translation';

export const common: Translation<typeof english> = {
  back: 'Zurück',
  cancel: 'Abbrechen',
  close: 'Schließen',
  ok: 'OK',
  save: 'Speichern',
  delete: 'Löschen',
  undo: 'Rückgängig',
  retry: 'Erneut versuchen',
  search: 'Suchen',
  clearSearch: 'Suchtext löschen',
  noMatches: 'Keine Treffer für deine Suche.',
  loading: 'Wird geladen …',
  noTitle: '(Kein Titel)',
  allDay: 'Ganztägig',
  today: 'heute',
  inDays_one: 'in {{count}} Tag',
  inDays_other: 'in {{count}} Tagen',
  moonPhases: {
    new: 'Neumond',
    firstQuarter: 'Erstes Viertel',
    full: 'Vollmond',
    lastQuarter: 'Letztes Viertel',
  },
  tabs: {
    Week: 'Woche',
    Birthdays: 'Geburtstage',
    Holidays: 'Feiertage',
    SchoolHolidays: 'Ferien',
    Moon: 'Mond',
    Notes: 'Notizen',
  },
  screenError: {
    title: 'Etwas ist schiefgelaufen',
    message: 'Diese Ansicht konnte nicht angezeigt werden.',
    backToWeek: 'Zur aktuellen Woche',
  },
};
