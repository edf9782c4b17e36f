import { useMemo } from 'react';

import { useShowsContactBirthdays } from '@/app/birthdays/useShowsContactBirthdays';
import { useWeekBirthdays } from '@/app/birthdays/useWeekBirthdays';
import { useWeekHolidays } from '@/app/holidays/useWeekHolidays';
import { useWeekMoonPhases } from '@/app/moon/useWeekMoonPhases';
import { useWeekNotes } from '@/app/notes/useWeekNotes';
import { useWeekSchoolHolidays } from '@/app/schoolHolidays/useWeekSchoolHolidays';
import type { CalendarEvent } from '@/domain/calendarEvent';
import type { LocalDate } from '@/domain/localDate';
import { buildWeekModel, type DayModel } from '@/domain/weekModel';
import { useVisibleEvents } from '@/stores/pendingDeletions';

import type { CalendarsById } from './useCalendarsById';
import { useWeekEvents } from './weekQueries';

const NO_EVENTS: CalendarEvent[] = [];

export function useWeekModel(
  weekStart: LocalDate,
  calendarsById: CalendarsById,
): { days: DayModel[]; isLoading: boolean } {
  const { data: deviceEvents = NO_EVENTS, isLoading } = useWeekEvents(weekStart);
  const visibleEvents = useVisibleEvents(deviceEvents);
  const showsContactBirthdays = useShowsContactBirthdays();
  const events = useMemo(() => {
    const isDuplicateBirthday = ({ calendarId }: CalendarEvent) =>
      showsContactBirthdays && calendarsById.get(calendarId)?.isBirthdayCalendar;
    return visibleEvents.some(isDuplicateBirthday)
      ? visibleEvents.filter((event) => !isDuplicateBirthday(event))
      : visibleEvents;
  }, [visibleEvents, showsContactBirthdays, calendarsById]);

  const holidays = useWeekHolidays(weekStart);
  const schoolHolidays = useWeekSchoolHolidays(weekStart);
  const moonPhases = useWeekMoonPhases(weekStart);
  const birthdays = useWeekBirthdays(weekStart);
  const notes = useWeekNotes(weekStart);
  const days = useMemo(
    () =>
      buildWeekModel(weekStart, { events, holidays, schoolHolidays, moonPhases, birthdays, notes }),
    [weekStart, events, holidays, schoolHolidays, moonPhases, birthdays, notes],
  );
  return { days, isLoading };
}
