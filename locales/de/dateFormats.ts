import type { DateFormats } from '../DateFormats';

export const dateFormats: DateFormats = {
  weekdays: 'Sonntag Montag Dienstag Mittwoch Donnerstag Freitag Samstag'.split(' '),
  shortWeekdays: 'So Mo Di Mi Do Fr Sa'.split(' '),
  months: [
    'Januar',
    'Februar',
    'März',
    'April',
    'Mai',
    'Juni',
    'Juli',
    'August',
    'September',
    'Oktober',
    'November',
    'Dezember',
  ],
  shortMonths: 'Jan Feb Mär Apr Mai Jun Jul Aug Sep Okt Nov Dez'.split(' '),
  patterns: {
    dayLabel: ({ shortWeekday, day }) => `${shortWeekday} ${day}`,
    short: ({ shortWeekday, day, shortMonth }) => `${shortWeekday}, ${day}. ${shortMonth}`,
    medium: ({ day, shortMonth, year }) => `${day}. ${shortMonth} ${year}`,
    long: ({ weekday, day, month, year }) => `${weekday}, ${day}. ${month} ${year}`,
  },
};
