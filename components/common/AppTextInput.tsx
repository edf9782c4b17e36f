import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { createStylesHook, getTextStyle, useTheme } from '@/components/theme/theme';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';

interface AppTextInputProps extends TextInputProps {
  /** The accessible name. */
  label: string;
  ref?: Ref<TextInput>;
}

/** A borderless input that fills a `FormRow` or a card. */
export function AppTextInput({ label, style, ...props }: AppTextInputProps) {
  const theme = useTheme();
  const styles = useStyles();
  return (
    <TextInput
      aria-label={label}
      allowFontScaling={false}
      placeholderTextColor={theme.textSecondary}
      cursorColor={theme.text}
      keyboardAppearance={theme.isDark ? 'dark' : 'light'}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      style={[styles.input, props.multiline && styles.multiline, style]}
      {...props}
    />
  );
}

const useStyles = createStylesHook((theme) => {
  // iOS misplaces the text of a single-line input that has a lineHeight.
  const { lineHeight, ...font } = getTextStyle('body', theme.fontScale);
  return {
    input: {
      ...font,
      flex: 1,
      alignSelf: 'stretch',
      minWidth: 0,
      minHeight: TOUCH_TARGET_SIZE,
      paddingHorizontal: SPACING.large,
      color: theme.text,
      outlineOffset: -2,
    },
    multiline: { lineHeight, paddingTop: 14, paddingBottom: 14 },
  };
});
