import type { ReactNode } from 'react';
import { ActivityIndicator, useWindowDimensions } from 'react-native';

import { AppButton, type ButtonAction } from '@/components/common/AppButton';
import { AppText } from '@/components/common/AppText';
import { Illustration, type IllustrationName } from '@/components/icons/Illustration';
import { createStylesHook, useTheme } from '@/components/theme/theme';
import { SPACING } from '@/constants/layout';

import { ScrollColumn } from './ScrollColumn';

/** The window height, divided by the font scale, that fits the drawing above the action. */
const MIN_ILLUSTRATED_HEIGHT = 440;

interface StateViewProps {
  illustration: IllustrationName;
  message: string;
  detail?: string;
  action?: ButtonAction;
  isLoading?: boolean;
  children?: ReactNode;
  testID?: string;
}

/** A loading, empty, permission or error state: a drawing, a sentence and the action that helps. */
export function StateView({
  illustration,
  message,
  detail,
  action,
  isLoading,
  children,
  testID,
}: StateViewProps) {
  const theme = useTheme();
  const styles = useStyles();
  const isIllustrated = useWindowDimensions().height / theme.fontScale >= MIN_ILLUSTRATED_HEIGHT;
  return (
    <ScrollColumn
      testID={testID}
      tabIndex={action ? undefined : 0}
      contentContainerStyle={[styles.content, !isIllustrated && styles.compactContent]}
    >
      {isIllustrated && <Illustration name={illustration} />}
      <AppText weight="medium" style={styles.text}>
        {message}
      </AppText>
      {!!detail && (
        <AppText variant="detail" tone="textSecondary" style={styles.text}>
          {detail}
        </AppText>
      )}
      {children}
      {isLoading && <ActivityIndicator aria-label={message} color={theme.text} />}
      {action && <AppButton {...action} style={styles.action} />}
    </ScrollColumn>
  );
}

const useStyles = createStylesHook((theme) => ({
  content: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.large,
    padding: SPACING.huge,
  },
  compactContent: { padding: SPACING.medium },
  text: { textAlign: 'center', width: '100%', maxWidth: 440 * theme.fontScale },
  action: { minWidth: 160, maxWidth: '100%' },
}));
