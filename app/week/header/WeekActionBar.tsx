import { useTranslation } from 'react-i18next';

import { rootNavigation } from '@/app/navigation/routes';
import {
  getDefaultDate,
  moveDisplayedWeek,
  showCurrentWeek,
} from '@/app/week/data/displayedWeekStart';
import type { WeekActions } from '@/app/week/useWeekActions';
import { AppButton } from '@/components/common/AppButton';
import { ActionBar } from '@/components/ui/ActionBar';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';

export const MIN_ACTION_BAR_WIDTH = 6 * (TOUCH_TARGET_SIZE + SPACING.small);

export function WeekActionBar({
  actions,
  isFlexible,
}: {
  actions: WeekActions;
  isFlexible?: boolean;
}) {
  const { t } = useTranslation();
  return (
    <ActionBar>
      <AppButton
        isIconOnly
        icon="calendar-multiple-check"
        label={t('calendars.title')}
        onPress={() => rootNavigation.navigate('Calendars')}
        testID="calendars-button"
      />
      <AppButton
        isIconOnly
        icon="calendar-arrow-right"
        label={t('week.goToDate')}
        onPress={actions.openGoToDate}
        testID="go-to-date-button"
      />
      <AppButton
        isIconOnly
        isFlexible={isFlexible}
        icon="chevron-left"
        label={t('week.previousWeek')}
        onPress={() => moveDisplayedWeek(-1)}
        testID="previous-week-button"
      />
      <AppButton
        isIconOnly
        isFlexible={isFlexible}
        icon="home-outline"
        label={t('week.home')}
        onPress={showCurrentWeek}
        testID="home-button"
      />
      <AppButton
        isIconOnly
        isFlexible={isFlexible}
        icon="chevron-right"
        label={t('week.nextWeek')}
        onPress={() => moveDisplayedWeek(1)}
        testID="next-week-button"
      />
      <AppButton
        isIconOnly
        variant="filled"
        icon="plus"
        label={t('week.addEvent')}
        onPress={() => actions.createEvent(getDefaultDate())}
        testID="add-event-button"
      />
    </ActionBar>
  );
}
