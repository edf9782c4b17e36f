import type { settings as english } from '../en/settings';
import type { Translation } from '../Translation';

export const settings: Translation<typeof english> = {
  title: 'Einstellungen',
  subtitle: 'Änderungen gelten sofort',
  generalSection: 'Allgemein',
  appearanceSection: 'Darstellung',
  appSection: 'Weekleaf',
  firstWeekday: 'Erster Wochentag',
  timeFormat: 'Zeitformat',
  language: 'Sprache',
  palette: 'Farben',
  colorScheme: 'Modus',
  about: 'Info',
  aboutSummary: 'Version, Datenschutz, Quellen',
  values: {
    mon: 'Montag',
    sun: 'Sonntag',
    h24: '24 Std.',
    h12: '12 Std.',
    system: 'System',
    en: 'English',
    de: 'Deutsch',
    lavender: 'Lavendel',
    ivory: 'Elfenbein',
    sage: 'Salbei',
    light: 'Hell',
    dark: 'Dunkel',
  },
  storageFailures: {
    title: 'Deine Einstellungen konnten nicht geladen werden',
    readFailed:
      'Weekleaf verwendet die Standardwerte und speichert bis zum Neustart keine Änderungen daran. Deine gespeicherten Einstellungen bleiben erhalten.',
    unreadable:
      'Sie sind beschädigt oder stammen aus einer neueren Version. Weekleaf hat eine Kopie behalten und verwendet die Standardwerte.',
    writeFailed:
      'Deine Einstellungen konnten nicht gespeichert werden. Prüfe, ob auf diesem Gerät Speicher frei ist.',
  },
};
