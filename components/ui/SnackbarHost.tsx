import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ButtonAction } from '@/components/common/AppButton';
import { AppText } from '@/components/common/AppText';
import { useSharedStyles } from '@/components/theme/sharedStyles';
import { createStylesHook } from '@/components/theme/theme';
import { WindowFontScaleLimit } from '@/components/theme/WindowFontScaleLimit';
import { useAnnouncement } from '@/components/useAnnouncement';
import { BORDER_RADIUS, SPACING } from '@/constants/layout';
import { acceptUndoOffer, dismissMessage, useSnackbar } from '@/stores/snackbar';

import { FadeInView } from './FadeInView';

/** The height of the tab bar and one action bar, plus a margin. */
const BOTTOM_OFFSET = 132;

/** Displays the requests of `offerUndo` and `showMessage`. */
export function SnackbarHost() {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { message, undoOffer } = useSnackbar();
  return (
    <View style={[styles.host, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <WindowFontScaleLimit>
        {!!message && (
          <Snackbar message={message} action={{ label: t('common.ok'), onPress: dismissMessage }} />
        )}
        {undoOffer && (
          <Snackbar
            message={undoOffer.message}
            maxLineCount={3}
            action={{ label: t('common.undo'), onPress: acceptUndoOffer, testID: 'undo-button' }}
          />
        )}
      </WindowFontScaleLimit>
    </View>
  );
}

interface SnackbarProps {
  message: string;
  maxLineCount?: number;
  action: ButtonAction;
}

function Snackbar({ message, maxLineCount, action }: SnackbarProps) {
  const sharedStyles = useSharedStyles();
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <FadeInView
      offsetY={SPACING.large}
      role="status"
      testID="snackbar"
      style={[sharedStyles.column, styles.snackbar]}
    >
      <AppText
        variant="label"
        weight="regular"
        tone="surface"
        numberOfLines={maxLineCount}
        style={styles.message}
      >
        {message}
      </AppText>
      <Pressable
        role="button"
        testID={action.testID}
        onPress={action.onPress}
        style={({ pressed }) => [styles.action, pressed && sharedStyles.pressed]}
      >
        <AppText variant="label" weight="semibold" tone="surface">
          {action.label}
        </AppText>
      </Pressable>
    </FadeInView>
  );
}

const useStyles = createStylesHook((theme) => ({
  host: {
    position: 'absolute',
    left: 16,
    right: 16,
    gap: SPACING.small,
    pointerEvents: 'box-none',
  },
  snackbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    borderRadius: BORDER_RADIUS,
    backgroundColor: theme.text,
  },
  message: {
    flexGrow: 1,
    flexBasis: 120 * theme.fontScale,
    minWidth: 0,
    maxWidth: '100%',
    marginVertical: SPACING.medium,
    paddingLeft: 14,
    paddingRight: SPACING.small,
  },
  action: { minHeight: 48, alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: 14 },
}));
