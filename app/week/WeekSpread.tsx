import { memo, useMemo } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import type { LocalDate } from '@/domain/localDate';
import { useToday } from '@/stores/clock';

import { BookmarkRibbon } from './Bookmark';
import { DayCell } from './cells/DayCell';
import { WeekSummary } from './cells/WeekSummary';
import { useWeekModel } from './data/useWeekModel';
import { getWeekIndex, getWeekOffset } from './flip/flipGeometry';
import { Page } from './flip/Page';
import type { FlipState } from './flip/usePageFlip';
import { useWeekView } from './WeekViewContext';

const CELLS_PER_PAGE = 4;

interface WeekSpreadProps {
  weekStart: LocalDate;
  flipState: FlipState;
  highlightedEventKey?: string;
}

/** The two pages of one week. A flip re-renders only their surfaces. */
export const WeekSpread = memo(function WeekSpread({
  weekStart,
  flipState: { transition, progress },
  highlightedEventKey,
}: WeekSpreadProps) {
  const { layout, calendarsById } = useWeekView();
  const today = useToday();
  const { days, isLoading } = useWeekModel(weekStart, calendarsById);
  const weekIndex = getWeekIndex(weekStart);
  const weekOffset = useDerivedValue(() =>
    getWeekOffset(weekIndex, transition.get(), progress.get()),
  );
  const birthdays = useMemo(() => days.flatMap((day) => day.birthdays), [days]);

  const isCurrentWeek = days.some(({ date }) => date === today);
  const topRightCellIndex = layout.isLandscape ? CELLS_PER_PAGE : 1;
  const ribbon = isCurrentWeek && <BookmarkRibbon />;
  const cells = days.map((day, cellIndex) => (
    <DayCell
      key={day.date}
      day={day}
      cellIndex={cellIndex}
      isToday={day.date === today}
      isUnderRibbon={isCurrentWeek && cellIndex === topRightCellIndex}
      highlightedEventKey={highlightedEventKey}
    />
  ));

  return (
    <>
      <Page
        side="first"
        weekIndex={weekIndex}
        weekOffset={weekOffset}
        bookmark={!layout.isLandscape && ribbon}
      >
        {cells.slice(0, CELLS_PER_PAGE)}
      </Page>
      <Page
        side="second"
        weekIndex={weekIndex}
        weekOffset={weekOffset}
        bookmark={layout.isLandscape && ribbon}
      >
        {cells.slice(CELLS_PER_PAGE)}
        <WeekSummary
          weekStart={weekStart}
          today={today}
          isCurrentWeek={isCurrentWeek}
          birthdays={birthdays}
          isLoading={isLoading}
        />
      </Page>
    </>
  );
});
