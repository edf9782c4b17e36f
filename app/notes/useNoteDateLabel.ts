import { useFormatters } from '@/components/useFormatters';
import { getDateParts, type LocalDate } from '@/domain/localDate';
import { useToday } from '@/stores/clock';

/** "Wed 31 Mar" in the current year, else "31 Mar 2028". */
export function useNoteDateLabel(date: LocalDate | undefined): string | undefined {
  const { formatDate } = useFormatters();
  const today = useToday();
  if (!date) return undefined;
  const isCurrentYear = getDateParts(date).year === getDateParts(today).year;
  return formatDate(date, isCurrentYear ? 'short' : 'medium');
}
