import type { PermissionKind } from '@/app/permissions/usePermission';
import type { KeyValueStorage } from '@/services/KeyValueStorage';
import type { PlatformName } from '@/services/platform';
import type { FakePermission } from '@/test/fakes/fakePermission';
import type { UseStore } from 'idb-keyval';

import type { DevScenario } from './DevScenario';

export interface PreviewContext {
  scenario: DevScenario;
  platform: PlatformName;
  permissions: Record<PermissionKind, FakePermission>;
  /** The app's own storage. */
  storage: KeyValueStorage;
  /** The idb-keyval store for the simulated operating system's state, such as its events. */
  systemStore: UseStore;
}
