import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { rootNavigation } from '@/app/navigation/routes';
import type { WeekActions } from '@/app/week/useWeekActions';
import { AppButton } from '@/components/common/AppButton';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';

import { HeaderFontScaleLimit } from './HeaderFontScaleLimit';
import { MIN_ACTION_BAR_WIDTH, WeekActionBar } from './WeekActionBar';
import { WeekTitle } from './WeekTitle';

export function WeekHeader({
  actions,
  isLandscape,
}: {
  actions: WeekActions;
  isLandscape: boolean;
}) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const buttonsWidth = 2 * TOUCH_TARGET_SIZE + (isLandscape ? MIN_ACTION_BAR_WIDTH : 0);
  return (
    <View style={[styles.header, isLandscape && { paddingRight: buttonsWidth }]}>
      <HeaderFontScaleLimit>
        <WeekTitle firstLineWidth={width - buttonsWidth - SPACING.large - SPACING.medium} />
      </HeaderFontScaleLimit>
      <View style={[styles.buttons, isLandscape && styles.landscapeButtons]}>
        {isLandscape && <WeekActionBar actions={actions} />}
        <AppButton
          isIconOnly
          variant="plain"
          icon="magnify"
          label={t('common.search')}
          onPress={() => rootNavigation.navigate('Search')}
          testID="search-button"
        />
        <AppButton
          isIconOnly
          variant="plain"
          icon="cog-outline"
          label={t('settings.title')}
          onPress={() => rootNavigation.navigate('Settings')}
          testID="settings-button"
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.medium, paddingHorizontal: SPACING.large },
  buttons: { position: 'absolute', top: 0, right: SPACING.medium, flexDirection: 'row' },
  landscapeButtons: { top: SPACING.large },
});
