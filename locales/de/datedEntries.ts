import type { datedEntries as english } from '../en/datedEntries';
import type { Translation } from '../Translation';

export const datedEntries: Translation<typeof english> = {
  previousYear: 'Vorheriges Jahr',
  nextYear: 'Nächstes Jahr',
  noData: 'Keine Daten für dieses Jahr',
  next: 'Als Nächstes: {{name}}, {{countdown}}',
  running: 'Jetzt: {{name}}, bis {{end}}',
  entryCount_one: '{{count}} Eintrag im Jahr {{year}}',
  entryCount_other: '{{count}} Einträge im Jahr {{year}}',
  now: 'jetzt',
  sendButton: 'Als iCal senden',
  mailBody: 'Öffne die angehängte Datei, um diese Einträge in einen Kalender zu übernehmen.',
  sendFailed:
    'Die Datei konnte nicht erstellt oder geteilt werden. Prüfe, ob auf diesem Gerät Speicher frei ist.',
  addButton: 'Eintragen',
  add: {
    title: 'In Kalender eintragen',
    explanation: '{{listName}}, als ganztägige Termine. Vorhandene werden übersprungen.',
    submit_one: '{{count}} Termin eintragen',
    submit_other: '{{count}} Termine eintragen',
    progress: {
      checking: 'Vorhandene Termine werden geprüft …',
      adding: '{{position}} von {{totalCount}} wird eingetragen …',
      removing: '{{position}} von {{totalCount}} wird entfernt …',
    },
    added_one: '{{count}} Termin wurde in „{{calendarTitle}}“ eingetragen.',
    added_other: '{{count}} Termine wurden in „{{calendarTitle}}“ eingetragen.',
    noneAdded: 'In „{{calendarTitle}}“ wurde nichts eingetragen.',
    skipped_one: '{{count}} Termin war schon vorhanden.',
    skipped_other: '{{count}} Termine waren schon vorhanden.',
    addFailed: 'Der Kalender hat einen Fehler gemeldet. Ein neuer Versuch ergänzt nur, was fehlt.',
    undoFailed_one: '{{count}} eingetragener Termin konnte nicht entfernt werden.',
    undoFailed_other: '{{count}} eingetragene Termine konnten nicht entfernt werden.',
    undone: 'Die eingetragenen Termine wurden entfernt.',
    done: 'Fertig',
  },
};
