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
  testID?: string;
}

/** An inline notice within a form or above a list. */
export function Banner({ kind, message, action, testID }: BannerProps) {
  const sharedStyles = useSharedStyles();
  const styles = useStyles();
  const isError = kind === 'error';
  const tone = isError ? 'accent' : 'textSecondary';
  useAnnouncement(isError ? message : undefined);
  return (
    <View testID={testID} style={[sharedStyles.card, styles.banner, isError && styles.error]}>
      <View style={styles.content}>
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
      {action && <AppButton {...action} />}
    </View>
  );
}

const useStyles = createStylesHook((theme) => ({
  banner: { padding: SPACING.large, gap: SPACING.medium },
  icon: { lineHeight: getTextStyle('detail', Math.max(1, theme.fontScale)).lineHeight },
  error: { borderColor: theme.accent },
  content: { flexDirection: 'row', gap: SPACING.medium },
}));
