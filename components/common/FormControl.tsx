import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { createStylesHook } from '@/components/theme/theme';
import { SPACING } from '@/constants/layout';

import { AppText } from './AppText';
import { ColorDot } from './ColorDot';

interface FormControlProps extends Omit<PressableProps, 'style'> {
  text?: string;
  /** The colour of a dot before `text`. */
  color?: string;
  children?: ReactNode;
}

/** The pressable value area of a `FormRow`: `text`, then `children` at the trailing edge. */
export function FormControl({ text, color, children, ...props }: FormControlProps) {
  const styles = useStyles();
  return (
    <Pressable style={({ pressed }) => [styles.button, pressed && styles.pressed]} {...props}>
      {!!color && <ColorDot color={color} />}
      <AppText style={styles.value}>{text}</AppText>
      {children}
    </Pressable>
  );
}

const useStyles = createStylesHook((theme) => ({
  button: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.large,
    paddingVertical: SPACING.small,
  },
  pressed: { backgroundColor: theme.tint },
  value: { flex: 1, minWidth: 0, textAlign: 'left' },
}));
