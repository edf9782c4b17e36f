import { useTranslation } from 'react-i18next';

import { useGrantPermissionAction } from '@/app/permissions/usePermission';
import { StateView } from '@/components/ui/StateView';

export function CalendarAccessPlaceholder() {
  const { t } = useTranslation();
  const grantAction = useGrantPermissionAction('calendar');
  return (
    <StateView
      illustration="lock"
      message={t('permissions.calendar.needed')}
      detail={t('permissions.calendar.purpose')}
      action={grantAction}
      testID="calendar-access-placeholder"
    />
  );
}
