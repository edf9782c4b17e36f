import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { ScrollColumn } from '@/components/ui/ScrollColumn';
import { useFormatters } from '@/components/useFormatters';
import type { DeviceCalendar } from '@/domain/calendarEvent';

import { formatReminder, formatSeries } from './eventLabels';
import { TextRow, TimingTextRows } from './TextRows';
import type { EventEditor } from './useEventEditor';

interface ReadOnlyEventProps {
  editor: EventEditor;
  calendar: DeviceCalendar;
  notices: ReactNode;
}

/** An event of a read-only calendar. Empty fields are left out. */
export function ReadOnlyEvent({
  editor: { draft, storedEvent },
  calendar,
  notices,
}: ReadOnlyEventProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { title, timing, alarmOffsets, location, notes } = draft;
  const reminders = alarmOffsets.map((offset) => formatReminder(offset, timing.kind, formatters));
  return (
    <ScrollColumn tabIndex={0} testID="read-only-event">
      {notices}
      <TextRow label={t('events.fields.title')} value={title || t('common.noTitle')} />
      <TextRow
        label={t('events.fields.calendar')}
        value={calendar.title || t('common.noTitle')}
        color={calendar.color}
      />
      <TimingTextRows timing={timing} />
      {storedEvent && storedEvent.event.seriesRole !== 'none' && (
        <TextRow
          label={t('events.fields.repeat')}
          value={formatSeries(storedEvent.details?.recurrence, formatters)}
        />
      )}
      {reminders.length > 0 && (
        <TextRow label={t('events.fields.reminder')} value={reminders.join('\n')} />
      )}
      {!!location && <TextRow label={t('events.fields.location')} value={location} />}
      {!!notes && <TextRow label={t('events.fields.notes')} value={notes} />}
      <Banner kind="info" message={t('events.notices.readOnly')} />
    </ScrollColumn>
  );
}
