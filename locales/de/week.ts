import type { week as english } from '../en/week';
import type { Translation } from '../Translation';

export const week: Translation<typeof english> = {
  number: 'KW {{weekNumber}}',
  announcement: 'Kalenderwoche {{weekNumber}}, {{startDate}} bis {{endDate}}',
  leapYear: 'Schaltjahr',
  dayOfYear: 'Tag {{dayNumber}} von {{dayCount}}',
  previousWeek: 'Vorherige Woche',
  nextWeek: 'Nächste Woche',
  home: 'Zur aktuellen Woche',
  bookmark: 'Lesezeichen: aktuelle Woche',
  goToDate: 'Gehe zu Datum',
  go: 'Los',
  chooseDate: '{{month}}: Datum wählen',
  addEvent: 'Neuer Termin',
  thisWeek: 'Diese Woche',
  more: '+{{hiddenCount}} weitere',
  repeats: 'wiederholt sich',
  turns: 'wird {{age}}',
  birthday: 'Geburtstag',
  holiday: 'Feiertag',
  schoolHoliday: 'Schulferien',
  note: 'Notiz',
  moonPhase: 'Mondphase',
  emptyDay: 'Für diesen Tag ist nichts geplant.',
  readFailed:
    'Deine Termine konnten nicht gelesen werden. Diese Woche ist vielleicht unvollständig.',
};
