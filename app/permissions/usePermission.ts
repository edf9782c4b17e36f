import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { DEVICE_QUERY_KEY } from '@/app/shell/createQueryClient';
import type { ButtonAction } from '@/components/common/AppButton';
import type { PermissionState } from '@/services/permission';
import { useServices, type Services } from '@/services/Services';
import { showMessage } from '@/stores/snackbar';

export type PermissionKind = 'calendar' | 'contacts';

const UNKNOWN_PERMISSION: PermissionState = { status: 'undetermined', canAskAgain: true };

function getGuardedService(services: Services, kind: PermissionKind) {
  return kind === 'calendar' ? services.calendarStore : services.contactsSource;
}

export function getPermissionQuery(services: Services, kind: PermissionKind) {
  return queryOptions({
    queryKey: [...DEVICE_QUERY_KEY, kind, 'permission'],
    queryFn: () => getGuardedService(services, kind).getPermission(),
  });
}

export function usePermission(kind: PermissionKind): PermissionState {
  return useQuery(getPermissionQuery(useServices(), kind)).data ?? UNKNOWN_PERMISSION;
}

/** The button that grants `kind`: the system prompt while it is available, else the settings. */
export function useGrantPermissionAction(kind: PermissionKind): ButtonAction {
  const { t } = useTranslation();
  const services = useServices();
  const queryClient = useQueryClient();
  const { canAskAgain } = usePermission(kind);
  const openSettingsAction = useOpenSettingsAction();

  async function requestPermission() {
    try {
      const permission = await getGuardedService(services, kind).requestPermission();
      queryClient.setQueryData(getPermissionQuery(services, kind).queryKey, permission);
    } catch {
      showMessage(t('permissions.requestFailed'));
    }
  }

  if (!canAskAgain) return openSettingsAction;
  return { label: t(`permissions.${kind}.allow`), onPress: () => void requestPermission() };
}

export function useOpenSettingsAction(): ButtonAction {
  const { t } = useTranslation();
  const { device } = useServices();
  return {
    label: t('permissions.openSettings'),
    onPress: () =>
      void device.openSystemSettings().catch(() => showMessage(t('permissions.requestFailed'))),
  };
}
