import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { useSharedStyles } from '@/components/theme/sharedStyles';
import { createStylesHook, useTheme } from '@/components/theme/theme';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';

/** The window width, divided by the font scale, below which tabs show icons only. */
const MIN_LABELLED_WIDTH = 345;

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const theme = useTheme();
  const sharedStyles = useSharedStyles();
  const styles = useStyles();
  const hasLabels = useWindowDimensions().width / theme.fontScale >= MIN_LABELLED_WIDTH;
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.small) }]}>
      {/* Yoga resolves a tab's percentage `minWidth` against the parent of the tab list. */}
      <View style={sharedStyles.column}>
        <View role="tablist" style={styles.tabs}>
          {state.routes.map((route, routeIndex) => {
            const { title, tabBarIcon, tabBarButtonTestID } = descriptors[route.key]?.options ?? {};
            const focused = routeIndex === state.index;
            const tone = focused ? 'text' : 'textSecondary';
            return (
              <Pressable
                key={route.key}
                role="tab"
                aria-label={title}
                aria-selected={focused}
                testID={tabBarButtonTestID}
                onPress={() => navigation.navigate(route.name)}
                style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
              >
                {tabBarIcon?.({ focused, color: theme[tone], size: 22 })}
                {hasLabels && (
                  <AppText variant="caption" tone={tone} weight="medium">
                    {title}
                  </AppText>
                )}
                <View style={[styles.indicator, focused && styles.focusedIndicator]} />
              </Pressable>
            );
          })}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((theme) => ({
  bar: { borderTopWidth: 1, borderColor: theme.border },
  tabs: { flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    minWidth: '14%',
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 3,
    paddingTop: SPACING.small,
  },
  pressed: { backgroundColor: theme.tint },
  indicator: { width: '65%', height: 3, borderRadius: 2, backgroundColor: theme.strongTint },
  focusedIndicator: { backgroundColor: theme.text },
}));
