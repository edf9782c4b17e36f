import { useTranslation } from 'react-i18next';

import { SelectRow } from '@/components/common/SelectRow';
import { useFormatters } from '@/components/useFormatters';
import { useServices } from '@/services/Services';

import { offerCalendarApp } from './calendarApp';
import { formatSeries } from './eventLabels';
import type { StoredEvent } from './useStoredEvent';

/** The Repeat row of a stored event. Neither platform reads a rule in full, so none is rewritten. */
export function ExistingRuleRow({ storedEvent: { event, details } }: { storedEvent: StoredEvent }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { calendarStore } = useServices();
  return (
    <SelectRow
      label={t('events.fields.repeat')}
      value={
        event.seriesRole === 'none'
          ? t('events.repeat.never')
          : formatSeries(details?.recurrence, formatters)
      }
      icon="open-in-new"
      onPress={() =>
        void offerCalendarApp(calendarStore, event, {
          title: t('events.repeat.lockedTitle'),
          message: t('events.repeat.lockedMessage'),
        })
      }
      testID="event-repeat-button"
    />
  );
}
