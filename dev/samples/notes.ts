import type { DevNote } from '@/dev/DevScenario';
import { addDays, getDateParts, padNumber, type LocalDate } from '@/domain/localDate';

/** `age` is a multiple of 4, so that 29 February also exists in the birth year. */
function formatBirthdayEntry(birthday: LocalDate, age: number, name: string): string {
  const { year, month, day } = getDateParts(birthday);
  return `#${padNumber(day)}.${padNumber(month)}.${year - age}#${name}#`;
}

export function createSampleNotes(today: LocalDate): DevNote[] {
  return [
    {
      title: 'Market list',
      body: 'Apples, leeks, rye bread, a dozen eggs\nGoat cheese from the corner stall\nCandles for the cake',
      date: addDays(today, 1),
    },
    {
      title: 'Questions for parents’ evening',
      body: 'How is reading aloud going?\nDates and cost of the class trip\nIs there a place left in the choir?',
      date: addDays(today, 6),
    },
    {
      title: 'Gift ideas',
      body: 'Climbing course, a good torch, concert tickets\nPhoto book of last summer for the grandparents',
    },
    {
      title: 'Meter readings',
      body: 'Electricity 48,213 kWh, water 612 m³\nSend them in by the end of the month.',
      date: addDays(today, -2),
    },
    {
      title: 'More birthdays',
      body: [
        'Relatives who are not in my contacts',
        formatBirthdayEntry(addDays(today, 19), 84, 'Great-aunt Hedi'),
        formatBirthdayEntry(addDays(today, 73), 4, 'Cousin Emil'),
      ].join('\n'),
    },
    {
      title: 'Packing for the lake',
      body: 'Tent, sleeping bags, camping stove\nSwimming things and sun cream\nCard games for a rainy day',
      date: addDays(today, 24),
    },
    {
      title: 'Pancakes for four',
      body: '250 g flour, 500 ml milk, 3 eggs, a pinch of salt\nLet the batter rest for 20 minutes.',
    },
  ];
}
