import { getTimingDates } from '@/domain/calendarEvent';
import type { EventDetails } from '@/domain/eventDetails';
import { addDays, type DateRange } from '@/domain/localDate';

import type { CalendarModule } from './CalendarModule';
import { CalendarError } from './CalendarStore';
import { deleteAndVerify } from './deleteAndVerify';
import type { WriteTarget } from './EventWriter';
import { listOccurrences } from './nativeEvents';

/** The distance within which a series with an interval of 1 has its adjacent occurrences. */
const ADJACENT_DAY_COUNTS = { daily: 7, weekly: 21, monthly: 62, yearly: 366 };

function getAdjacentRange({ event, recurrence }: EventDetails): DateRange {
  const { frequency = 'daily', interval = 1 } = recurrence ?? {};
  const dayCount = ADJACENT_DAY_COUNTS[frequency] * interval;
  const { startDate } = getTimingDates(event.timing);
  return { startDate: addDays(startDate, -dayCount), endDate: addDays(startDate, dayCount) };
}

/** Deletes one occurrence of a series, and verifies that the adjacent occurrences remain. */
export async function cancelAndroidOccurrence(
  calendarModule: CalendarModule,
  { calendar, occurrence, details }: WriteTarget,
): Promise<void> {
  const { id, key } = details.event;
  const instanceStartDate = occurrence.startDate;

  async function listStartDates() {
    const occurrences = await listOccurrences(calendar, id, getAdjacentRange(details));
    return occurrences.map(({ startDate }) => startDate);
  }

  const expectedStartDates = (await listStartDates()).filter((date) => date !== instanceStartDate);
  let missingCount = 0;
  await deleteAndVerify(
    key,
    () => calendarModule.deleteEventAsync(id, { instanceStartDate }),
    async () => {
      const startDates = await listStartDates();
      missingCount = expectedStartDates.filter((date) => !startDates.includes(date)).length;
      return startDates.includes(instanceStartDate);
    },
  );
  if (missingCount > 0) {
    const message = `Deleting occurrence "${key}" also removed ${missingCount} adjacent occurrences`;
    throw new CalendarError('occurrencesMissing', message);
  }
}
