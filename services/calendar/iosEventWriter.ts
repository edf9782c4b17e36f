import { getTimingDates } from '@/domain/calendarEvent';
import type { EventChanges, SeriesScope } from '@/domain/eventDetails';
import { addDays } from '@/domain/localDate';

import type { AdapterContext, NativeEventHandle, NativeEventInput } from './CalendarModule';
import { CalendarError } from './CalendarStore';
import { deleteAndVerify } from './deleteAndVerify';
import { buildUpdateInput } from './eventInput';
import {
  SINGLE_SCOPES,
  type EventWriter,
  type NativeTarget,
  type SafeScopes,
  type WriteTarget,
} from './EventWriter';
import { getWritableCalendar } from './nativeCalendars';
import { findOccurrence, listOccurrences } from './nativeEvents';

/** Two windows exceed the four years between occurrences on 29 February. */
const SEARCH_WINDOW_DAY_COUNT = 800;
const MAX_EMPTY_WINDOW_COUNT = 2;

function getSafeScopes({ handle }: NativeTarget): SafeScopes {
  const rule = handle.recurrenceRule;
  if (!rule || handle.isDetached) return SINGLE_SCOPES;
  const canFindFirstOccurrence = String(rule.frequency) !== 'yearly' || (rule.interval ?? 1) === 1;
  return {
    textEditScopes: canFindFirstOccurrence
      ? ['single', 'following', 'series']
      : ['single', 'following'],
    scheduleEditScopes: ['single', 'following'],
    deleteScopes: ['single', 'following', 'series'],
  };
}

/** The module cannot fetch a series by `id`, so this searches backwards from the occurrence. */
async function findFirstOccurrence({ calendar, handle, details: { event } }: WriteTarget) {
  let firstOccurrence = handle;
  let endDate = getTimingDates(event.timing).startDate;
  let emptyWindowCount = 0;
  while (emptyWindowCount < MAX_EMPTY_WINDOW_COUNT) {
    const startDate = addDays(endDate, -SEARCH_WINDOW_DAY_COUNT);
    const occurrences = await listOccurrences(calendar, event.id, { startDate, endDate });
    firstOccurrence = occurrences.find(({ isDetached }) => !isDetached) ?? firstOccurrence;
    emptyWindowCount = occurrences.length === 0 ? emptyWindowCount + 1 : 0;
    endDate = startDate;
  }
  return firstOccurrence;
}

/** Never passes `instanceStartDate`, which can match another event with the same start. */
async function getScopedHandle(target: WriteTarget, scope: SeriesScope) {
  if (scope === 'single') return target.handle;
  const firstOccurrence = scope === 'series' ? await findFirstOccurrence(target) : target.handle;
  return firstOccurrence.getOccurrenceSync({ futureEvents: true });
}

/** The module sets the dates before it clears `allDay`, so EventKit may round them to whole days. */
async function convertToTimed(handle: NativeEventHandle, input: NativeEventInput) {
  const fieldNames = Object.keys(input) as (keyof NativeEventInput)[];
  const previousFields = Object.fromEntries(fieldNames.map((name) => [name, handle[name] ?? null]));
  await handle.update(input);
  const { startDate, endDate } = input;
  if (handle.startDate === startDate && handle.endDate === endDate) return;
  try {
    await handle.update({ startDate, endDate });
  } catch (error) {
    await handle.update(previousFields).catch((cause: unknown) => {
      const message = `Event "${handle.id}" has neither its new nor its previous dates`;
      throw new CalendarError('unverifiedWrite', message, { cause });
    });
    throw error;
  }
}

export function createIosEventWriter(context: AdapterContext): EventWriter {
  const findTarget: EventWriter['findTarget'] = async (calendar, event) => {
    const handle = await findOccurrence(calendar, event, 'ios');
    return handle && { calendar, occurrence: handle, handle };
  };

  async function updateEvent(target: WriteTarget, changes: EventChanges, scope: SeriesScope) {
    if (changes.calendarId !== undefined) await getWritableCalendar(context, changes.calendarId);
    const handle = await getScopedHandle(target, scope);
    const input = buildUpdateInput(context, handle, changes);
    if (handle.allDay && input.allDay === false) await convertToTimed(handle, input);
    else await handle.update(input);
  }

  function deleteEvent(target: WriteTarget, scope: SeriesScope) {
    const { event } = target.details;
    return deleteAndVerify(
      event.key,
      async () =>
        scope === 'series'
          ? context.calendarModule.deleteEventAsync(event.id, { futureEvents: true })
          : (await getScopedHandle(target, scope)).delete(),
      async () => (await findTarget(target.calendar, event)) !== undefined,
    );
  }

  return { findTarget, getSafeScopes, updateEvent, deleteEvent };
}
