import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { openWeek } from '@/app/navigation/routes';
import { DateRow } from '@/components/common/DateRow';
import { useFormatters } from '@/components/useFormatters';
import type { DatedEntry } from '@/domain/datedEntry';
import { isDateInRange } from '@/domain/dateRange';
import { countDaysBetween, getDateParts, type LocalDate } from '@/domain/localDate';
import { useToday } from '@/stores/clock';

const NO_BREAK_SPACE = '\u00a0';

interface DatedEntryRowProps {
  entry: DatedEntry;
  /** The year of the list. A date outside it is shown with its year. */
  year: number;
  isNext: boolean;
  glyph?: ReactNode;
}

export function DatedEntryRow({ entry, year, isNext, glyph }: DatedEntryRowProps) {
  const { t } = useTranslation();
  const { language, getDateFields, formatDate, formatCountdown } = useFormatters();
  const today = useToday();
  const { startDate, endDate, names, detail } = entry;
  const isPeriod = endDate > startDate;
  const isRunning = isDateInRange(today, entry);

  function formatShortDate(date: LocalDate): string {
    const dateYear = getDateParts(date).year;
    const dateText = formatDate(date, 'short').replace(/ /g, NO_BREAK_SPACE);
    return dateYear === year ? dateText : `${dateText} ${dateYear}`;
  }

  function getDateText(): string {
    if (isPeriod) return `${formatShortDate(startDate)} – ${formatShortDate(endDate)}`;
    const fields = getDateFields(startDate);
    return fields.year === year ? fields.weekday : formatShortDate(startDate);
  }

  function getStatus(): string | undefined {
    if (isRunning && isPeriod) return t('datedEntries.now');
    return startDate < today ? undefined : formatCountdown(countDaysBetween(today, startDate));
  }

  return (
    <DateRow
      date={startDate}
      title={names[language]}
      subtitle={[getDateText(), detail].filter(Boolean).join(' · ')}
      status={getStatus()}
      isStatusHighlighted={isNext || isRunning}
      glyph={glyph}
      onPress={() => openWeek(startDate)}
      testID="dated-entry-row"
    />
  );
}
