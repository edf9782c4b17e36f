import { get, set, type UseStore } from 'idb-keyval';

import type { PermissionKind } from '@/app/permissions/usePermission';
import type { DevScenario } from '@/dev/DevScenario';
import type { PermissionState } from '@/services/permission';
import { createFakePermission } from '@/test/fakes/fakePermission';

type Status = PermissionState['status'];

export async function createPreviewPermissions(scenario: DevScenario, systemStore: UseStore) {
  async function loadPermission(kind: PermissionKind) {
    const scenarioStatus = scenario.permissions?.[kind] ?? 'granted';
    // The key includes `scenarioStatus`, so a changed scenario overrides the stored status.
    const key = `permission:${kind}:${scenarioStatus}`;
    return createFakePermission((await get<Status>(key, systemStore)) ?? scenarioStatus, {
      promptResult: scenario.permissionPromptResult,
      onChange: (status) => void set(key, status, systemStore),
    });
  }

  const [calendar, contacts] = await Promise.all([
    loadPermission('calendar'),
    loadPermission('contacts'),
  ]);
  const permissions = { calendar, contacts };
  const controls = {
    setPermission: (kind: PermissionKind, status: Status) => permissions[kind].setStatus(status),
  };
  return { permissions, controls };
}
