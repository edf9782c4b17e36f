import type { DevCalendar, DevEvent } from '@/dev/DevScenario';
import { addDays, getWeekday, MINUTE_MS, toInstantMs, type LocalDate } from '@/domain/localDate';

import { BUSY_TITLES, SAMPLE_TEMPLATES, type EventTemplate } from './eventTemplates';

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

const BUSY_EVENTS_PER_DAY = 57;
const BUSY_WEEK_RADIUS = 8;

function getMonday(date: LocalDate): LocalDate {
  return addDays(date, -((getWeekday(date) + 6) % 7));
}

function getTimedDates(date: LocalDate, minuteOfDay: number, minuteCount: number) {
  const startMs = toInstantMs(date, minuteOfDay);
  return {
    startDate: new Date(startMs).toISOString(),
    endDate: new Date(startMs + minuteCount * MINUTE_MS).toISOString(),
  };
}

function getTemplateDates([week, weekday, time, duration]: EventTemplate, monday: LocalDate) {
  const date = addDays(monday, week * 7 + weekday);
  if (time === 'allDay') {
    return { allDay: true, startDate: date, endDate: addDays(date, duration - 1) };
  }
  return getTimedDates(date, Number(time.slice(0, 2)) * 60 + Number(time.slice(3)), duration);
}

export function createSampleEvents(today: LocalDate): DevEvent[] {
  return Object.entries(SAMPLE_TEMPLATES).flatMap(([calendarId, templates]) =>
    templates.map((template, index) => {
      const [, , , , title, fields] = template;
      const dates = getTemplateDates(template, getMonday(today));
      return { id: `${calendarId}-${index}`, calendarId, title, ...dates, ...fields };
    }),
  );
}

/** 399 events a week, every 15 minutes from 07:00, for `BUSY_WEEK_RADIUS` weeks each way. */
export function createBusyEvents(today: LocalDate): DevEvent[] {
  const firstDate = addDays(getMonday(today), -7 * BUSY_WEEK_RADIUS);
  const eventCount = (2 * BUSY_WEEK_RADIUS + 1) * 7 * BUSY_EVENTS_PER_DAY;
  const subjects = Object.entries(BUSY_TITLES).flatMap(([calendarId, titles]) =>
    titles.map((title) => ({ calendarId, title })),
  );
  return Array.from({ length: eventCount }, (_, index) => {
    const date = addDays(firstDate, Math.floor(index / BUSY_EVENTS_PER_DAY));
    const minuteOfDay = 7 * 60 + (index % BUSY_EVENTS_PER_DAY) * 15;
    return {
      id: `busy-${index}`,
      // A step that is coprime to the subject count mixes the calendars.
      ...subjects[(index * 7) % subjects.length]!,
      ...getTimedDates(date, minuteOfDay, 30),
    };
  });
}
