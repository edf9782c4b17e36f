import { Pressable, type StyleProp, type ViewStyle } from 'react-native';

import { createStylesHook } from '@/components/theme/theme';
import { BORDER_RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface ButtonAction {
  /** The visible text, or the accessible name if `isIconOnly` is set. */
  label: string;
  onPress: () => void;
  icon?: IconName;
  testID?: string;
}

interface AppButtonProps extends ButtonAction {
  /** A screen has one `filled` button, for its primary action. */
  variant?: 'outlined' | 'filled' | 'plain';
  isIconOnly?: boolean;
  /** Takes an equal share of the free width in a row. */
  isFlexible?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` as the accessible name. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function AppButton({
  label,
  onPress,
  icon,
  testID,
  variant = 'outlined',
  isIconOnly,
  isFlexible,
  isDestructive,
  isDisabled,
  accessibilityLabel,
  style,
}: AppButtonProps) {
  const styles = useStyles();
  const isFilled = variant === 'filled';
  const unfilledTone = isDestructive ? 'accent' : 'text';
  const tone = isFilled ? 'surface' : unfilledTone;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      disabled={isDisabled}
      testID={testID}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        styles[variant],
        !isIconOnly && styles.labelled,
        isFlexible && styles.flexible,
        isFilled && isDestructive && styles.filledDestructive,
        pressed && (isFilled ? styles.filledPressed : styles.pressed),
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {icon && <Icon name={icon} tone={tone} />}
      {!isIconOnly && (
        <AppText variant="label" tone={tone} style={styles.label}>
          {label}
        </AppText>
      )}
    </Pressable>
  );
}

const useStyles = createStylesHook((theme) => ({
  button: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    borderWidth: 1,
    borderRadius: BORDER_RADIUS,
  },
  outlined: { borderColor: theme.border },
  filled: { borderColor: theme.text, backgroundColor: theme.text },
  plain: { borderColor: 'transparent' },
  filledDestructive: { borderColor: theme.accent, backgroundColor: theme.accent },
  labelled: { paddingHorizontal: SPACING.large, paddingVertical: SPACING.tiny },
  flexible: { flex: 1 },
  pressed: { backgroundColor: theme.strongTint },
  filledPressed: { opacity: 0.8 },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1, textAlign: 'center' },
}));
