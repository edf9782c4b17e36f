import { useTranslation } from 'react-i18next';

import { CalendarAccessPlaceholder } from '@/app/calendars/CalendarAccessPlaceholder';
import { useCalendars } from '@/app/calendars/calendarQueries';
import { usePermission } from '@/app/permissions/usePermission';
import { StateView } from '@/components/ui/StateView';

import { LocalCalendarOffer } from './LocalCalendarOffer';

/** The reason why no writable calendar is available, with the action that provides one. */
export function WritableCalendarPlaceholder() {
  const { t } = useTranslation();
  const isGranted = usePermission('calendar').status === 'granted';
  const { data: calendars, isError, refetch } = useCalendars();

  if (!isGranted) return <CalendarAccessPlaceholder />;
  if (calendars) return <LocalCalendarOffer />;
  if (!isError) return <StateView illustration="diary" message={t('common.loading')} isLoading />;
  return (
    <StateView
      illustration="warning"
      message={t('calendars.readFailed')}
      action={{ label: t('common.retry'), onPress: () => void refetch() }}
    />
  );
}
