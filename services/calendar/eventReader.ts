import type { CalendarEvent } from '@/domain/calendarEvent';
import { countDaysBetween, type DateRange } from '@/domain/localDate';

import type { AdapterContext } from './CalendarModule';
import { CalendarError, type CalendarStore } from './CalendarStore';
import { listNativeCalendars } from './nativeCalendars';
import { toQueryBounds } from './nativeDates';
import { toEventsInRange } from './nativeEvents';
import type { TaskRunner } from './taskRunner';

/** iOS silently truncates a query to four years. The limit leaves room for the padding. */
const MAX_RANGE_DAY_COUNT = 1450;

function assertSupportedRange({ startDate, endDate }: DateRange): void {
  if (countDaysBetween(startDate, endDate) < MAX_RANGE_DAY_COUNT) return;
  const message = `range ${startDate} to ${endDate} exceeds ${MAX_RANGE_DAY_COUNT} days`;
  throw new CalendarError('platformFailure', message);
}

function assertNotAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new CalendarError('platformFailure', 'scanEvents: signal was aborted');
}

export function createEventReader(
  context: AdapterContext,
  runTask: TaskRunner,
): Pick<CalendarStore, 'listEvents' | 'scanEvents'> {
  const { calendarModule, platform } = context;

  function runScanStep<Result>(signal: AbortSignal | undefined, step: () => Promise<Result>) {
    return runTask('background', async () => {
      assertNotAborted(signal);
      const result = await step();
      assertNotAborted(signal);
      return result;
    });
  }

  return {
    async listEvents(calendarIds, range) {
      assertSupportedRange(range);
      // The module reads all calendars if `calendarIds` is empty or, on iOS, entirely stale.
      if (calendarIds.length === 0) return [];
      return runTask('view', async () => {
        const bounds = toQueryBounds(range);
        const nativeEvents = await calendarModule.listEvents([...calendarIds], ...bounds);
        return toEventsInRange(nativeEvents, range, platform).filter(({ calendarId }) =>
          calendarIds.includes(calendarId),
        );
      });
    },

    // On Android, `calendar.listEvents` avoids the top-level call's alarm query per occurrence.
    async scanEvents(calendarIds, range, signal) {
      assertSupportedRange(range);
      const calendars = await runScanStep(signal, () => listNativeCalendars(context));
      const eventLists: CalendarEvent[][] = [];
      for (const calendar of calendars.filter(({ id }) => calendarIds.includes(id))) {
        const events = await runScanStep(signal, async () =>
          toEventsInRange(await calendar.listEvents(...toQueryBounds(range)), range, platform),
        );
        eventLists.push(events);
      }
      return eventLists.flat();
    },
  };
}
