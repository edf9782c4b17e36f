import type { PreviewContext } from '@/dev/PreviewContext';
import { getTimingDates, type CalendarEvent } from '@/domain/calendarEvent';
import type { LocalDate } from '@/domain/localDate';
import type { CalendarStore } from '@/services/calendar/CalendarStore';

// TODO: implement with the adapter over the fake module. This version only reads.
export function createPreviewCalendar({ scenario, permissions }: PreviewContext) {
  const events = (scenario.events ?? []).map(
    ({
      id,
      calendarId,
      title,
      allDay,
      startDate,
      endDate,
      location = '',
      notes = '',
      rrule,
    }): CalendarEvent => ({
      key: id,
      id,
      calendarId,
      title,
      location,
      notes,
      occurrenceToken: '',
      seriesRole: rrule ? 'occurrence' : 'none',
      timing: allDay
        ? { kind: 'allDay', startDate: startDate as LocalDate, endDate: endDate as LocalDate }
        : { kind: 'timed', startMs: Date.parse(startDate), endMs: Date.parse(endDate) },
    }),
  );
  const listEvents: CalendarStore['listEvents'] = (calendarIds, range) =>
    Promise.resolve(
      events.filter(({ calendarId, timing }) => {
        const { startDate, endDate } = getTimingDates(timing);
        return (
          calendarIds.includes(calendarId) &&
          startDate <= range.endDate &&
          endDate >= range.startDate
        );
      }),
    );
  const calendarStore = {
    getPermission: () => Promise.resolve(permissions.calendar.getResponse()),
    requestPermission: () => Promise.resolve(permissions.calendar.requestAccess()),
    listCalendars: () => Promise.resolve(scenario.calendars),
    listEvents,
    scanEvents: listEvents,
  } as unknown as CalendarStore;
  return Promise.resolve({ calendarStore, calendarObserver: null, controls: {} });
}
