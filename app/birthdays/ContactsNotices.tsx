import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  useGrantPermissionAction,
  useOpenSettingsAction,
  usePermission,
} from '@/app/permissions/usePermission';
import { Banner } from '@/components/common/Banner';
import { SPACING } from '@/constants/layout';

import type { ContactsAccess } from './useContactsAccess';

/** The reasons why birthdays may be missing, each with the action that helps. */
export function ContactsNotices({ access }: { access: ContactsAccess }) {
  const { t } = useTranslation();
  const { isLimited } = usePermission('contacts');
  const grantAction = useGrantPermissionAction('contacts');
  const openSettingsAction = useOpenSettingsAction();
  const { isGranted, hasReadFailed, retryAction } = access;
  if (isGranted && !hasReadFailed && !isLimited) return null;
  return (
    <View style={styles.notices}>
      {!isGranted && (
        <Banner kind="info" message={t('permissions.contacts.needed')} action={grantAction} />
      )}
      {hasReadFailed && (
        <Banner kind="error" message={t('birthdays.readFailed')} action={retryAction} />
      )}
      {isLimited && (
        <Banner kind="info" message={t('birthdays.limitedAccess')} action={openSettingsAction} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { alignSelf: 'stretch', gap: SPACING.small, paddingBottom: SPACING.small },
});
