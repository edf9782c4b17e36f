import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CalendarAccessPlaceholder } from '@/app/calendars/CalendarAccessPlaceholder';
import { usePermission } from '@/app/permissions/usePermission';
import { DatePickerDialog } from '@/components/ui/PickerDialogs';
import { useIsLandscape } from '@/components/useIsLandscape';
import { SPACING } from '@/constants/layout';
import { showDate } from '@/stores/displayedWeek';
import { markFirstWeekShown } from '@/stores/startup';

import { getDefaultDate } from './data/displayedWeekStart';
import { WeekActionBar } from './header/WeekActionBar';
import { WeekHeader } from './header/WeekHeader';
import { BirthdaySheet } from './sheets/BirthdaySheet';
import { DaySheet } from './sheets/DaySheet';
import { useWeekActions } from './useWeekActions';
import { WeekBook } from './WeekBook';
import { WeekReadStatus } from './WeekReadStatus';

export function WeekScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const isGranted = usePermission('calendar').status === 'granted';
  const { actions, overlay } = useWeekActions();

  useEffect(() => {
    if (!isGranted) markFirstWeekShown();
  }, [isGranted]);

  return (
    <View
      testID="week-screen"
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <WeekHeader actions={actions} isLandscape={isLandscape} />
      {isGranted && <WeekReadStatus />}
      {isGranted ? (
        <WeekBook actions={actions} isLandscape={isLandscape} />
      ) : (
        <CalendarAccessPlaceholder />
      )}
      {!isLandscape && (
        <View style={styles.footer}>
          <WeekActionBar actions={actions} isFlexible />
        </View>
      )}
      {overlay?.kind === 'daySheet' && isGranted && (
        <DaySheet date={overlay.date} actions={actions} />
      )}
      {overlay?.kind === 'birthdaySheet' && (
        <BirthdaySheet weekStart={overlay.date} actions={actions} />
      )}
      {overlay?.kind === 'goToDate' && (
        <DatePickerDialog
          title={t('week.goToDate')}
          confirmLabel={t('week.go')}
          initialValue={getDefaultDate()}
          onConfirm={(date) => {
            actions.closeOverlay();
            showDate(date);
          }}
          onDismiss={actions.closeOverlay}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // A turning page extends past the window in perspective.
  screen: { flex: 1, overflow: 'hidden' },
  footer: { paddingHorizontal: SPACING.medium, paddingBottom: SPACING.medium },
});
