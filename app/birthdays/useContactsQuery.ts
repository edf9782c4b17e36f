import { useQuery } from '@tanstack/react-query';

import { DEVICE_QUERY_KEY } from '@/app/shell/createQueryClient';
import { useServices } from '@/services/Services';

export const CONTACTS_QUERY_KEY = [...DEVICE_QUERY_KEY, 'contacts'] as const;

/** The result keeps its cached data while `isEnabled` is false. */
export function useContactsQuery(isEnabled: boolean) {
  const { contactsSource } = useServices();
  return useQuery({
    queryKey: [...CONTACTS_QUERY_KEY, 'birthdays'],
    queryFn: () => contactsSource.listBirthdays(),
    enabled: isEnabled,
  });
}
