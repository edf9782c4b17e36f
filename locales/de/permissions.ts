import type { permissions as english } from '../en/permissions';
import type { Translation } from '../Translation';

export const permissions: Translation<typeof english> = {
  title: 'Willkommen bei Weekleaf',
  subtitle: 'Der Wochenkalender für die Tasche',
  privacy:
    'Deine Woche auf zwei Seiten. Es gibt kein Konto, und deine Kalender und Kontakte bleiben auf diesem Gerät.',
  continue: 'Weiter',
  granted: 'Erlaubt',
  openSettings: 'Einstellungen öffnen',
  requestFailed:
    'Der Zugriff konnte nicht angefragt werden. Erlaube ihn in den Systemeinstellungen.',
  calendar: {
    title: 'Kalender',
    purpose:
      'Weekleaf zeigt die Termine aus deinen Kalendern und speichert, was du einträgst oder änderst.',
    allow: 'Kalenderzugriff erlauben',
    needed: 'Kalenderzugriff nötig',
    denied: 'Ohne Kalenderzugriff können deine Termine nicht angezeigt werden.',
  },
  contacts: {
    title: 'Kontakte',
    purpose: 'Weekleaf liest deine Kontakte, um ihre Geburtstage anzuzeigen, und ändert sie nie.',
    allow: 'Kontaktzugriff erlauben',
    needed: 'Kontaktzugriff nötig',
    denied: 'Ohne Zugriff auf deine Kontakte können deren Geburtstage nicht angezeigt werden.',
  },
};
