import { Pressable, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useSharedStyles } from '@/components/theme/sharedStyles';
import { createStylesHook, useTheme } from '@/components/theme/theme';
import { getWeekEnd } from '@/domain/week';

import {
  showCurrentWeek,
  useCurrentWeekStart,
  useDeferredDisplayedWeek,
} from './data/displayedWeekStart';
import { useWeekView } from './WeekViewContext';

const RIBBON_WIDTH = 18;
const RIBBON_MARGIN = 9;
/** The width at the end of a cell's header that the ribbon covers. */
export const RIBBON_CLEARANCE = RIBBON_WIDTH + RIBBON_MARGIN;
const HORIZONTAL_TAB = { right: RIBBON_MARGIN, width: 32, height: 9 };
const VERTICAL_TAB = { top: 24, width: 14, height: 32 };
/** Below the book, the touch area stops short of the action bar. */
const TAB_HIT_SLOPS = {
  top: 18,
  left: 15,
  right: 15,
  bottom: { top: 20, left: 18, right: 18, bottom: 3 },
};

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
  const edge = useDeferredDisplayedWeek(({ anchorDate }) => {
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
      hitSlop={TAB_HIT_SLOPS[edge]}
      onPress={showCurrentWeek}
      style={({ pressed }) => [styles.tab, styles[edge], pressed && sharedStyles.pressed]}
    />
  );
}

const useStyles = createStylesHook((theme) => ({
  ribbon: { position: 'absolute', top: -6, right: RIBBON_MARGIN },
  tab: { position: 'absolute', backgroundColor: theme.accent },
  top: { ...HORIZONTAL_TAB, bottom: '100%', borderTopLeftRadius: 3, borderTopRightRadius: 3 },
  bottom: { ...HORIZONTAL_TAB, top: '100%', borderBottomLeftRadius: 3, borderBottomRightRadius: 3 },
  left: { ...VERTICAL_TAB, right: '100%', borderTopLeftRadius: 3, borderBottomLeftRadius: 3 },
  right: { ...VERTICAL_TAB, left: '100%', borderTopRightRadius: 3, borderBottomRightRadius: 3 },
}));
