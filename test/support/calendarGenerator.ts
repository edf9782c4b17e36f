import { createSeededRandom } from '../fakes/calendar/seededRandom';
import { shiftDate } from './calendarModel';

export const HOUR_MS = 3_600_000;

export function createGenerator(seed) {
  const getRandom = createSeededRandom(seed);
  const pickInteger = (limit) => Math.floor(getRandom() * limit);
  const pickItem = (items) => items[pickInteger(items.length)];

  /** The default dates cover the daylight saving transitions of March and April. */
  function pickTiming(startDate = shiftDate('2027-03-10', pickInteger(30))) {
    if (getRandom() < 0.3)
      return { kind: 'allDay', startDate, endDate: shiftDate(startDate, pickInteger(3)) };
    const startMs = Date.parse(`${startDate}T${pickItem(['04:30', '09:00', '22:00'])}`);
    return { kind: 'timed', startMs, endMs: startMs + pickItem([0, 1, 2, 30]) * HOUR_MS };
  }

  const pickFields = () => ({
    calendarId: pickItem(['work', 'family', 'phone']),
    title: `Title ${pickInteger(1e9)}`,
    location: pickItem(['', 'Room 1', 'Café']),
    notes: pickItem(['', 'One\nTwo']),
    alarmOffsets: pickItem([[], [0], [-15, -1440]]),
    timing: pickTiming(),
  });
  return { getRandom, pickInteger, pickItem, pickTiming, pickFields };
}
