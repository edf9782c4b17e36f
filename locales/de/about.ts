import type { about as english } from '../en/about';
import type { Translation } from '../Translation';

export const about: Translation<typeof english> = {
  title: 'Info',
  tagline: 'Der Wochenkalender für die Tasche',
  version: 'Version {{version}}',
  linkFailed: 'Der Link konnte nicht geöffnet werden.',
  privacySection: 'Datenschutz',
  storage: {
    title: 'Deine Daten bleiben bei dir',
    text: 'Weekleaf hat kein Konto, keine Werbung und kein Tracking. Die App sendet deine Termine, Kontakte und Notizen nirgendwohin, außer du teilst selbst eine Datei. Kalenderabgleich und Sicherungen deines Geräts laufen so, wie du sie eingerichtet hast.',
  },
  network: {
    title: 'Online nur für Feiertage',
    text: 'Weekleaf nutzt das Internet nur, um bei Nager.Date (date.nager.at oder nagerholidays.com) Feiertage abzufragen. Die Anfrage nennt ein Land und ein Jahr. Wie jede Website sieht der Dienst dabei auch deine IP-Adresse.',
  },
  dataSection: 'Datenquellen',
  holidays: { title: 'Feiertage', text: 'Die Daten stammen von Nager.Date.' },
  schoolHolidays: {
    title: 'Schulferien',
    text: 'Die Daten stammen bis auf wenige Korrekturen aus OpenHolidays API Data und stehen unter der Open Database License (ODbL).',
  },
  moon: {
    title: 'Mondphasen',
    text: 'Sie werden auf diesem Gerät mit astronomia berechnet, nach „Astronomical Algorithms“ von Jean Meeus.',
  },
  licenseSection: 'Lizenzen',
  artwork: {
    title: 'Schrift und Symbole',
    text: 'Oxanium stammt von The Oxanium Project Authors und steht unter der SIL Open Font License 1.1. Die Material Design Icons von Pictogrammers stehen unter der Apache License 2.0.',
  },
  libraries: 'Bibliotheken',
  libraryCount_one: '{{count}} Open-Source-Paket',
  libraryCount_other: '{{count}} Open-Source-Pakete',
};
