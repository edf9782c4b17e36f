import { Text, type TextProps } from 'react-native';

import { createStylesHook, getTextStyle } from '@/components/theme/theme';
import { FONT_FAMILIES, type FontWeight, type TextVariant } from '@/constants/typography';

/** The theme colour of text or an icon. `surface` is for content on a filled control. */
export type Tone = 'text' | 'textSecondary' | 'accent' | 'surface';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  weight?: FontWeight;
}

export function AppText({
  variant = 'body',
  tone = 'text',
  weight,
  style,
  ...props
}: AppTextProps) {
  const styles = useStyles();
  return (
    <Text
      allowFontScaling={false}
      style={[styles[variant], styles[tone], weight && styles[weight], style]}
      {...props}
    />
  );
}

const useStyles = createStylesHook(({ fontScale, ...theme }) => ({
  title: getTextStyle('title', fontScale),
  body: getTextStyle('body', fontScale),
  label: getTextStyle('label', fontScale),
  detail: getTextStyle('detail', fontScale),
  caption: getTextStyle('caption', fontScale),
  text: { color: theme.text },
  textSecondary: { color: theme.textSecondary },
  accent: { color: theme.accent },
  surface: { color: theme.surface },
  regular: { fontFamily: FONT_FAMILIES.regular },
  medium: { fontFamily: FONT_FAMILIES.medium },
  semibold: { fontFamily: FONT_FAMILIES.semibold },
}));
