import { View } from 'react-native';

import { useSharedStyles } from '@/components/theme/sharedStyles';
import { createStylesHook, getTextStyle } from '@/components/theme/theme';
import { useAnnouncement } from '@/components/useAnnouncement';
import { SPACING } from '@/constants/layout';

import { AppButton, type ButtonAction } from './AppButton';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface BannerProps {
  kind: 'error' | 'info';
  message: string;
  action?: ButtonAction;
  /** Displays `action` as an icon beside the message. */
  isCompact?: boolean;
  testID?: string;
}

/** An inline notice within a form or above a list. */
export function Banner({ kind, message, action, isCompact, testID }: BannerProps) {
  const sharedStyles = useSharedStyles();
  const styles = useStyles();
  const isError = kind === 'error';
  const tone = isError ? 'accent' : 'textSecondary';
  useAnnouncement(isError ? message : undefined);
  return (
    <View
      testID={testID}
      style={[
        sharedStyles.card,
        styles.banner,
        isCompact && styles.compact,
        isError && styles.error,
      ]}
    >
      <View style={[styles.content, isCompact && sharedStyles.fill]}>
        <Icon
          name={isError ? 'alert-circle-outline' : 'information-outline'}
          size={18}
          tone={tone}
          style={styles.icon}
        />
        <AppText
          variant="detail"
          tone={tone}
          role={isError ? 'alert' : undefined}
          style={sharedStyles.fill}
        >
          {message}
        </AppText>
      </View>
      {action && <AppButton {...action} isIconOnly={isCompact} />}
    </View>
  );
}

const useStyles = createStylesHook((theme) => ({
  banner: { padding: SPACING.large, gap: SPACING.medium },
  compact: { flexDirection: 'row', alignItems: 'center', padding: SPACING.small },
  icon: { lineHeight: getTextStyle('detail', Math.max(1, theme.fontScale)).lineHeight },
  error: { borderColor: theme.accent },
  content: { flexDirection: 'row', gap: SPACING.medium },
}));
