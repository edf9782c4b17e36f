import { memo } from 'react';
import { Pressable, Text, View } from 'react-native';

import { useWeekView } from '@/app/week/WeekViewContext';
import { useSharedStyles } from '@/components/theme/sharedStyles';
import { createStylesHook } from '@/components/theme/theme';
import { FONT_FAMILIES, TEXT_VARIANTS } from '@/constants/typography';
import { getDateParts, type LocalDate } from '@/domain/localDate';
import { getMonthGrid } from '@/domain/monthGrid';
import { getWeekDates } from '@/domain/week';

const MIN_LINE_HEIGHT = 11;
const MAX_LINE_HEIGHT = 20;
const FONT_SIZE_PER_LINE_HEIGHT = 0.78;
/** The font size, as a share of the cell's width, at which seven two-digit columns stay apart. */
const FONT_SIZE_PER_CELL_WIDTH = 0.075;

interface MiniMonthProps {
  monthDate: LocalDate;
  weekStart: LocalDate;
  maxHeight: number;
}

/** The month of `monthDate` with the week highlighted. Renders nothing if it would be illegible. */
export const MiniMonth = memo(function MiniMonth({
  monthDate,
  weekStart,
  maxHeight,
}: MiniMonthProps) {
  const { layout, actions, formatters, t } = useWeekView();
  const sharedStyles = useSharedStyles();
  const styles = useStyles();
  const weeks = getMonthGrid(monthDate, weekStart);
  const lineHeight = Math.floor(
    Math.min(MAX_LINE_HEIGHT * layout.fontScale, maxHeight / (weeks.length + 1)),
  );
  if (lineHeight < MIN_LINE_HEIGHT) return null;

  const fontSize = Math.min(
    TEXT_VARIANTS.caption.fontSize * layout.fontScale,
    lineHeight * FONT_SIZE_PER_LINE_HEIGHT,
    layout.cellSize.width * FONT_SIZE_PER_CELL_WIDTH,
  );
  const highlightedLineIndex = weeks.findIndex(([date]) => date === weekStart) + 1;
  const dayNumbers = weeks.map((dates) => dates.map((date) => getDateParts(date).day));
  return (
    <Pressable
      role="button"
      aria-label={t('week.chooseDate', { month: formatters.getDateFields(monthDate).month })}
      testID="mini-month"
      onPress={() => actions.openGoToDate()}
      style={({ pressed }) => [styles.month, pressed && sharedStyles.pressed]}
    >
      <View
        style={[
          styles.highlight,
          { top: highlightedLineIndex * lineHeight - 1, height: lineHeight },
        ]}
      />
      {/* One text per column mounts 7 views instead of 49. */}
      {getWeekDates(weekStart).map((date, columnIndex) => (
        <Text key={date} allowFontScaling={false} style={[styles.column, { fontSize, lineHeight }]}>
          {[
            formatters.getDateFields(date).weekday[0],
            ...dayNumbers.map((row) => row[columnIndex]),
          ].join('\n')}
        </Text>
      ))}
    </Pressable>
  );
});

const useStyles = createStylesHook((theme) => ({
  month: { flexDirection: 'row' },
  highlight: {
    position: 'absolute',
    left: 0,
    right: 0,
    borderRadius: 3,
    backgroundColor: theme.strongTint,
  },
  column: { flex: 1, textAlign: 'center', fontFamily: FONT_FAMILIES.regular, color: theme.text },
}));
