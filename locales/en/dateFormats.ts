import type { DateFormats } from '../DateFormats';

export const dateFormats: DateFormats = {
  weekdays: 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' '),
  shortWeekdays: 'Sun Mon Tue Wed Thu Fri Sat'.split(' '),
  months: [
    'January',
    'February',
    'March',
    'April',
    'May',
    'June',
    'July',
    'August',
    'September',
    'October',
    'November',
    'December',
  ],
  shortMonths: 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' '),
  patterns: {
    dayLabel: ({ shortWeekday, day }) => `${shortWeekday} ${day}`,
    short: ({ shortWeekday, day, shortMonth }) => `${shortWeekday} ${day} ${shortMonth}`,
    medium: ({ day, shortMonth, year }) => `${day} ${shortMonth} ${year}`,
    long: ({ weekday, day, month, year }) => `${weekday}, ${day} ${month} ${year}`,
  },
};
