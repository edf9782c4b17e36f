import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { rootNavigation } from '@/app/navigation/routes';
import type { WeekActions } from '@/app/week/useWeekActions';
import { AppButton } from '@/components/common/AppButton';
import { FontScaleLimit } from '@/components/theme/FontScaleLimit';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';

import { MIN_ACTION_BAR_WIDTH, WeekActionBar } from './WeekActionBar';
import { WeekTitle } from './WeekTitle';

/** The window height per unit of font scale at which the header leaves the pages enough room. */
const HEIGHT_PER_FONT_SCALE = 480;

export function WeekHeader({
  actions,
  isLandscape,
}: {
  actions: WeekActions;
  isLandscape: boolean;
}) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const buttonsWidth = 2 * TOUCH_TARGET_SIZE + (isLandscape ? MIN_ACTION_BAR_WIDTH : 0);
  return (
    <View style={[styles.header, isLandscape && { paddingRight: buttonsWidth }]}>
      <FontScaleLimit maxFontScale={Math.max(1, height / HEIGHT_PER_FONT_SCALE)}>
        <WeekTitle firstLineWidth={width - buttonsWidth - SPACING.large - SPACING.medium} />
      </FontScaleLimit>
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
