import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { useSharedStyles } from '@/components/theme/sharedStyles';
import { WindowFontScaleLimit } from '@/components/theme/WindowFontScaleLimit';
import { SPACING } from '@/constants/layout';

import { Background } from './Background';

interface ScreenProps {
  title: string;
  subtitle?: string;
  /** One or more `ActionBar`s. The footer stays above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
  testID?: string;
}

/** The frame of every screen except Week: safe area, heading, content and footer. */
export function Screen({ title, subtitle, footer, children, testID }: ScreenProps) {
  const sharedStyles = useSharedStyles();
  const insets = useSafeAreaInsets();
  // The tab navigator draws the background and its bar covers the bottom inset.
  const isTab = use(TabBarLayoutContext) !== undefined;
  const margins = {
    marginTop: insets.top,
    marginBottom: isTab ? 0 : insets.bottom,
    marginLeft: insets.left,
    marginRight: insets.right,
  };
  const frame = (
    // Android draws edge to edge and does not resize the window, so it needs the padding too.
    <KeyboardAvoidingView behavior="padding" testID={testID} style={[sharedStyles.fill, margins]}>
      <View style={[sharedStyles.column, styles.content]}>
        <View style={styles.header}>
          <WindowFontScaleLimit>
            <AppText role="heading" aria-level={1} variant="title">
              {title}
            </AppText>
            {!!subtitle && (
              <AppText variant="detail" tone="textSecondary" numberOfLines={2}>
                {subtitle}
              </AppText>
            )}
          </WindowFontScaleLimit>
        </View>
        <View style={styles.body}>{children}</View>
        {!!footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
  return isTab ? frame : <Background>{frame}</Background>;
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingHorizontal: SPACING.medium },
  header: {
    paddingHorizontal: SPACING.tiny,
    paddingTop: SPACING.large,
    paddingBottom: SPACING.medium,
  },
  body: { flex: 1, gap: SPACING.small },
  footer: { gap: SPACING.small, paddingVertical: SPACING.medium },
});
