import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/components/useFormatters';
import { toLocalDate } from '@/domain/localDate';
import type { Note } from '@/domain/note';
import { useToday } from '@/stores/clock';

/** "Updated today, 09:41" or "Updated 30 Mar 2027". */
export function useUpdatedLabel(note: Note | undefined): string | undefined {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const today = useToday();
  if (!note) return undefined;
  const updatedMs = Date.parse(note.updatedAt);
  const date = toLocalDate(updatedMs);
  return date === today
    ? t('notes.updatedToday', { time: formatTime(updatedMs) })
    : t('notes.updatedOn', { date: formatDate(date, 'medium') });
}
