import { Pressable, StyleSheet, Text, View } from 'react-native';

import { RIBBON_CLEARANCE } from '@/app/week/Bookmark';
import { useWeekView } from '@/app/week/WeekViewContext';
import { Icon } from '@/components/common/Icon';
import { MoonGlyph } from '@/components/icons/MoonGlyph';
import { useSharedStyles } from '@/components/theme/sharedStyles';
import { SPACING } from '@/constants/layout';
import { getWeekday } from '@/domain/localDate';
import type { DayModel } from '@/domain/weekModel';

const HIT_SLOP = 10;
/** At font scale 1, with padding. A school holiday drops its name, then its icon, if they do not fit. */
const WIDTHS = { dayLabel: 68, moon: 17, note: 23, schoolIcon: 12, schoolName: 44 };

export interface DayHeaderProps {
  day: DayModel;
  isToday: boolean;
  isUnderRibbon: boolean;
}

export function DayHeader({ day, isToday, isUnderRibbon }: DayHeaderProps) {
  const { layout, styles: cellStyles, actions, formatters, t } = useWeekView();
  const sharedStyles = useSharedStyles();
  const { date, moonPhase, notes } = day;
  const [firstNote] = notes;
  const schoolHolidayName = day.schoolHolidays[0]?.name;
  const unfilledStyle =
    day.isPublicHoliday || getWeekday(date) === 0 ? cellStyles.accentDayLabel : cellStyles.dayLabel;
  const freeWidth =
    (layout.cellSize.width - (isUnderRibbon ? RIBBON_CLEARANCE : 0)) / layout.fontScale -
    WIDTHS.dayLabel -
    (moonPhase ? WIDTHS.moon : 0) -
    (firstNote ? WIDTHS.note : 0);
  const spokenParts = [
    formatters.formatDate(date, 'long'),
    isToday && t('common.today'),
    schoolHolidayName,
    moonPhase && t(`common.moonPhases.${moonPhase}`),
  ];
  return (
    <View
      style={[styles.header, isUnderRibbon && styles.underRibbon, { height: layout.headerHeight }]}
    >
      <Pressable
        role="button"
        aria-label={spokenParts.filter(Boolean).join(', ')}
        testID="day-label"
        hitSlop={HIT_SLOP}
        onPress={() => actions.openDaySheet(date)}
        style={({ pressed }) => [styles.labelButton, pressed && sharedStyles.pressed]}
      >
        <Text allowFontScaling={false} style={isToday ? cellStyles.todayLabel : unfilledStyle}>
          {formatters.formatDate(date, 'dayLabel')}
        </Text>
        {moonPhase && (
          <View testID="moon-glyph">
            <MoonGlyph phase={moonPhase} size={14 * layout.fontScale} />
          </View>
        )}
        {!!schoolHolidayName && freeWidth >= WIDTHS.schoolIcon && (
          <Text
            allowFontScaling={false}
            numberOfLines={1}
            testID="school-holiday-label"
            style={cellStyles.schoolHoliday}
          >
            <Icon name="school-outline" size={11 * layout.fontScale} tone="textSecondary" />
            {freeWidth >= WIDTHS.schoolName && ` ${schoolHolidayName}`}
          </Text>
        )}
      </Pressable>
      {firstNote && (
        <Pressable
          role="button"
          aria-label={`${t('week.note')}: ${notes.map(({ title }) => title).join(', ')}`}
          testID="note-button"
          hitSlop={HIT_SLOP}
          onPress={() =>
            notes.length === 1 ? actions.openNote(firstNote.id) : actions.openDaySheet(date)
          }
          style={({ pressed }) => [styles.noteButton, pressed && sharedStyles.pressed]}
        >
          <Icon
            name={notes.length === 1 ? 'note-text-outline' : 'note-multiple-outline'}
            size={15 * layout.fontScale}
          />
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', paddingTop: 2 },
  underRibbon: { marginRight: RIBBON_CLEARANCE - SPACING.tiny },
  labelButton: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 3 },
  noteButton: { justifyContent: 'center', paddingHorizontal: SPACING.tiny },
});
