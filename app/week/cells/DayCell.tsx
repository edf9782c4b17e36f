import { memo } from 'react';
import { Pressable, View } from 'react-native';

import { getBirthdayText } from '@/app/week/entryTexts';
import { useWeekView } from '@/app/week/WeekViewContext';
import { layOutDayCell, type DayCellRow } from '@/domain/dayCellRows';

import { getCellFrameStyle } from './cellStyles';
import { DayHeader, type DayHeaderProps } from './DayHeader';
import { EventRow } from './EventRow';
import { LabelRow } from './LabelRow';

interface DayCellProps extends DayHeaderProps {
  cellIndex: number;
  highlightedEventKey?: string;
}

export const DayCell = memo(function DayCell({
  cellIndex,
  highlightedEventKey,
  ...headerProps
}: DayCellProps) {
  const { layout, styles, actions, t } = useWeekView();
  const { day, isToday } = headerProps;
  const columns = layOutDayCell(day, layout, highlightedEventKey);

  function renderRow(row: DayCellRow) {
    const labelProps = { canWrap: row.canWrap, onPress: () => actions.openDaySheet(day.date) };
    switch (row.kind) {
      case 'event':
        return (
          <EventRow
            key={row.key}
            event={row.event}
            date={day.date}
            canWrap={row.canWrap}
            isHighlighted={row.key === highlightedEventKey}
          />
        );
      case 'holiday':
        return (
          <LabelRow
            key={row.key}
            text={row.title}
            icon="flag-variant-outline"
            iconLabel={t('week.holiday')}
            testID="holiday-label"
            {...labelProps}
          />
        );
      case 'birthday':
        return (
          <LabelRow
            key={row.key}
            text={getBirthdayText(row.title, row.age, t)}
            icon="cake-variant-outline"
            iconLabel={t('week.birthday')}
            testID="birthday-label"
            {...labelProps}
          />
        );
      case 'overflow':
        return (
          <LabelRow
            key={row.key}
            text={t('week.more', { hiddenCount: row.hiddenCount })}
            testID="overflow-button"
            {...labelProps}
          />
        );
    }
  }

  return (
    // Assistive technology adds an event through the day sheet instead.
    <Pressable
      accessible={false}
      tabIndex={-1}
      testID={`day-cell-${day.date}`}
      onPress={() => actions.createEvent(day.date)}
      style={({ pressed }) => [
        getCellFrameStyle(styles, layout, cellIndex),
        isToday && styles.today,
        pressed && styles.pressed,
      ]}
    >
      {/* The two borders of one view draw two ruled lines. */}
      {Array.from({ length: Math.floor(layout.rowCount / 2) }, (_, pairIndex) => {
        const rowIndex = 2 * pairIndex + 1;
        const top = layout.headerHeight + rowIndex * layout.rowHeight - 1;
        return (
          <View
            key={top}
            style={[styles.rules, rowIndex < layout.rowCount - 1 && styles.bottomBorder, { top }]}
          />
        );
      })}
      <DayHeader {...headerProps} />
      {columns.length > 1 ? (
        <View style={styles.columns}>
          {columns.map((rows, columnIndex) => (
            <View key={columnIndex} style={styles.column}>
              {rows.map(renderRow)}
            </View>
          ))}
        </View>
      ) : (
        columns[0]?.map(renderRow)
      )}
    </Pressable>
  );
});
