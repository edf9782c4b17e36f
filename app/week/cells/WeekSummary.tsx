import { StyleSheet, Text, View } from 'react-native';

import { useGrantPermissionAction, usePermission } from '@/app/permissions/usePermission';
import { ignoreDuringPan } from '@/app/week/flip/panGuard';
import { useWeekView } from '@/app/week/WeekViewContext';
import { SPACING } from '@/constants/layout';
import type { BirthdayAnnotation } from '@/domain/dayAnnotations';
import { countDaysBetween, type LocalDate } from '@/domain/localDate';
import { DAYS_PER_WEEK, getMidweekDate } from '@/domain/week';

import { getCellFrameStyle } from './cellStyles';
import { LabelRow } from './LabelRow';
import { MiniMonth } from './MiniMonth';

interface WeekSummaryProps {
  weekStart: LocalDate;
  today: LocalDate;
  isCurrentWeek: boolean;
  birthdays: BirthdayAnnotation[];
  isLoading: boolean;
}

function ContactsAccessRow({ canWrap }: { canWrap: boolean }) {
  const { t } = useWeekView();
  const { label, onPress } = useGrantPermissionAction('contacts');
  return (
    <LabelRow
      text={t('permissions.contacts.needed')}
      icon="lock-outline"
      iconLabel={label}
      canWrap={canWrap}
      onPress={ignoreDuringPan(onPress)}
      testID="contacts-access-button"
    />
  );
}

/** The width of "Contacts access needed" with its icon, at font scale 1. */
const ACCESS_ROW_WIDTH = 180;
const COMPACT_HEADER_HEIGHT = 20;

/** The eighth cell: the week's birthdays, and the month in the space that they leave. */
export function WeekSummary({
  weekStart,
  today,
  isCurrentWeek,
  birthdays,
  isLoading,
}: WeekSummaryProps) {
  const { layout, styles: cellStyles, actions, formatters, t } = useWeekView();
  const { isLandscape, cellSize, rowHeight, rowCount } = layout;
  // In a cell with two rows, the month fits only below a heading without padding.
  const headerHeight =
    rowCount > 2 ? layout.headerHeight : COMPACT_HEADER_HEIGHT * layout.fontScale;
  const needsAccess = usePermission('contacts').status !== 'granted';

  const accessRowCount = needsAccess
    ? Math.ceil((ACCESS_ROW_WIDTH * layout.fontScale * layout.columnCount) / cellSize.width)
    : 0;
  const freeRowCount = Math.max(0, rowCount - accessRowCount);
  const visibleCount =
    birthdays.length > freeRowCount ? Math.max(0, freeRowCount - 1) : birthdays.length;
  const usedRowCount = Math.min(rowCount, accessRowCount + birthdays.length);
  const monthDate = isCurrentWeek ? today : getMidweekDate(weekStart);
  const heading = isCurrentWeek ? t('week.thisWeek') : formatters.getDateFields(monthDate).month;
  const reservedHeight = isLandscape ? SPACING.large : headerHeight + usedRowCount * rowHeight;
  const month = (
    <MiniMonth
      monthDate={monthDate}
      weekStart={weekStart}
      maxHeight={cellSize.height - reservedHeight}
    />
  );

  function formatBirthday({ name, age, date }: BirthdayAnnotation): string {
    const text = age ? `${name}, ${age}` : name;
    return date < today
      ? text
      : `${text} · ${formatters.formatCountdown(countDaysBetween(today, date))}`;
  }

  return (
    <View
      testID="week-summary"
      style={[getCellFrameStyle(cellStyles, layout, DAYS_PER_WEEK), cellStyles.columns]}
    >
      <View style={cellStyles.column}>
        <View style={[styles.header, { height: headerHeight }]}>
          <Text allowFontScaling={false} numberOfLines={1} style={cellStyles.summaryHeading}>
            {isLoading ? t('common.loading') : heading}
          </Text>
        </View>
        {!isLandscape && month}
        {needsAccess && <ContactsAccessRow canWrap={accessRowCount > 1} />}
        {birthdays.slice(0, visibleCount).map((birthday) => (
          <LabelRow
            key={birthday.key}
            text={formatBirthday(birthday)}
            icon="cake-variant-outline"
            iconLabel={t('week.birthday')}
            onPress={() => actions.openDaySheet(birthday.date)}
            testID="summary-birthday"
          />
        ))}
        {visibleCount < birthdays.length && freeRowCount > 0 && (
          <LabelRow
            text={t('week.more', { hiddenCount: birthdays.length - visibleCount })}
            onPress={() => actions.openBirthdaySheet(weekStart)}
            testID="summary-overflow-button"
          />
        )}
      </View>
      {isLandscape && <View style={styles.monthColumn}>{month}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  monthColumn: { width: '44%', justifyContent: 'center' },
  header: { justifyContent: 'center', paddingTop: SPACING.small, paddingHorizontal: SPACING.tiny },
});
