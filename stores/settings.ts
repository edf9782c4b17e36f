import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { DeviceLocale } from '@/services/device/Device';
import type { KeyValueStorage } from '@/services/KeyValueStorage';

import { createDetachedStorage, createGuardedStorage, type StorageFailure } from './guardedStorage';
import {
  DEFAULT_SETTINGS,
  getInitialSettings,
  settingsFormat,
  type Settings,
} from './settingsSchema';

export const SETTINGS_KEY = 'settings';

export const useSettings = create<Settings>()(
  persist(() => DEFAULT_SETTINGS, {
    name: SETTINGS_KEY,
    version: settingsFormat.version,
    storage: createDetachedStorage<Partial<Settings>>(),
    skipHydration: true,
  }),
);

/** The storage failure that the user has not been told about yet. */
export const useSettingsFailure = create<{ failure?: StorageFailure }>(() => ({}));

export function updateSettings(changes: Partial<Settings>): void {
  useSettings.setState(changes);
}

/** Reads the stored settings. Fields that are not stored start from `locale`. Never rejects. */
export async function hydrateSettings(
  storage: KeyValueStorage,
  locale: DeviceLocale,
): Promise<void> {
  useSettings.persist.setOptions({
    storage: createGuardedStorage(storage, settingsFormat, (failure) =>
      useSettingsFailure.setState({ failure }),
    ),
    merge: (stored) => ({ ...getInitialSettings(locale), ...(stored as Partial<Settings>) }),
  });
  await useSettings.persist.rehydrate();
}
