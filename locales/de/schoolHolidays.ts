import type { schoolHolidays as english } from '../en/schoolHolidays';
import type { Translation } from '../Translation';

export const schoolHolidays: Translation<typeof english> = {
  title: 'Schulferien',
  showInWeek: 'In der Woche anzeigen',
  region: 'Bundesland oder Region',
  chooseRegion: 'Region wählen',
  regionNeeded: 'Wo liegt die Schule?',
  regionNeededDetail:
    'Wähle ein Bundesland oder eine Region, um die Schulferien hier und in deiner Woche zu sehen, auch offline.',
  coverage: 'Die Ferientermine für {{region}} reichen von {{firstYear}} bis zum {{lastDate}}.',
  partialYear: 'Dieses Jahr ist nur teilweise erfasst. Einige Ferien fehlen.',
  qualifier: 'Gilt für: {{qualifier}}',
  swissSportsHolidays: 'Sportferien fehlen, wo jede Gemeinde sie selbst festlegt.',
  localDays:
    'Freie Tage, die eine Schule oder Gemeinde selbst festlegt, sind nicht enthalten. Frage bei der Schule nach, bevor du eine Reise buchst.',
  statuses: { provisional: 'vorläufig', recommended: 'empfohlen' },
  statusDescriptions: {
    provisional: 'Diese Ferientermine sind vorläufig.',
    recommended: 'Diese Ferientermine sind eine Empfehlung. Die Schule kann davon abweichen.',
  },
};
