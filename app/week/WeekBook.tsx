import { LinearGradient } from 'expo-linear-gradient';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FontScaleLimit } from '@/components/theme/FontScaleLimit';
import { createStylesHook, useTheme } from '@/components/theme/theme';
import { useFormatters } from '@/components/useFormatters';
import { SPACING } from '@/constants/layout';
import { useSettings } from '@/stores/settings';

import { BookmarkTab } from './Bookmark';
import { createCellStyles } from './cells/cellStyles';
import { useCalendarsById } from './data/useCalendarsById';
import { useMeasuredSize } from './useMeasuredSize';
import type { WeekActions } from './useWeekActions';
import { getWeekLayout, PAGE_RADIUS } from './weekLayout';
import { WeekPager } from './WeekPager';
import { WeekViewContext } from './WeekViewContext';

const SPINE_WIDTH = 24;
const SPINE_COLORS = ['#00000000', '#0000001C', '#00000060', '#0000001C', '#00000000'] as const;
const SPINE_COLOR_LOCATIONS = [0, 0.44, 0.5, 0.56, 1] as const;
const HORIZONTAL_GRADIENT = { start: { x: 0, y: 0.5 }, end: { x: 1, y: 0.5 } };

/** The open diary: the edges of the other leaves, the pages, the spine and the bookmark tab. */
export const WeekBook = memo(function WeekBook({
  actions,
  isLandscape,
}: {
  actions: WeekActions;
  isLandscape: boolean;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const theme = useTheme();
  const formatters = useFormatters();
  const calendarsById = useCalendarsById();
  const firstWeekday = useSettings((settings) => settings.firstWeekday);
  const { size, viewProps } = useMeasuredSize();
  const weekView = useMemo(() => {
    if (!size) return undefined;
    const layout = getWeekLayout(size, isLandscape, theme.fontScale);
    return {
      layout,
      styles: createCellStyles(theme, layout),
      actions,
      calendarsById,
      eventAccessibilityActions: [{ name: 'delete', label: t('common.delete') }],
      formatters,
      t,
    };
  }, [size, isLandscape, theme, actions, calendarsById, formatters, t]);

  return (
    <View style={isLandscape ? styles.landscapeBook : styles.portraitBook} {...viewProps}>
      <View
        style={[
          styles.leafEdges,
          isLandscape ? styles.landscapeLeafEdges : styles.portraitLeafEdges,
        ]}
      />
      {weekView && (
        <WeekViewContext value={weekView}>
          <FontScaleLimit maxFontScale={weekView.layout.fontScale}>
            <WeekPager key={firstWeekday} />
          </FontScaleLimit>
          <BookmarkTab />
        </WeekViewContext>
      )}
      <LinearGradient
        colors={SPINE_COLORS}
        locations={SPINE_COLOR_LOCATIONS}
        style={[styles.spine, isLandscape ? styles.landscapeSpine : styles.portraitSpine]}
        {...(isLandscape && HORIZONTAL_GRADIENT)}
      />
    </View>
  );
});

const useStyles = createStylesHook((theme) => ({
  portraitBook: {
    flex: 1,
    zIndex: 1,
    marginHorizontal: SPACING.medium,
    marginTop: SPACING.medium,
    marginBottom: SPACING.large,
  },
  landscapeBook: {
    flex: 1,
    zIndex: 1,
    marginHorizontal: 18,
    marginTop: SPACING.medium,
    marginBottom: SPACING.large,
  },
  leafEdges: {
    position: 'absolute',
    backgroundColor: theme.surface,
    borderColor: theme.border,
    borderWidth: 1,
    borderRadius: PAGE_RADIUS,
  },
  portraitLeafEdges: { left: 0, right: 0, top: 0, bottom: -3 },
  landscapeLeafEdges: { left: -4, right: -4, top: 0, bottom: 0 },
  spine: { position: 'absolute', pointerEvents: 'none' },
  portraitSpine: {
    left: 0,
    right: 0,
    top: '50%',
    height: SPINE_WIDTH,
    marginTop: -SPINE_WIDTH / 2,
  },
  landscapeSpine: {
    top: 0,
    bottom: 0,
    left: '50%',
    width: SPINE_WIDTH,
    marginLeft: -SPINE_WIDTH / 2,
  },
}));
