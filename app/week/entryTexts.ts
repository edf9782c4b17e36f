import type { TFunction } from 'i18next';

import { getTimingDates, type EventTiming } from '@/domain/calendarEvent';
import { countDaysBetween, toLocalDate, type LocalDate } from '@/domain/localDate';
import type { Formatters } from '@/locales/formatters';

const CONTINUATION_MARK = '→';

interface TimingTexts {
  /** Before the title in a day cell: "14:30", or "→ 02:00" on the last day of a timed event. */
  prefix?: string;
  /** After the title in a day cell: "· 2/5", or "→" if a timed event continues on the next day. */
  suffix?: string;
  /** For the day sheet and screen readers. */
  description: string;
}

/** Describes the part of `timing` that lies on `date`. */
export function getTimingTexts(
  timing: EventTiming,
  date: LocalDate,
  { formatTime, formatDate }: Formatters,
  t: TFunction,
): TimingTexts {
  const { startDate, endDate } = getTimingDates(timing);
  if (timing.kind === 'allDay') {
    if (startDate === endDate) return { description: t('common.allDay') };
    const suffix = `· ${countDaysBetween(startDate, date) + 1}/${countDaysBetween(startDate, endDate) + 1}`;
    return { suffix, description: `${t('common.allDay')} ${suffix}` };
  }

  const startTime = formatTime(timing.startMs);
  const endTime = formatTime(timing.endMs);
  if (startDate === endDate) return { prefix: startTime, description: `${startTime} – ${endTime}` };
  const description = `${formatDate(startDate, 'short')} ${startTime} – ${formatDate(toLocalDate(timing.endMs), 'short')} ${endTime}`;
  if (date === endDate) return { prefix: `${CONTINUATION_MARK} ${endTime}`, description };
  return {
    prefix: date === startDate ? startTime : CONTINUATION_MARK,
    suffix: CONTINUATION_MARK,
    description,
  };
}

/** "Lena turns 37", or only the name without an age. */
export function getBirthdayText(name: string, age: number | undefined, t: TFunction): string {
  return age ? `${name} ${t('week.turns', { age })}` : name;
}
