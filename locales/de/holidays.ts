import type { holidays as english } from '../en/holidays';
import type { Translation } from '../Translation';

export const holidays: Translation<typeof english> = {
  title: 'Feiertage',
  settingsTitle: 'Feiertage',
  showInWeek: 'In der Woche anzeigen',
  nationwide: 'landesweit',
  regional: 'regional',
  types: {
    Bank: 'Bankfeiertag',
    Authorities: 'Behörden geschlossen',
    School: 'schulfrei',
    Optional: 'oft arbeitsfrei',
    Observance: 'Gedenktag',
  },
  regionLists: { countries: 'Land', subdivisions: 'Region', all: 'Land oder Region' },
  nationwideOnly: 'Nur landesweite Feiertage',
  chooseCountry: 'Land wählen',
  countryNeeded: 'Für welches Land möchtest du die Feiertage sehen?',
  regionHint: 'Wähle eine Region, um auch ihre Feiertage zu sehen.',
  attribution: 'Daten von Nager.Date.',
  loading: 'Feiertage werden geladen …',
  unavailable: 'Feiertage offline nicht verfügbar',
  unavailableDetail: 'Ein einmal geladenes Jahr siehst du auch ohne Verbindung.',
  noDataDetail: 'Wähle ein anderes Jahr oder ein anderes Land.',
};
