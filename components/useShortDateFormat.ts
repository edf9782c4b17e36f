import { useFormatters } from '@/components/useFormatters';
import { getDateParts, type LocalDate } from '@/domain/localDate';
import { useToday } from '@/stores/clock';

/** Returns a formatter for "Wed 31 Mar" that appends any year other than the current one. */
export function useShortDateFormat(): (date: LocalDate) => string {
  const { formatDate } = useFormatters();
  const currentYear = getDateParts(useToday()).year;
  return (date) => {
    const { year } = getDateParts(date);
    return formatDate(date, 'short') + (year === currentYear ? '' : ` ${year}`);
  };
}
