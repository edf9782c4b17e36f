import { useTranslation } from 'react-i18next';

import { useWeekStart } from '@/app/week/data/displayedWeekStart';
import { useCalendarsById } from '@/app/week/data/useCalendarsById';
import { useWeekModel } from '@/app/week/data/useWeekModel';
import { getBirthdayText, getTimingTexts } from '@/app/week/entryTexts';
import type { WeekActions } from '@/app/week/useWeekActions';
import { AppButton } from '@/components/common/AppButton';
import { ColorDot } from '@/components/common/ColorDot';
import { Icon } from '@/components/common/Icon';
import { MoonGlyph } from '@/components/icons/MoonGlyph';
import { joinDetails } from '@/components/joinDetails';
import { StateView } from '@/components/ui/StateView';
import { useFormatters } from '@/components/useFormatters';
import type { CalendarEvent } from '@/domain/calendarEvent';
import type { LocalDate } from '@/domain/localDate';
import type { DayModel } from '@/domain/weekModel';

import type { DaySheetRowProps } from './DaySheetRow';
import { RowSheet } from './RowSheet';

/** Everything on `date` at full size, with end times and locations. */
export function DaySheet({ date, actions }: { date: LocalDate; actions: WeekActions }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const calendarsById = useCalendarsById();
  const { days, isLoading } = useWeekModel(useWeekStart(date), calendarsById);

  function getEventRow(event: CalendarEvent): DaySheetRowProps {
    const calendar = calendarsById.get(event.calendarId);
    const { description } = getTimingTexts(event.timing, date, formatters, t);
    return {
      glyph: calendar && <ColorDot color={calendar.color} size={12} />,
      title: event.title.trim() || t('common.noTitle'),
      detail: joinDetails([
        description,
        event.location,
        calendar?.title,
        event.seriesRole !== 'none' && t('week.repeats'),
      ]),
      onPress: () => actions.openEvent(event),
      onDelete: () => actions.deleteEvent(event),
      testID: 'day-sheet-event',
    };
  }

  function getRows({
    holidays,
    birthdays,
    events,
    notes,
    schoolHolidays,
    moonPhase,
  }: DayModel): DaySheetRowProps[] {
    return [
      ...holidays.map(({ name }) => ({
        glyph: <Icon name="flag-variant-outline" tone="accent" />,
        title: name,
        detail: t('week.holiday'),
        onPress: () => actions.openTab('Holidays'),
      })),
      ...birthdays.map(({ name, age }) => ({
        glyph: <Icon name="cake-variant-outline" tone="accent" />,
        title: getBirthdayText(name, age, t),
        detail: t('week.birthday'),
        onPress: () => actions.openTab('Birthdays'),
      })),
      ...events.map(getEventRow),
      ...notes.map(({ id, title }) => ({
        glyph: <Icon name="note-text-outline" />,
        title,
        detail: t('week.note'),
        onPress: () => actions.openNote(id),
      })),
      ...schoolHolidays.map(({ name, startDate, endDate }) => ({
        glyph: <Icon name="school-outline" />,
        title: name,
        detail: `${t('week.schoolHoliday')} · ${[...new Set([startDate, endDate])].map((boundary) => formatters.formatDate(boundary, 'short')).join(' – ')}`,
        onPress: () => actions.openTab('SchoolHolidays'),
      })),
      ...(moonPhase
        ? [
            {
              glyph: <MoonGlyph phase={moonPhase} size={20} />,
              title: t(`common.moonPhases.${moonPhase}`),
              detail: t('week.moonPhase'),
              onPress: () => actions.openTab('Moon'),
            },
          ]
        : []),
    ];
  }

  return (
    <RowSheet
      title={formatters.formatDate(date, 'long')}
      rows={days.filter((day) => day.date === date).flatMap(getRows)}
      emptyState={
        <StateView
          illustration="diary"
          message={t(isLoading ? 'common.loading' : 'week.emptyDay')}
        />
      }
      primaryButton={
        <AppButton
          isFlexible
          variant="filled"
          icon="plus"
          label={t('week.addEvent')}
          onPress={() => actions.createEvent(date)}
        />
      }
      onDismiss={actions.closeOverlay}
      testID="day-sheet"
    />
  );
}
