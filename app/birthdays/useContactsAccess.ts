import { useTranslation } from 'react-i18next';

import { usePermission } from '@/app/permissions/usePermission';
import type { ButtonAction } from '@/components/common/AppButton';
import { useBirthdays } from '@/stores/birthdays';

import { useContactsQuery } from './useContactsQuery';

export interface ContactsAccess {
  isGranted: boolean;
  isLoading: boolean;
  hasReadFailed: boolean;
  areNotesRestricted: boolean;
  retryAction: ButtonAction;
}

/** The state of the contacts read. Mounting it starts the read if the first week is still loading. */
export function useContactsAccess(): ContactsAccess {
  const { t } = useTranslation();
  const isGranted = usePermission('contacts').status === 'granted';
  const isPending = useBirthdays(({ contactsStatus }) => contactsStatus === 'pending');
  const { data, isError, isFetching, refetch } = useContactsQuery(isGranted);
  return {
    isGranted,
    isLoading: isGranted && isPending,
    hasReadFailed: isGranted && isError && !isFetching,
    areNotesRestricted: isGranted && !!data?.areNotesRestricted,
    retryAction: { label: t('common.retry'), onPress: () => void refetch() },
  };
}
