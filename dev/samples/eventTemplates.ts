import type { DevEvent } from '@/dev/DevScenario';

/** `week` counts from the current week. `duration` is in minutes, or in days for `allDay`. */
export type EventTemplate = [
  week: number,
  weekday: number,
  time: `${string}:${string}` | 'allDay',
  duration: number,
  title: string,
  fields?: Partial<DevEvent>,
];

const [MON, TUE, WED, THU, FRI, SAT, SUN] = [0, 1, 2, 3, 4, 5, 6] as const;
const WEEKLY = 'FREQ=WEEKLY';
const FORTNIGHTLY = 'FREQ=WEEKLY;INTERVAL=2';

const WORK_TEMPLATES: EventTemplate[] = [
  [-26, TUE, '08:30', 15, 'Stand-up', { rrule: `${WEEKLY};BYDAY=TU,WE,TH,FR`, alarmOffsets: [-5] }],
  [-26, MON, '09:30', 60, 'Week planning', { rrule: WEEKLY, attendeeCount: 6 }],
  [-26, TUE, '14:30', 60, 'Design review', { rrule: FORTNIGHTLY, location: 'Studio' }],
  [-25, FRI, '15:00', 60, 'Retrospective', { rrule: FORTNIGHTLY, attendeeCount: 6 }],
  [-14, TUE, 'allDay', 3, 'Trade fair', { location: 'Frankfurt' }],
  [-9, THU, '10:00', 90, 'Budget review', { attendeeCount: 4 }],
  [-5, WED, '13:00', 240, 'First aid course'],
  [-2, MON, '14:00', 45, 'Call with the printer'],
  [-1, WED, '11:00', 60, 'Roadmap', { attendeeCount: 3, location: 'Room 2.14' }],
  [
    0,
    THU,
    '10:00',
    90,
    'Budget review',
    {
      attendeeCount: 4,
      location: 'Room 2.14',
      alarmOffsets: [-15],
      notes: 'Bring the forecast and both supplier quotes.',
    },
  ],
  [0, THU, '14:00', 60, 'Interview', { attendeeCount: 2, alarmOffsets: [-10] }],
  [0, THU, '15:30', 30, 'Call with Priya'],
  [1, WED, 'allDay', 2, 'Team offsite', { location: 'Augsburg' }],
  [1, MON, '13:30', 60, 'Prepare workshop'],
  [2, THU, '11:00', 60, 'Client demo', { attendeeCount: 5, alarmOffsets: [-30] }],
  [3, FRI, 'allDay', 1, 'Catalogue due', { alarmOffsets: [-900] }],
  [7, TUE, '10:00', 60, 'Annual review', { attendeeCount: 1 }],
  [12, WED, 'allDay', 3, 'Conference', { location: 'Zürich' }],
];

const PERSONAL_TEMPLATES: EventTemplate[] = [
  [-26, TUE, '18:00', 60, 'Swimming', { rrule: WEEKLY, location: 'Nordbad' }],
  [-23, WED, '19:30', 120, 'Book club', { rrule: 'FREQ=WEEKLY;INTERVAL=4' }],
  [-24, WED, '10:00', 45, 'Dentist', { location: 'Dr. Böhm, Lindenstraße 8' }],
  [-7, SAT, '09:00', 90, '10 km run'],
  [-4, THU, '17:15', 45, 'Haircut'],
  [-1, SAT, '10:30', 60, 'Coffee with Noor', { location: 'Café Müller' }],
  [
    0,
    WED,
    '10:00',
    45,
    'Dentist',
    {
      location: 'Dr. Böhm, Lindenstraße 8',
      alarmOffsets: [-15, -1440],
      notes: 'Check-up. Take the insurance card.',
    },
  ],
  [0, THU, '12:15', 60, 'Lunch with Sam', { location: 'Café Müller' }],
  [0, THU, '19:30', 75, 'Yoga', { alarmOffsets: [-60] }],
  [1, SAT, '10:00', 30, 'Bike service'],
  [2, MON, '17:15', 45, 'Haircut', { alarmOffsets: [-60] }],
  [4, FRI, '22:10', 545, 'Night train to Rome', { notes: 'Coach 12, berths 41 and 42.' }],
  [9, MON, '08:00', 30, 'Eye test'],
  [16, SUN, 'allDay', 1, 'Tax return'],
  [25, WED, '10:00', 45, 'Dentist', { alarmOffsets: [-1440] }],
];

const FAMILY_TEMPLATES: EventTemplate[] = [
  [-26, THU, '17:00', 45, 'Mia’s piano', { rrule: WEEKLY, location: 'Music school' }],
  [-25, MON, 'allDay', 1, 'Paper bin', { rrule: FORTNIGHTLY }],
  [-25, SUN, '12:30', 150, 'Lunch at Grandma’s', { rrule: 'FREQ=WEEKLY;INTERVAL=3' }],
  [-19, SAT, 'allDay', 15, 'Brittany'],
  [-6, TUE, '19:30', 90, 'Parents’ evening', { location: 'Classroom 3b' }],
  [-3, SAT, '15:00', 120, 'Cinema'],
  [0, MON, '18:30', 90, 'Pizza night'],
  [0, FRI, '19:00', 150, 'Dinner with Lena', { location: 'Trattoria Sole', alarmOffsets: [-60] }],
  [0, SAT, 'allDay', 2, 'Lake trip', { location: 'Tegernsee', notes: 'Check-in from 14:00.' }],
  [0, SAT, '09:12', 65, 'Train to the lake', { location: 'Platform 33', alarmOffsets: [-30] }],
  [1, FRI, '16:00', 30, 'Jonas: check-up', { alarmOffsets: [-120] }],
  [1, SUN, '11:00', 120, 'Brunch at home'],
  [2, SAT, '14:00', 180, 'Climbing party'],
  [3, WED, '07:30', 30, 'Car inspection'],
  [4, SAT, 'allDay', 4, 'Rome'],
  [8, FRI, '18:00', 90, 'School concert'],
  [14, SAT, 'allDay', 1, 'Nina’s wedding'],
  [22, SAT, 'allDay', 8, 'Camping'],
];

const CLUB_TEMPLATES: EventTemplate[] = [
  [-26, WED, '17:00', 90, 'Under-11 training', { rrule: WEEKLY, location: 'Pitch 2' }],
  [-25, SAT, '11:00', 90, 'Under-11 match', { rrule: FORTNIGHTLY, notes: 'Meet at 10:30.' }],
  [6, THU, '19:00', 120, 'Members’ meeting', { location: 'Clubhouse' }],
];

/** By calendar id. */
export const SAMPLE_TEMPLATES = {
  work: WORK_TEMPLATES,
  personal: PERSONAL_TEMPLATES,
  family: FAMILY_TEMPLATES,
  club: CLUB_TEMPLATES,
};

/** By calendar id. */
export const BUSY_TITLES = {
  work: [
    'Client call',
    'Design review',
    'Interview',
    'Budget review',
    'Handover',
    'Roadmap',
    'Supplier visit',
    'Workshop',
  ],
  personal: ['Call the bank', 'Physio', 'Coffee with Noor'],
  family: ['School run', 'Groceries', 'Call Grandma'],
  club: ['Pitch booking', 'Training'],
};
