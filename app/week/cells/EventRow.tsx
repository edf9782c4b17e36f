import { memo } from 'react';
import { Pressable, Text, View } from 'react-native';

import { getTimingTexts } from '@/app/week/entryTexts';
import { useWeekView } from '@/app/week/WeekViewContext';
import { Icon } from '@/components/common/Icon';
import { applyOpacity, createStylesHook, useTheme } from '@/components/theme/theme';
import { BORDER_RADIUS } from '@/constants/layout';
import type { CalendarEvent } from '@/domain/calendarEvent';
import type { LocalDate } from '@/domain/localDate';

import { useCellStyles } from './cellStyles';

const DOT_SIZE = 8;
const ALL_DAY_TINT_OPACITY = 0.18;

interface EventRowProps {
  event: CalendarEvent;
  date: LocalDate;
  canWrap?: boolean;
  isHighlighted: boolean;
}

export const EventRow = memo(function EventRow({
  event,
  date,
  canWrap,
  isHighlighted,
}: EventRowProps) {
  const { layout, actions, calendarsById, formatters, t } = useWeekView();
  const theme = useTheme();
  const cellStyles = useCellStyles();
  const styles = useStyles();
  const calendar = calendarsById.get(event.calendarId);
  const color = calendar?.color ?? theme.textSecondary;
  const title = event.title.trim() || t('common.noTitle');
  const isInSeries = event.seriesRole !== 'none';
  const { prefix, suffix, description } = getTimingTexts(event.timing, date, formatters, t);
  const line = { lineHeight: layout.rowHeight };
  return (
    <Pressable
      role="button"
      aria-label={[title, description, isInSeries && t('week.repeats'), calendar?.title]
        .filter(Boolean)
        .join(', ')}
      accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
      onAccessibilityAction={() => actions.deleteEvent(event)}
      testID="event-row"
      onPress={() => actions.openEvent(event)}
      onLongPress={() => actions.deleteEvent(event)}
      style={({ pressed }) => [cellStyles.row, pressed && cellStyles.pressed]}
    >
      {event.timing.kind === 'allDay' && (
        <View
          style={[
            styles.background,
            { backgroundColor: applyOpacity(color, ALL_DAY_TINT_OPACITY) },
          ]}
        />
      )}
      {isHighlighted && (
        <View testID="event-highlight" style={[styles.background, styles.highlight]} />
      )}
      <View
        style={[
          styles.dot,
          { backgroundColor: color, marginTop: (layout.rowHeight - DOT_SIZE) / 2 },
        ]}
      />
      {!!prefix && (
        <Text allowFontScaling={false} style={[cellStyles.affix, line]}>
          {prefix}
        </Text>
      )}
      <Text
        allowFontScaling={false}
        numberOfLines={canWrap ? 2 : 1}
        style={[cellStyles.title, line]}
      >
        {title}
      </Text>
      {!!suffix && (
        <Text allowFontScaling={false} style={[cellStyles.affix, line]}>
          {suffix}
        </Text>
      )}
      {isInSeries && (
        <Icon
          name="repeat"
          size={10 * layout.fontScale}
          tone="textSecondary"
          style={line}
          testID="series-mark"
        />
      )}
    </Pressable>
  );
});

const useStyles = createStylesHook((theme) => ({
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
  background: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: 1,
    bottom: 2,
    borderRadius: BORDER_RADIUS,
  },
  highlight: {
    borderWidth: 1.5,
    borderColor: theme.accent,
    backgroundColor: applyOpacity(theme.accent, 0.1),
  },
}));
