import { Pressable, Text } from 'react-native';

import { useWeekView } from '@/app/week/WeekViewContext';
import { Icon, type IconName } from '@/components/common/Icon';

interface LabelRowProps {
  text: string;
  /** A row with an icon has the accent colour. */
  icon?: IconName;
  /** Spoken before `text`. */
  iconLabel?: string;
  canWrap?: boolean;
  onPress: () => void;
  testID: string;
}

/** A cell row that is not an event: a holiday, a birthday or "+N more". */
export function LabelRow({ text, icon, iconLabel, canWrap, onPress, testID }: LabelRowProps) {
  const { layout, styles } = useWeekView();
  return (
    <Pressable
      role="button"
      aria-label={iconLabel ? `${iconLabel}: ${text}` : text}
      testID={testID}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {icon && <Icon name={icon} size={13 * layout.fontScale} tone="accent" style={styles.icon} />}
      <Text
        allowFontScaling={false}
        numberOfLines={canWrap ? 2 : 1}
        style={icon ? styles.accentTitle : styles.overflowTitle}
      >
        {text}
      </Text>
    </Pressable>
  );
}
