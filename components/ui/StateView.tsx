import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppButton, type ButtonAction } from '@/components/common/AppButton';
import { AppText } from '@/components/common/AppText';
import { Illustration, type IllustrationName } from '@/components/icons/Illustration';
import { useTheme } from '@/components/theme/theme';
import { SPACING } from '@/constants/layout';

import { ScrollColumn } from './ScrollColumn';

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
  return (
    <ScrollColumn
      testID={testID}
      tabIndex={action ? undefined : 0}
      contentContainerStyle={styles.content}
    >
      <Illustration name={illustration} />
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

const styles = StyleSheet.create({
  content: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.large,
    padding: SPACING.huge,
  },
  text: { textAlign: 'center', width: '100%', maxWidth: 440 },
  action: { minWidth: 160, maxWidth: '100%' },
});
