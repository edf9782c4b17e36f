import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCalendars } from '@/app/calendars/calendarQueries';
import { getCalendarOption } from '@/app/calendars/getCalendarOption';
import { WritableCalendarPlaceholder } from '@/app/events/WritableCalendarPlaceholder';
import { usePermission } from '@/app/permissions/usePermission';
import { AppButton } from '@/components/common/AppButton';
import { AppText } from '@/components/common/AppText';
import { OptionRow } from '@/components/common/OptionRow';
import { ActionBar } from '@/components/ui/ActionBar';
import { ScrollColumn } from '@/components/ui/ScrollColumn';
import type { DeviceCalendar } from '@/domain/calendarEvent';
import { getDefaultCalendar } from '@/domain/eventDraft';
import { useSettings } from '@/stores/settings';

interface TargetCalendarFormProps {
  listName: string;
  entryCount: number;
  onSubmit: (calendar: DeviceCalendar) => void;
  onCancel: () => void;
}

export function TargetCalendarForm({
  listName,
  entryCount,
  onSubmit,
  onCancel,
}: TargetCalendarFormProps) {
  const { t } = useTranslation();
  const isGranted = usePermission('calendar').status === 'granted';
  const { data: allCalendars } = useCalendars();
  const { selectedCalendarIds, lastUsedCalendarId } = useSettings();
  const [chosenCalendarId, setChosenCalendarId] = useState<string>();
  // Android returns no events of a hidden calendar, so duplicates in it could not be detected.
  const calendars = (allCalendars ?? []).filter(
    ({ allowsModifications, isHiddenBySystem }) => allowsModifications && !isHiddenBySystem,
  );
  const targetCalendar =
    calendars.find(({ id }) => id === chosenCalendarId) ??
    getDefaultCalendar(calendars, selectedCalendarIds, lastUsedCalendarId);

  function renderContent() {
    if (!isGranted || !targetCalendar) return <WritableCalendarPlaceholder />;
    return (
      <ScrollColumn>
        {calendars.map(getCalendarOption).map(({ value: id, ...content }) => (
          <OptionRow
            key={id}
            role="radio"
            {...content}
            isChecked={id === targetCalendar.id}
            onPress={() => setChosenCalendarId(id)}
          />
        ))}
        <AppText variant="detail" tone="textSecondary">
          {t('datedEntries.add.explanation', { listName })}
        </AppText>
      </ScrollColumn>
    );
  }

  return (
    <>
      {renderContent()}
      <ActionBar onBack={onCancel}>
        {isGranted && targetCalendar && (
          <AppButton
            label={t('datedEntries.add.submit', { count: entryCount })}
            variant="filled"
            isFlexible
            onPress={() => onSubmit(targetCalendar)}
            testID="confirm-button"
          />
        )}
      </ActionBar>
    </>
  );
}
