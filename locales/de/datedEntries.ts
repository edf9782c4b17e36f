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
  period: '{{start}} – {{end}}',
  now: 'jetzt',
};
