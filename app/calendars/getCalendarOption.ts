import type { Option } from '@/components/ui/OptionList';
import type { DeviceCalendar } from '@/domain/calendarEvent';
import { i18n } from '@/locales/i18n';

export function getCalendarOption({
  id,
  title,
  accountName,
  color,
}: DeviceCalendar): Option<string> {
  return { value: id, label: title || i18n.t('common.noTitle'), description: accountName, color };
}
