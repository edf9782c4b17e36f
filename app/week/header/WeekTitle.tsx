import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDisplayedWeekStart } from '@/app/week/data/displayedWeekStart';
import { AppText } from '@/components/common/AppText';
import { Chip } from '@/components/common/Chip';
import { useTheme } from '@/components/theme/theme';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useFormatters } from '@/components/useFormatters';
import { SPACING } from '@/constants/layout';
import { TEXT_VARIANTS } from '@/constants/typography';
import { getDateParts, isLeapYear } from '@/domain/localDate';
import { getDayOfYear, getWeekEnd, getWeekNumber } from '@/domain/week';
import type { DateFields } from '@/locales/DateFormats';
import { useClock } from '@/stores/clock';

/** Upper bounds at font scale 1. */
const TITLE_CHARACTER_WIDTH = 12.5;
const WEEK_CHIP_WIDTH = 66;
const LEAP_YEAR_CHIP_WIDTH = 88;

function formatMonthRange(start: DateFields, end: DateFields): string {
  if (start.month === end.month) return `${end.month} ${end.year}`;
  const startYear = start.year === end.year ? '' : ` ${start.year}`;
  return `${start.shortMonth}${startYear} – ${end.shortMonth} ${end.year}`;
}

/** The only component that the minute tick re-renders. */
const Clock = memo(function Clock() {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { today, minuteStartMs } = useClock();
  const dayCount = isLeapYear(getDateParts(today).year) ? 366 : 365;
  return (
    <AppText variant="detail" tone="textSecondary" testID="clock">
      {`${t('week.dayOfYear', { dayNumber: getDayOfYear(today), dayCount })} · ${formatTime(minuteStartMs)}`}
    </AppText>
  );
});

/** The chips follow the title if they fit in `firstLineWidth`, or else move to the second line. */
export function WeekTitle({ firstLineWidth }: { firstLineWidth: number }) {
  const { t } = useTranslation();
  const { fontScale } = useTheme();
  const { getDateFields, formatDate } = useFormatters();
  const weekStart = useDisplayedWeekStart();
  const weekEnd = getWeekEnd(weekStart);
  const weekNumber = getWeekNumber(weekStart);
  const start = getDateFields(weekStart);
  const end = getDateFields(weekEnd);
  const title = formatMonthRange(start, end);
  const hasLeapYear = isLeapYear(start.year) || isLeapYear(end.year);
  const titleWidth = title.length * TITLE_CHARACTER_WIDTH;
  const hasInlineChips =
    (titleWidth + WEEK_CHIP_WIDTH + (hasLeapYear ? LEAP_YEAR_CHIP_WIDTH : 0)) * fontScale <=
    firstLineWidth;
  const fontSize = TEXT_VARIANTS.title.fontSize * Math.min(fontScale, firstLineWidth / titleWidth);
  useAnnouncement(
    t('week.announcement', {
      weekNumber,
      startDate: formatDate(weekStart, 'long'),
      endDate: formatDate(weekEnd, 'long'),
    }),
  );

  const chips = (
    <View role="status" style={styles.chips}>
      <Chip label={t('week.number', { weekNumber })} testID="week-number" />
      {hasLeapYear && <Chip label={t('week.leapYear')} testID="leap-year-mark" />}
    </View>
  );
  return (
    <View style={styles.lines}>
      <View style={styles.line}>
        <AppText
          role="heading"
          aria-level={1}
          variant="title"
          testID="week-title"
          style={{ fontSize }}
        >
          {title}
        </AppText>
        {hasInlineChips && chips}
      </View>
      <View style={styles.line}>
        {!hasInlineChips && chips}
        <Clock />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: SPACING.tiny, paddingBottom: SPACING.tiny },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.medium },
  // The negative margin keeps the header's height the same on either line.
  chips: { flexDirection: 'row', gap: SPACING.tiny, marginVertical: -SPACING.tiny },
});
