import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '@/app/navigation/routes';
import { usePermission } from '@/app/permissions/usePermission';
import { AppButton } from '@/components/common/AppButton';
import { Banner } from '@/components/common/Banner';
import { OptionRow } from '@/components/common/OptionRow';
import { ActionBar } from '@/components/ui/ActionBar';
import { Screen } from '@/components/ui/Screen';
import { ScrollColumn } from '@/components/ui/ScrollColumn';
import { StateView } from '@/components/ui/StateView';
import { useToday } from '@/stores/clock';
import { updateSettings, useSettings } from '@/stores/settings';

import { CalendarAccessPlaceholder } from './CalendarAccessPlaceholder';
import { useCalendars } from './calendarQueries';

export function CalendarsScreen({ navigation }: StackScreenProps<'Calendars'>) {
  const { t } = useTranslation();
  const today = useToday();
  const isGranted = usePermission('calendar').status === 'granted';
  const { data: calendars = [], isPending, isError, refetch } = useCalendars();
  const savedIds = useSettings((settings) => settings.selectedCalendarIds);
  // Only the user's changes are state, so a calendar that appears meanwhile starts checked.
  const [overrides, setOverrides] = useState<Record<string, boolean>>({});
  const [hasRefusedChange, setHasRefusedChange] = useState(false);
  const checkedIds = calendars
    .map(({ id }) => id)
    .filter((id) => overrides[id] ?? savedIds.includes(id));
  // The last checked calendar was deleted from the device, so the saved selection applies again.
  if (checkedIds.length === 0 && Object.keys(overrides).length > 0) setOverrides({});
  const hasCalendars = isGranted && calendars.length > 0;

  function toggleCalendar(calendarId: string) {
    const isChecked = checkedIds.includes(calendarId);
    const isLastChecked = isChecked && checkedIds.length === 1;
    setHasRefusedChange(isLastChecked);
    if (!isLastChecked) setOverrides({ ...overrides, [calendarId]: !isChecked });
  }

  function saveSelection() {
    updateSettings({ selectedCalendarIds: [...checkedIds].sort() });
    navigation.goBack();
  }

  function renderContent() {
    if (!isGranted) return <CalendarAccessPlaceholder />;
    if (isPending)
      return <StateView illustration="diary" message={t('common.loading')} isLoading />;
    if (!hasCalendars) {
      return (
        <StateView
          illustration={isError ? 'warning' : 'diary'}
          message={t(isError ? 'calendars.readFailed' : 'calendars.empty')}
          action={
            isError
              ? { label: t('common.retry'), onPress: () => void refetch() }
              : {
                  label: t('week.addEvent'),
                  icon: 'plus',
                  onPress: () => navigation.replace('EventEditor', { mode: 'create', date: today }),
                }
          }
        />
      );
    }
    return (
      <ScrollColumn>
        {calendars.map(
          ({ id, title, color, accountName, allowsModifications, isHiddenBySystem }) => (
            <OptionRow
              key={id}
              role="checkbox"
              label={title || t('common.noTitle')}
              description={[
                accountName,
                !allowsModifications && t('calendars.readOnly'),
                isHiddenBySystem && t('calendars.hiddenBySystem'),
              ]
                .filter(Boolean)
                .join(' · ')}
              color={color}
              isChecked={checkedIds.includes(id)}
              onPress={() => toggleCalendar(id)}
            />
          ),
        )}
      </ScrollColumn>
    );
  }

  return (
    <Screen
      title={t('calendars.title')}
      subtitle={
        hasCalendars
          ? t('calendars.selectionCount', {
              checkedCount: checkedIds.length,
              totalCount: calendars.length,
            })
          : undefined
      }
      testID="calendars-screen"
      footer={
        <ActionBar onBack={() => navigation.goBack()}>
          {hasCalendars && (
            <AppButton
              isFlexible
              variant="filled"
              label={t('common.save')}
              isDisabled={checkedIds.length === 0}
              onPress={saveSelection}
              testID="save-button"
            />
          )}
        </ActionBar>
      }
    >
      {renderContent()}
      {hasRefusedChange && <Banner kind="error" message={t('calendars.keepOne')} />}
    </Screen>
  );
}
