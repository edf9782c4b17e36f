import { memo } from 'react';
import { Pressable, Text, View } from 'react-native';

import { getTimingTexts } from '@/app/week/entryTexts';
import { useWeekView } from '@/app/week/WeekViewContext';
import { Icon } from '@/components/common/Icon';
import { applyOpacity, useTheme } from '@/components/theme/theme';
import type { CalendarEvent } from '@/domain/calendarEvent';
import type { LocalDate } from '@/domain/localDate';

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
  const { layout, styles, actions, calendarsById, eventAccessibilityActions, formatters, t } =
    useWeekView();
  const theme = useTheme();
  const calendar = calendarsById.get(event.calendarId);
  const color = calendar?.color ?? theme.textSecondary;
  const title = event.title.trim() || t('common.noTitle');
  const isInSeries = event.seriesRole !== 'none';
  const { prefix, suffix, description } = getTimingTexts(event.timing, date, formatters, t);
  return (
    <Pressable
      role="button"
      aria-label={[title, description, isInSeries && t('week.repeats'), calendar?.title]
        .filter(Boolean)
        .join(', ')}
      accessibilityActions={eventAccessibilityActions}
      onAccessibilityAction={() => actions.deleteEvent(event)}
      testID="event-row"
      onPress={() => actions.openEvent(event)}
      onLongPress={() => actions.deleteEvent(event)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {event.timing.kind === 'allDay' && (
        <View
          style={[
            styles.rowBackground,
            { backgroundColor: applyOpacity(color, ALL_DAY_TINT_OPACITY) },
          ]}
        />
      )}
      {isHighlighted && (
        <View testID="event-highlight" style={[styles.rowBackground, styles.highlight]} />
      )}
      <View style={[styles.dot, { backgroundColor: color }]} />
      {!!prefix && (
        <Text allowFontScaling={false} style={styles.affix}>
          {prefix}
        </Text>
      )}
      <Text allowFontScaling={false} numberOfLines={canWrap ? 2 : 1} style={styles.title}>
        {title}
      </Text>
      {!!suffix && (
        <Text allowFontScaling={false} style={styles.affix}>
          {suffix}
        </Text>
      )}
      {isInSeries && (
        <Icon
          name="repeat"
          size={10 * layout.fontScale}
          tone="textSecondary"
          style={styles.icon}
          testID="series-mark"
        />
      )}
    </Pressable>
  );
});
