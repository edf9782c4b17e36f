import { Pressable, View } from 'react-native';

import { useSharedStyles } from '@/components/theme/sharedStyles';
import { createStylesHook } from '@/components/theme/theme';
import { SPACING } from '@/constants/layout';

import { AppText } from './AppText';
import { ColorDot } from './ColorDot';
import { Icon } from './Icon';

export interface OptionContent {
  label: string;
  description?: string;
  /** The colour of a dot before `label`. */
  color?: string;
}

interface OptionRowProps extends OptionContent {
  role: 'radio' | 'checkbox';
  isChecked: boolean;
  onPress: () => void;
}

const ICONS = {
  radio: { checked: 'radiobox-marked', unchecked: 'radiobox-blank' },
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
} as const;

export function OptionRow({ label, description, color, role, isChecked, onPress }: OptionRowProps) {
  const sharedStyles = useSharedStyles();
  const styles = useStyles();
  return (
    <Pressable
      role={role}
      aria-label={description ? `${label}, ${description}` : label}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={({ pressed }) => [
        sharedStyles.card,
        styles.row,
        isChecked && role === 'radio' && styles.selected,
        pressed && sharedStyles.pressed,
      ]}
    >
      {!!color && <ColorDot color={color} size={14} />}
      <View style={sharedStyles.fill}>
        <AppText style={styles.label}>{label}</AppText>
        {!!description && (
          <AppText variant="detail" tone="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      <Icon name={ICONS[role][isChecked ? 'checked' : 'unchecked']} />
    </Pressable>
  );
}

const useStyles = createStylesHook((theme) => ({
  row: {
    minHeight: 51,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.large,
    paddingHorizontal: SPACING.large,
    paddingVertical: 7,
  },
  selected: { borderColor: theme.text },
  label: { textAlign: 'left' },
}));
