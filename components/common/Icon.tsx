import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { StyleProp, TextStyle } from 'react-native';

import { useTheme } from '@/components/theme/theme';

import type { Tone } from './AppText';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  style?: StyleProp<TextStyle>;
  testID?: string;
}

/** A decorative icon. The control around it carries the accessible name. */
export function Icon({ name, size = 22, tone = 'text', ...props }: IconProps) {
  const theme = useTheme();
  return (
    <MaterialCommunityIcons aria-hidden name={name} size={size} color={theme[tone]} {...props} />
  );
}
