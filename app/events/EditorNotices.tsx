import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useServices } from '@/services/Services';

import { getCalendarAppAction } from './calendarApp';
import { describeFailure } from './calendarFailures';
import type { EventEditor } from './useEventEditor';

interface EditorNoticesProps {
  editor: EventEditor;
  isRecovered?: boolean;
}

/** The banners above the rows: failures, and changes that did not come from the user. */
export function EditorNotices({
  editor: { failure, storedEvent },
  isRecovered,
}: EditorNoticesProps) {
  const { t } = useTranslation();
  const { calendarStore } = useServices();
  const externalChangeMessage =
    storedEvent?.externalChange && t(`events.notices.${storedEvent.externalChange}`);
  useAnnouncement(externalChangeMessage);
  return (
    <>
      {failure && (
        <Banner
          kind="error"
          message={failure.message}
          action={
            failure.needsCalendarApp && storedEvent
              ? getCalendarAppAction(calendarStore, storedEvent.event)
              : undefined
          }
          testID="write-error"
        />
      )}
      {storedEvent?.readError && (
        <Banner
          kind="error"
          message={describeFailure(storedEvent.readError, t('events.failures.read')).message}
          action={{ label: t('common.retry'), onPress: storedEvent.retryRead }}
          testID="read-error"
        />
      )}
      {!!externalChangeMessage && (
        <Banner kind="info" message={externalChangeMessage} testID="external-change-notice" />
      )}
      {isRecovered && <Banner kind="info" message={t('events.notices.timeZoneChanged')} />}
    </>
  );
}
