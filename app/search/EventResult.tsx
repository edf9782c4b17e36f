import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { openWeek } from '@/app/navigation/routes';
import { getTimingTexts } from '@/app/week/entryTexts';
import { ColorDot } from '@/components/common/ColorDot';
import { Icon } from '@/components/common/Icon';
import { joinDetails } from '@/components/joinDetails';
import { useFormatters } from '@/components/useFormatters';
import type { CalendarEvent, DeviceCalendar } from '@/domain/calendarEvent';
import type { LocalDate } from '@/domain/localDate';

import { ResultCard } from './ResultCard';

interface EventResultProps {
  event: CalendarEvent;
  /** The date under which the event is listed. */
  date: LocalDate;
  calendar?: DeviceCalendar;
  /** The part of the event's notes that matches the query. */
  excerpt: string;
}

export const EventResult = memo(function EventResult({
  event,
  date,
  calendar,
  excerpt,
}: EventResultProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { title, location, timing } = event;
  const timingText =
    timing.kind === 'allDay' && timing.startDate !== timing.endDate
      ? [timing.startDate, timing.endDate]
          .map((boundary) => formatters.formatDate(boundary, 'short'))
          .join(' – ')
      : getTimingTexts(timing, date, formatters, t).description;
  return (
    <ResultCard
      marker={calendar && <ColorDot color={calendar.color} size={10} />}
      title={title || t('common.noTitle')}
      details={[joinDetails([timingText, calendar?.title, location]), excerpt]}
      glyph={event.seriesRole !== 'none' && <Icon name="repeat" size={16} tone="textSecondary" />}
      accessibilityHint={formatters.formatDate(date, 'long')}
      onPress={() => openWeek(date, event.key)}
    />
  );
});
