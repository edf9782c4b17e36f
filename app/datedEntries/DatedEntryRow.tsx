import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { openWeek } from '@/app/navigation/routes';
import { DateRow } from '@/components/common/DateRow';
import { useFormatters } from '@/components/useFormatters';
import type { DatedEntry } from '@/domain/datedEntry';
import { countDaysBetween } from '@/domain/localDate';
import { useToday } from '@/stores/clock';

interface DatedEntryRowProps {
  entry: DatedEntry;
  isNext: boolean;
  glyph?: ReactNode;
}

export function DatedEntryRow({ entry, isNext, glyph }: DatedEntryRowProps) {
  const { t } = useTranslation();
  const { language, getDateFields, formatDate, formatCountdown } = useFormatters();
  const today = useToday();
  const { startDate, endDate, names, detail } = entry;
  const isPeriod = endDate > startDate;
  const isRunning = startDate <= today && today <= endDate;

  const dateText = isPeriod
    ? t('datedEntries.period', {
        start: formatDate(startDate, 'short'),
        end: formatDate(endDate, 'short'),
      })
    : getDateFields(startDate).weekday;

  function getStatus(): string | undefined {
    if (isRunning && isPeriod) return t('datedEntries.now');
    return startDate < today ? undefined : formatCountdown(countDaysBetween(today, startDate));
  }

  return (
    <DateRow
      date={startDate}
      title={names[language]}
      subtitle={detail ? `${dateText} · ${detail}` : dateText}
      status={getStatus()}
      isStatusHighlighted={isNext || isRunning}
      glyph={glyph}
      onPress={() => openWeek(startDate)}
      testID="dated-entry-row"
    />
  );
}
