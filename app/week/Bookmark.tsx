import { Pressable, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useSharedStyles } from '@/components/theme/sharedStyles';
import { createStylesHook, useTheme } from '@/components/theme/theme';
import { TOUCH_TARGET_SIZE } from '@/constants/layout';
import { getWeekEnd } from '@/domain/week';
import { useDisplayedWeek } from '@/stores/displayedWeek';

import { showCurrentWeek, useCurrentWeekStart } from './data/displayedWeekStart';
import { useWeekView } from './WeekViewContext';

export const BOOKMARK_TAB_LENGTH = 12;
const RIBBON_WIDTH = 18;
const RIBBON_MARGIN = 9;
/** The width at the end of a cell's header that the ribbon covers. */
export const RIBBON_CLEARANCE = RIBBON_WIDTH + RIBBON_MARGIN;

/** The full ribbon, on the top right corner of the current week. */
export function BookmarkRibbon() {
  const { t } = useWeekView();
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={t('week.bookmark')}
      testID="bookmark-ribbon"
      style={styles.ribbon}
    >
      <Svg width={RIBBON_WIDTH} height={34} viewBox="0 0 18 34">
        <Path d="M0 0H18V34L9 26L0 34Z" fill={useTheme().accent} />
      </Svg>
    </View>
  );
}

/** The end of the ribbon, on the edge of the book that faces the current week. */
export function BookmarkTab() {
  const { t, layout } = useWeekView();
  const sharedStyles = useSharedStyles();
  const styles = useStyles();
  const currentWeekStart = useCurrentWeekStart();
  const edge = useDisplayedWeek(({ anchorDate }) => {
    if (anchorDate < currentWeekStart) return layout.isLandscape ? 'right' : 'bottom';
    if (anchorDate > getWeekEnd(currentWeekStart)) return layout.isLandscape ? 'left' : 'top';
    return undefined;
  });
  if (!edge) return null;
  return (
    <Pressable
      role="button"
      aria-label={t('week.bookmark')}
      testID="bookmark-tab"
      // Below the book, a larger touch area would cover the action bar.
      hitSlop={edge === 'bottom' ? undefined : { [edge]: TOUCH_TARGET_SIZE - BOOKMARK_TAB_LENGTH }}
      onPress={showCurrentWeek}
      style={({ pressed }) => [styles.tab, styles[edge], pressed && sharedStyles.pressed]}
    />
  );
}

const useStyles = createStylesHook((theme) => ({
  ribbon: { position: 'absolute', top: -6, right: RIBBON_MARGIN },
  tab: {
    position: 'absolute',
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: 3,
    backgroundColor: theme.accent,
  },
  top: { top: -7, right: 2 * TOUCH_TARGET_SIZE },
  bottom: { bottom: 2 - BOOKMARK_TAB_LENGTH, right: 2 * TOUCH_TARGET_SIZE },
  left: { left: -2 - BOOKMARK_TAB_LENGTH, top: 24 },
  right: { right: -2 - BOOKMARK_TAB_LENGTH, top: 24 },
}));
