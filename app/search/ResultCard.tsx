import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { useSharedStyles } from '@/components/theme/sharedStyles';
import { createStylesHook, getTextStyle } from '@/components/theme/theme';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';

interface ResultCardProps {
  /** A graphic before the title. */
  marker: ReactNode;
  title: string;
  /** Lines below the title. Empty ones are omitted. */
  details: string[];
  /** A graphic at the trailing edge. */
  glyph?: ReactNode;
  accessibilityHint?: string;
  onPress: () => void;
}

export function ResultCard({
  marker,
  title,
  details,
  glyph,
  accessibilityHint,
  onPress,
}: ResultCardProps) {
  const sharedStyles = useSharedStyles();
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      accessibilityHint={accessibilityHint}
      testID="search-result"
      onPress={() => onPress()}
      style={({ pressed }) => [sharedStyles.card, styles.card, pressed && sharedStyles.pressed]}
    >
      <View style={styles.graphic}>{marker}</View>
      <View style={sharedStyles.fill}>
        <AppText numberOfLines={3} style={styles.text}>
          {title}
        </AppText>
        {details.filter(Boolean).map((detail, index) => (
          <AppText
            key={index}
            variant="detail"
            tone="textSecondary"
            numberOfLines={2}
            style={styles.text}
          >
            {detail}
          </AppText>
        ))}
      </View>
      {!!glyph && <View style={styles.graphic}>{glyph}</View>}
    </Pressable>
  );
}

const useStyles = createStylesHook((theme) => ({
  card: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    gap: SPACING.medium,
    padding: 10,
  },
  graphic: {
    width: 18,
    height: getTextStyle('body', theme.fontScale).lineHeight,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { textAlign: 'left' },
}));
