import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { usePermission } from '@/app/permissions/usePermission';
import { buildBirthdayIndex } from '@/domain/birthdayIndex';
import { getDateParts } from '@/domain/localDate';
import { useServices } from '@/services/Services';
import { setBirthdays } from '@/stores/birthdays';
import { useClock } from '@/stores/clock';
import { useStartup } from '@/stores/startup';

import { CONTACTS_QUERY_KEY, useContactsQuery } from './useContactsQuery';
import { useNoteBirthdays } from './useNoteBirthdays';

function useContactsChangeListener(isEnabled: boolean): void {
  const { contactsSource } = useServices();
  const queryClient = useQueryClient();
  useEffect(() => {
    if (!isEnabled) return undefined;
    const filters = { queryKey: CONTACTS_QUERY_KEY };
    // The cancellation discards a first read that started before the change.
    return contactsSource.subscribe(
      () => void queryClient.cancelQueries(filters).then(() => queryClient.refetchQueries(filters)),
    );
  }, [contactsSource, isEnabled, queryClient]);
}

/** Keeps the birthday index current with the device's contacts and the app's notes. */
export function useContactsSync(): void {
  const isGranted = usePermission('contacts').status === 'granted';
  const isEnabled = useStartup((state) => state.isFirstWeekShown) && isGranted;
  const { data, isError } = useContactsQuery(isEnabled);
  const contactBirthdays = isGranted ? data?.birthdays : undefined;
  const statusWithoutData = isGranted && isError ? 'failed' : 'pending';
  const contactsStatus = contactBirthdays ? 'loaded' : statusWithoutData;
  const noteBirthdays = useNoteBirthdays();
  const currentYear = useClock(({ today }) => getDateParts(today).year);

  useContactsChangeListener(isEnabled);
  useEffect(() => {
    const index = buildBirthdayIndex([...(contactBirthdays ?? []), ...noteBirthdays], currentYear);
    setBirthdays({ index, contactsStatus });
  }, [contactBirthdays, contactsStatus, noteBirthdays, currentYear]);
}
