import { usePermission } from '@/app/permissions/usePermission';
import { useBirthdays } from '@/stores/birthdays';

/**
 * Whether birthday lines replace the events of the iOS Birthdays calendar. It is already true during
 * the first read, so that those events do not flash at launch. It is false with limited access,
 * because that calendar then has birthdays that the app cannot read from the contacts.
 */
export function useShowsContactBirthdays(): boolean {
  const { status, isLimited } = usePermission('contacts');
  const hasReadFailed = useBirthdays(({ contactsStatus }) => contactsStatus === 'failed');
  return status === 'granted' && !isLimited && !hasReadFailed;
}
