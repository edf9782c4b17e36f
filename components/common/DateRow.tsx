import type { ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { useSharedStyles } from '@/components/theme/sharedStyles';
import { createStylesHook, useTheme } from '@/components/theme/theme';
import { useFormatters } from '@/components/useFormatters';
import { SPACING } from '@/constants/layout';
import type { LocalDate } from '@/domain/localDate';

import { AppText } from './AppText';
import { Chip } from './Chip';

/** The window width, divided by the font scale, below which the date moves above the title. */
const MIN_INLINE_WIDTH = 220;

interface DateRowProps {
  date: LocalDate;
  title: string;
  subtitle: string;
  /** Text at the trailing edge, such as "in 3 days". */
  status?: string;
  /** Draws `status` as a filled chip. */
  isStatusHighlighted?: boolean;
  /** A graphic after `status`. */
  glyph?: ReactNode;
  onPress: () => void;
  testID?: string;
}

/** A list row with the day and month, a rule, two lines of text and a status. */
export function DateRow({
  date,
  title,
  subtitle,
  status,
  isStatusHighlighted,
  glyph,
  onPress,
  testID,
}: DateRowProps) {
  const sharedStyles = useSharedStyles();
  const styles = useStyles();
  const { day, shortMonth } = useFormatters().getDateFields(date);
  const { fontScale } = useTheme();
  const isInline = useWindowDimensions().width / fontScale >= MIN_INLINE_WIDTH;
  return (
    <Pressable
      role="button"
      testID={testID}
      onPress={() => onPress()}
      style={({ pressed }) => [
        sharedStyles.card,
        isInline ? styles.row : styles.stackedRow,
        pressed && sharedStyles.pressed,
      ]}
    >
      <View style={isInline ? styles.date : styles.stackedDate}>
        <AppText weight="semibold">{day}</AppText>
        <AppText variant="caption" tone="textSecondary" style={!isInline && sharedStyles.fill}>
          {shortMonth}
        </AppText>
        {!isInline && glyph}
      </View>
      <View style={[styles.content, isInline && sharedStyles.fill]}>
        <View style={styles.text}>
          <AppText style={styles.title}>{title}</AppText>
          <AppText variant="detail" tone="textSecondary">
            {subtitle}
          </AppText>
        </View>
        {!!status &&
          (isStatusHighlighted ? (
            <Chip label={status} isFilled />
          ) : (
            <AppText variant="detail">{status}</AppText>
          ))}
      </View>
      {isInline && glyph}
    </Pressable>
  );
}

const useStyles = createStylesHook((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.large,
    paddingVertical: 7,
    paddingRight: SPACING.large,
  },
  date: {
    width: 28 + 26 * theme.fontScale,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderRightWidth: 1,
    borderColor: theme.strongTint,
  },
  stackedRow: { gap: SPACING.tiny, paddingVertical: 7, paddingHorizontal: SPACING.large },
  stackedDate: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    borderBottomWidth: 1,
    borderColor: theme.strongTint,
  },
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.medium,
    rowGap: 2,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 120 * theme.fontScale },
  title: { textAlign: 'left' },
}));
