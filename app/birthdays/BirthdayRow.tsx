import { useTranslation } from 'react-i18next';

import { openWeek } from '@/app/navigation/routes';
import { DateRow } from '@/components/common/DateRow';
import { useFormatters } from '@/components/useFormatters';
import type { UpcomingBirthday } from '@/domain/birthdayOccurrences';

export function BirthdayRow({ birthday, nextDate, ageTurning, daysUntil }: UpcomingBirthday) {
  const { t } = useTranslation();
  const { formatCountdown } = useFormatters();
  const ageText = ageTurning === undefined ? '—' : t('birthdays.turns', { age: ageTurning });
  return (
    <DateRow
      date={nextDate}
      title={birthday.name || t('birthdays.noName')}
      subtitle={`${ageText} · ${t(`birthdays.sources.${birthday.source}`)}`}
      status={formatCountdown(daysUntil)}
      isStatusHighlighted={daysUntil === 0}
      onPress={() => openWeek(nextDate)}
      testID="birthday-row"
    />
  );
}
