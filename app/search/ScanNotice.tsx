import { useTranslation } from 'react-i18next';

import { useGrantPermissionAction, usePermission } from '@/app/permissions/usePermission';
import { Banner } from '@/components/common/Banner';

export interface ScanNoticeProps {
  /** Present if a month could not be read. */
  onRetry?: () => void;
}

/** The reason why events are missing from the results, if there is one. */
export function ScanNotice({ onRetry }: ScanNoticeProps) {
  const { t } = useTranslation();
  const isGranted = usePermission('calendar').status === 'granted';
  const grantAction = useGrantPermissionAction('calendar');
  if (!isGranted)
    return <Banner kind="info" message={t('search.notesOnly')} action={grantAction} />;
  if (!onRetry) return null;
  return (
    <Banner
      kind="error"
      message={t('search.readFailed')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
