import { useDeferredValue, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCalendars, useReloadCalendarData } from '@/app/calendars/calendarQueries';
import { Banner } from '@/components/common/Banner';
import { SPACING } from '@/constants/layout';
import { markFirstWeekShown } from '@/stores/startup';

import { useDisplayedWeekStart } from './data/displayedWeekStart';
import { useWeekEvents } from './data/weekQueries';
import { HeaderFontScaleLimit } from './header/HeaderFontScaleLimit';

/** Signals the end of the first read, and shows a banner while the displayed week's read has failed. */
export function WeekReadStatus() {
  const { t } = useTranslation();
  const reloadCalendarData = useReloadCalendarData();
  const calendars = useCalendars();
  const events = useWeekEvents(useDeferredValue(useDisplayedWeekStart()));
  const isLoading = calendars.isLoading || events.isLoading;

  useEffect(() => {
    if (!isLoading) markFirstWeekShown();
  }, [isLoading]);

  if (!calendars.isError && !events.isError) return null;
  return (
    <View style={styles.banner}>
      <HeaderFontScaleLimit>
        <Banner
          kind="error"
          message={t('week.readFailed')}
          isCompact
          action={{
            icon: 'refresh',
            label: t('common.retry'),
            onPress: () => void reloadCalendarData(),
          }}
          testID="week-read-error"
        />
      </HeaderFontScaleLimit>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.medium, marginTop: SPACING.medium },
});
