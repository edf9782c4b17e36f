import { Pressable, View } from 'react-native';

import { RIBBON_CLEARANCE } from '@/app/week/Bookmark';
import { useWeekView } from '@/app/week/WeekViewContext';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { MoonGlyph } from '@/components/icons/MoonGlyph';
import { useSharedStyles } from '@/components/theme/sharedStyles';
import { createStylesHook } from '@/components/theme/theme';
import { BORDER_RADIUS, SPACING } from '@/constants/layout';
import { getWeekday } from '@/domain/localDate';
import type { DayModel } from '@/domain/weekModel';

const HIT_SLOP = 10;

export interface DayHeaderProps {
  day: DayModel;
  isToday: boolean;
  isUnderRibbon: boolean;
}

export function DayHeader({ day, isToday, isUnderRibbon }: DayHeaderProps) {
  const { layout, actions, formatters, t } = useWeekView();
  const sharedStyles = useSharedStyles();
  const styles = useStyles();
  const { date, moonPhase, notes } = day;
  const [firstNote] = notes;
  const schoolHolidayName = day.schoolHolidays[0]?.name;
  const unfilledTone = day.isPublicHoliday || getWeekday(date) === 0 ? 'accent' : 'text';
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
        <AppText
          variant="label"
          weight="semibold"
          tone={isToday ? 'surface' : unfilledTone}
          style={[styles.label, isToday && styles.todayLabel]}
        >
          {formatters.formatDate(date, 'dayLabel')}
        </AppText>
        {moonPhase && (
          <View testID="moon-glyph">
            <MoonGlyph phase={moonPhase} size={14 * layout.fontScale} />
          </View>
        )}
        {!!schoolHolidayName && (
          <AppText
            variant="caption"
            tone="textSecondary"
            numberOfLines={1}
            testID="school-holiday-label"
            style={styles.schoolHoliday}
          >
            <Icon name="school-outline" size={11 * layout.fontScale} tone="textSecondary" />{' '}
            {schoolHolidayName}
          </AppText>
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

const useStyles = createStylesHook((theme) => ({
  header: { flexDirection: 'row', paddingTop: 2 },
  underRibbon: { marginRight: RIBBON_CLEARANCE - SPACING.tiny },
  labelButton: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 3 },
  label: { flexShrink: 0, paddingHorizontal: SPACING.tiny, paddingTop: 2 },
  todayLabel: {
    overflow: 'hidden',
    borderRadius: BORDER_RADIUS,
    backgroundColor: theme.text,
    paddingHorizontal: SPACING.small,
  },
  schoolHoliday: { flexShrink: 1 },
  noteButton: { justifyContent: 'center', paddingHorizontal: SPACING.tiny },
}));
