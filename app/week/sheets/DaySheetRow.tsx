import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { createStylesHook } from '@/components/theme/theme';
import { BORDER_RADIUS, SPACING } from '@/constants/layout';

export interface DaySheetRowProps {
  glyph: ReactNode;
  title: string;
  detail: string;
  onPress: () => void;
  /** Called for a long press and for the screen reader's Delete action. */
  onDelete?: () => void;
  testID?: string;
}

export function DaySheetRow({
  glyph,
  title,
  detail,
  onDelete,
  ...pressableProps
}: DaySheetRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={`${title}, ${detail}`}
      accessibilityActions={onDelete && [{ name: 'delete', label: t('common.delete') }]}
      onAccessibilityAction={onDelete}
      onLongPress={onDelete}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      {...pressableProps}
    >
      <View style={styles.glyph}>{glyph}</View>
      <View style={styles.texts}>
        <AppText style={styles.text}>{title}</AppText>
        <AppText variant="detail" tone="textSecondary" style={styles.text}>
          {detail}
        </AppText>
      </View>
    </Pressable>
  );
}

const useStyles = createStylesHook((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    paddingHorizontal: SPACING.medium,
    paddingVertical: SPACING.small,
    borderRadius: BORDER_RADIUS,
    backgroundColor: theme.tint,
  },
  pressed: { backgroundColor: theme.strongTint },
  glyph: { width: 24, alignItems: 'center' },
  texts: { flex: 1 },
  text: { textAlign: 'left' },
}));
