import { Pressable, View } from 'react-native';

import { createStylesHook } from '@/components/theme/theme';
import { BORDER_RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';

import { AppText } from './AppText';

export interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  segments: readonly { value: Value; label: string; testID?: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** Fills the free width of a row. Segments that do not fit wrap to another line. */
export function SegmentedControl<Value extends string>({
  label,
  segments,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  // Just under an equal share: segments have equal widths unless a label needs more.
  const minWidth = `${100 / segments.length - 3}%` as const;
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {segments.map((segment) => {
        const isSelected = segment.value === selectedValue;
        return (
          <Pressable
            key={segment.value}
            role="radio"
            aria-checked={isSelected}
            testID={segment.testID}
            onPress={() => onSelect(segment.value)}
            style={({ pressed }) => [
              styles.segment,
              { minWidth },
              pressed && styles.pressed,
              isSelected && styles.selected,
            ]}
          >
            <AppText variant="label" tone={isSelected ? 'surface' : 'text'} style={styles.label}>
              {segment.label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((theme) => ({
  group: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.tiny },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.small,
    borderWidth: 1,
    borderColor: theme.border,
    borderRadius: BORDER_RADIUS,
  },
  pressed: { backgroundColor: theme.strongTint },
  selected: { backgroundColor: theme.text, borderColor: theme.text },
  label: { textAlign: 'center' },
}));
