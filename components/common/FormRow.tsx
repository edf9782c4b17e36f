import type { ReactNode } from 'react';
import { useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';

import { useSharedStyles } from '@/components/theme/sharedStyles';
import { createStylesHook, useTheme } from '@/components/theme/theme';
import { useAnnouncement } from '@/components/useAnnouncement';
import { SPACING } from '@/constants/layout';

import { AppText } from './AppText';

const LABEL_WIDTH = 98;

export interface FormRowProps {
  label: string;
  /** An explanation below the value. */
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
  style?: StyleProp<ViewStyle>;
}

interface FormRowLayoutProps extends FormRowProps {
  /** The window width, divided by the font scale, below which the label moves above the value. */
  minInlineWidth?: number;
  children: ReactNode;
}

/** A tinted label, a rule and the value. `children` are laid out in a row without padding. */
export function FormRow({
  label,
  hint,
  error,
  style,
  minInlineWidth = 300,
  children,
}: FormRowLayoutProps) {
  const sharedStyles = useSharedStyles();
  const styles = useStyles();
  const { fontScale } = useTheme();
  const isInline = useWindowDimensions().width / fontScale >= minInlineWidth;
  const message = error ?? hint;
  useAnnouncement(error);
  return (
    <View
      style={[
        sharedStyles.card,
        styles.row,
        isInline && styles.inlineRow,
        !!error && styles.invalid,
        style,
      ]}
    >
      <View style={[styles.label, isInline ? styles.inlineLabel : styles.stackedLabel]}>
        <AppText variant="detail" tone="textSecondary">
          {label}
        </AppText>
      </View>
      <View style={isInline ? sharedStyles.fill : styles.stackedContent}>
        <View style={styles.value}>{children}</View>
        {!!message && (
          <AppText
            variant="detail"
            tone={error ? 'accent' : 'textSecondary'}
            role={error ? 'alert' : undefined}
            style={styles.message}
          >
            {message}
          </AppText>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((theme) => ({
  row: { overflow: 'hidden' },
  inlineRow: { flexDirection: 'row' },
  invalid: { borderColor: theme.accent },
  label: {
    backgroundColor: theme.tint,
    borderColor: theme.border,
    paddingLeft: SPACING.large,
    paddingRight: SPACING.tiny,
  },
  inlineLabel: {
    width: LABEL_WIDTH * theme.fontScale,
    paddingTop: 16,
    paddingBottom: SPACING.medium,
    borderRightWidth: 1,
  },
  stackedLabel: { paddingVertical: SPACING.tiny, borderBottomWidth: 1 },
  stackedContent: { flexGrow: 1 },
  value: { flexGrow: 1, minHeight: 49, flexDirection: 'row', alignItems: 'center' },
  message: { paddingHorizontal: SPACING.large, paddingBottom: SPACING.medium },
}));
