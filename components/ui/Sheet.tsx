import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { useSharedStyles } from '@/components/theme/sharedStyles';
import { createStylesHook } from '@/components/theme/theme';
import { WindowFontScaleLimit } from '@/components/theme/WindowFontScaleLimit';
import { useIsLandscape } from '@/components/useIsLandscape';
import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/layout';

import { FadeInView } from './FadeInView';
import { Overlay } from './Overlay';

interface SheetProps {
  title: string;
  onDismiss: () => void;
  /** Content that can overflow must scroll, for example in a `ScrollColumn`. */
  children: ReactNode;
  testID?: string;
}

/** A modal card: at the bottom of a portrait window and in the centre of a landscape one. */
export function Sheet({ title, onDismiss, children, testID }: SheetProps) {
  const sharedStyles = useSharedStyles();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  return (
    <Overlay
      label={title}
      onDismiss={onDismiss}
      testID={testID}
      style={{
        justifyContent: isLandscape ? 'center' : 'flex-end',
        paddingHorizontal: SPACING.medium,
        paddingTop: insets.top + SPACING.huge,
        paddingBottom: insets.bottom + SPACING.medium,
      }}
    >
      <FadeInView offsetY={SPACING.medium} style={[sharedStyles.card, styles.sheet]}>
        <WindowFontScaleLimit>
          <AppText role="heading" weight="semibold" numberOfLines={4} style={styles.title}>
            {title}
          </AppText>
        </WindowFontScaleLimit>
        <View style={styles.content}>{children}</View>
      </FadeInView>
    </Overlay>
  );
}

const useStyles = createStylesHook((theme) => ({
  sheet: {
    width: '100%',
    maxWidth: Math.min(480 * Math.max(1, theme.fontScale), MAX_CONTENT_WIDTH),
    flexShrink: 1,
    alignSelf: 'center',
    padding: SPACING.large,
    borderColor: theme.border,
  },
  title: { paddingTop: SPACING.tiny, paddingBottom: SPACING.large },
  content: { flexShrink: 1, gap: SPACING.medium },
}));
