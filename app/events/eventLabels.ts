import type { EventFields, EventTiming } from '@/domain/calendarEvent';
import type { Recurrence } from '@/domain/eventDetails';
import { splitAllDayOffset, splitTimedOffset } from '@/domain/reminders';
import { toReferenceInstantMs } from '@/domain/wallClock';
import type { Formatters } from '@/locales/formatters';
import { i18n } from '@/locales/i18n';

const MAX_SHORT_TITLE_LENGTH = 40;

/** The title for use within a sentence, which must stay readable to its end. */
export function getShortTitle({ title }: Pick<EventFields, 'title'>): string {
  const codePoints = [...(title.trim() || i18n.t('common.noTitle'))];
  const ellipsis = codePoints.length > MAX_SHORT_TITLE_LENGTH ? '…' : '';
  return codePoints.slice(0, MAX_SHORT_TITLE_LENGTH).join('') + ellipsis;
}

export function formatRule({ frequency, interval }: Recurrence): string {
  return i18n.t(`events.repeat.${frequency}`, { count: interval });
}

/** Describes an existing series. `recurrence` is absent if the platform's rule is unreliable. */
export function formatSeries(
  recurrence: Recurrence | undefined,
  { formatDate }: Formatters,
): string {
  if (!recurrence) return i18n.t('events.repeat.unknownRule');
  const rule = formatRule(recurrence);
  if (!recurrence.endDate) return rule;
  return i18n.t('events.repeat.ruleWithEnd', {
    rule,
    date: formatDate(recurrence.endDate, 'medium'),
  });
}

function formatOffset(offset: number): string {
  const { unit, count } = splitTimedOffset(offset);
  const duration = i18n.t(`events.reminders.${unit}`, { count });
  return i18n.t(`events.reminders.${offset < 0 ? 'before' : 'after'}`, { duration });
}

export function formatReminder(
  offset: number,
  kind: EventTiming['kind'],
  { formatTime }: Formatters,
): string {
  if (kind === 'timed')
    return offset === 0 ? i18n.t('events.reminders.atStart') : formatOffset(offset);
  const { dayOffset, minuteOfDay } = splitAllDayOffset(offset);
  return i18n.t('events.reminders.dayWithTime', {
    day: dayOffset === 0 ? i18n.t('events.reminders.sameDay') : formatOffset(offset - minuteOfDay),
    time: formatTime(toReferenceInstantMs(minuteOfDay)),
  });
}
