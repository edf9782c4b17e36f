import type { DevCalendar, DevEvent } from '@/dev/DevScenario';
import type { LocalDate } from '@/domain/localDate';

export const SAMPLE_CALENDARS: DevCalendar[] = [
  {
    id: 'work',
    title: 'Work',
    color: '#2F6FED',
    accountName: 'alex@work.example',
    allowsModifications: true,
  },
  {
    id: 'personal',
    title: 'Personal',
    color: '#189A63',
    accountName: 'alex@home.example',
    allowsModifications: true,
  },
  {
    id: 'family',
    title: 'Family',
    color: '#E2710B',
    accountName: 'alex@home.example',
    allowsModifications: true,
  },
  {
    id: 'club',
    title: 'Football club',
    color: '#9A4FD6',
    accountName: 'Subscriptions',
    allowsModifications: false,
  },
];

// TODO: implement.
export function createSampleEvents(_today: LocalDate): DevEvent[] {
  return [];
}

export function createBusyEvents(_today: LocalDate): DevEvent[] {
  return [];
}
