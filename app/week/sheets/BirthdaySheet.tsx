import { useTranslation } from 'react-i18next';

import { useWeekBirthdays } from '@/app/birthdays/useWeekBirthdays';
import { getBirthdayText } from '@/app/week/entryTexts';
import type { WeekActions } from '@/app/week/useWeekActions';
import { Icon } from '@/components/common/Icon';
import { useFormatters } from '@/components/useFormatters';
import type { LocalDate } from '@/domain/localDate';

import { RowSheet } from './RowSheet';

/** All birthdays of a week whose summary cannot hold them. */
export function BirthdaySheet({
  weekStart,
  actions,
}: {
  weekStart: LocalDate;
  actions: WeekActions;
}) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const rows = useWeekBirthdays(weekStart).map(({ name, age, date }) => ({
    glyph: <Icon name="cake-variant-outline" tone="accent" />,
    title: getBirthdayText(name, age, t),
    detail: formatDate(date, 'long'),
    onPress: () => actions.openDaySheet(date),
  }));
  return (
    <RowSheet
      title={t('common.tabs.Birthdays')}
      rows={rows}
      onDismiss={actions.closeOverlay}
      testID="birthday-sheet"
    />
  );
}
