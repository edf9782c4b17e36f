import type { PersistStorage } from 'zustand/middleware';

import type { KeyValueStorage } from '@/services/KeyValueStorage';
import {
  backUpRecord,
  parseRecord,
  serializeRecord,
  type RecordFormat,
} from '@/services/versionedRecord';

/** `unreadable` is a record that is corrupt or has a newer version; a backup key holds its text. */
export type StorageFailure = 'readFailed' | 'unreadable' | 'writeFailed';

/**
 * A `PersistStorage` for one key that writes nothing until the stored text was read or backed up.
 * Without this guard, zustand replaces a record that failed to load with the default state.
 */
export function createGuardedStorage<State>(
  storage: KeyValueStorage,
  format: RecordFormat<State>,
  onFailure: (failure: StorageFailure) => void,
): PersistStorage<State> {
  let isWritable = false;

  return {
    async getItem(key) {
      try {
        const text = await storage.getItem(key);
        const record = text === null ? undefined : parseRecord(text, format);
        if (text !== null && record?.status !== 'valid') {
          await backUpRecord(storage, key, text);
          onFailure('unreadable');
        }
        isWritable = true;
        return record?.status === 'valid' ? { state: record.state, version: format.version } : null;
      } catch {
        onFailure('readFailed');
        return null;
      }
    },
    async setItem(key, { state }) {
      if (!isWritable) return;
      try {
        await storage.setItem(key, serializeRecord(state, format));
      } catch {
        onFailure('writeFailed');
      }
    },
    removeItem: (key) => storage.removeItem(key),
  };
}

/** The `storage` option of a persisted store until `persist.setOptions` supplies the injected one. */
export function createDetachedStorage<State>(): PersistStorage<State> {
  return { getItem: () => null, setItem: () => undefined, removeItem: () => undefined };
}
