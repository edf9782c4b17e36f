import { useTranslation } from 'react-i18next';

import { useReloadCalendarData } from '@/app/calendars/calendarQueries';
import { Banner } from '@/components/common/Banner';
import { StateView } from '@/components/ui/StateView';
import { useServices } from '@/services/Services';

import { describeFailure } from './calendarFailures';
import { useEditorWrite } from './useEditorWrite';

const LOCAL_CALENDAR_COLOR = '#6A5AE0';

/** Replaces the form while the device has no writable calendar. */
export function LocalCalendarOffer() {
  const { t } = useTranslation();
  const { calendarStore } = useServices();
  const reloadCalendarData = useReloadCalendarData();
  const { isWriting, failure, runWrite } = useEditorWrite();

  async function createCalendar(): Promise<boolean> {
    await calendarStore.createLocalCalendar(t('events.calendar.localTitle'), LOCAL_CALENDAR_COLOR);
    await reloadCalendarData();
    return false;
  }

  return (
    <>
      <StateView
        illustration="diary"
        message={t('events.calendar.noneWritable')}
        detail={t('events.calendar.localExplanation')}
        isLoading={isWriting}
        action={{
          label: t('events.calendar.createLocal'),
          icon: 'calendar-plus',
          onPress: () =>
            void runWrite(createCalendar, (error) =>
              describeFailure(error, t('events.calendar.createFailed')),
            ),
          testID: 'create-calendar-button',
        }}
      />
      {failure && <Banner kind="error" message={failure.message} testID="write-error" />}
    </>
  );
}
