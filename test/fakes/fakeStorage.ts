import type { KeyValueStorage } from '@/services/KeyValueStorage';

/** Reads and writes of the keys that start with these prefixes reject. `''` matches every key. */
interface StorageFaults {
  readPrefix?: string;
  writePrefix?: string;
}

/** Wraps `storage` so that `setFaults` can make its calls reject. */
export function addFaultInjection(storage: KeyValueStorage) {
  let faults: StorageFaults = {};

  function runUnlessFaulty<Result>(
    keys: readonly string[],
    prefix: string | undefined,
    operation: () => Promise<Result>,
  ) {
    const faultyKey = keys.find((key) => prefix !== undefined && key.startsWith(prefix));
    if (faultyKey === undefined) return operation();
    return Promise.reject(new Error(`Injected storage failure for key "${faultyKey}"`));
  }

  const faultyStorage: KeyValueStorage = {
    getAllKeys: () => runUnlessFaulty([''], faults.readPrefix, () => storage.getAllKeys()),
    getItem: (key) => runUnlessFaulty([key], faults.readPrefix, () => storage.getItem(key)),
    multiGet: (keys) => runUnlessFaulty(keys, faults.readPrefix, () => storage.multiGet(keys)),
    setItem: (key, value) =>
      runUnlessFaulty([key], faults.writePrefix, () => storage.setItem(key, value)),
    removeItem: (key) => runUnlessFaulty([key], faults.writePrefix, () => storage.removeItem(key)),
  };
  return {
    storage: faultyStorage,
    setFaults: (newFaults: StorageFaults) => void (faults = newFaults),
  };
}

/** An in-memory storage. `records` gives direct access to its content. */
export function createFakeStorage(initialRecords: Record<string, string> = {}) {
  const records = new Map(Object.entries(initialRecords));
  return {
    records,
    ...addFaultInjection({
      getAllKeys: async () => [...records.keys()],
      getItem: async (key) => records.get(key) ?? null,
      multiGet: async (keys) => keys.map((key) => [key, records.get(key) ?? null]),
      setItem: async (key, value) => void records.set(key, value),
      removeItem: async (key) => void records.delete(key),
    }),
  };
}
