import type { DevScenario } from '@/dev/DevScenario';

import { CALENDARS } from './app';
import { BAVARIA } from './datedEntries';
import { DENTIST } from './events';
import { createDevEvent, createEventsOnDate } from './week';

const LONG_TITLE = 'Elternbeiratsvorbereitungstreffen with the whole family and the neighbours';
const EMOJI_TITLE = '🎉 Party 👨‍👩‍👧‍👦🎂';
const ARABIC_TITLE = 'اجتماع الفريق الأسبوعي في المكتب';
const CHINESE_TITLE = '与家人一起庆祝春节的晚餐聚会';
const TITLES = [LONG_TITLE, EMOJI_TITLE, ARABIC_TITLE, CHINESE_TITLE];

/** The week of `NOW` with long, emoji, Arabic and Chinese text in every kind of entry. */
export const TOUR_SCENARIO: Partial<DevScenario> = {
  settings: BAVARIA,
  calendars: [
    ...CALENDARS,
    ...TITLES.map((title, index) => ({ ...CALENDARS[1]!, id: `calendar-${index}`, title })),
  ],
  events: [
    DENTIST,
    createDevEvent(LONG_TITLE, '2027-03-30T10:30', '2027-03-30T22:45', {
      calendarId: 'calendar-0',
      rrule: 'FREQ=WEEKLY;COUNT=6',
      location: CHINESE_TITLE,
      notes: TITLES.join('\n'),
      alarmOffsets: [-15, -1440],
    }),
    ...TITLES.map((title, index) =>
      createDevEvent(title, `2027-04-01T1${index}:00`, '2027-04-01T18:00', { location: title }),
    ),
    ...createEventsOnDate('2027-04-02', 24),
    createDevEvent(ARABIC_TITLE, '2027-04-03T15:00', '2027-04-03T17:00', { calendarId: 'club' }),
    {
      id: 'trip',
      calendarId: 'family',
      title: CHINESE_TITLE,
      allDay: true,
      startDate: '2027-04-04',
      endDate: '2027-04-06',
    },
  ],
  contacts: [
    ...TITLES.map((name, index) => ({
      id: name,
      name,
      birthday: { day: 4 + index, month: 4, year: 1990 },
    })),
    // More birthdays than the next week's summary holds at any window size.
    ...Array.from({ length: 12 }, (_, index) => ({
      id: `cousin-${index}`,
      name: `Cousin ${index + 1}`,
      birthday: { day: 9, month: 4 },
    })),
  ],
  notes: TITLES.map((title, index) => ({
    title,
    body: `${title}\nMeeting point`,
    date: ['2027-03-30', '2027-03-31'][index],
  })),
};
