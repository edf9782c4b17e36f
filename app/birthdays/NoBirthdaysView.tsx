import { useTranslation } from 'react-i18next';

import { rootNavigation } from '@/app/navigation/routes';
import { useGrantPermissionAction } from '@/app/permissions/usePermission';
import { StateView } from '@/components/ui/StateView';

import { ContactsNotices } from './ContactsNotices';
import { NoteEntryHint } from './NoteEntryHint';
import type { ContactsAccess } from './useContactsAccess';

/** The permission, loading, error or empty state while no birthday is known. */
export function NoBirthdaysView({ access }: { access: ContactsAccess }) {
  const { t } = useTranslation();
  const grantAction = useGrantPermissionAction('contacts');
  if (!access.isGranted) {
    return (
      <StateView
        illustration="lock"
        message={t('permissions.contacts.needed')}
        detail={t('permissions.contacts.purpose')}
        action={grantAction}
      />
    );
  }
  if (access.hasReadFailed) {
    return (
      <StateView
        illustration="warning"
        message={t('birthdays.readFailed')}
        action={access.retryAction}
      />
    );
  }
  if (access.isLoading) {
    return <StateView illustration="cake" message={t('birthdays.loading')} isLoading />;
  }
  return (
    <StateView
      illustration="cake"
      message={t('birthdays.empty')}
      action={{
        label: t('birthdays.writeNote'),
        onPress: () => rootNavigation.navigate('NoteEditor', {}),
      }}
    >
      <NoteEntryHint access={access} />
      <ContactsNotices access={access} />
    </StateView>
  );
}
