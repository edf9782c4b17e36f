import { createStore, del, entries, get, getMany, keys, set } from 'idb-keyval';

import { addFaultInjection } from '@/test/fakes/fakeStorage';

/** Uses IndexedDB, because localStorage holds only about 5 MB. */
export function createPreviewStorage(databaseName: string) {
  const store = createStore(databaseName, 'records');
  const writtenKeys = new Set<string>();
  let latencyMs = 0;

  /** Delays only the result, so that the calls still take effect in their order. */
  function addLatency<Result>(call: Promise<Result>): Promise<Result> {
    if (latencyMs === 0) return call;
    return call.finally(() => new Promise((resolve) => setTimeout(resolve, latencyMs)));
  }

  const { storage, setFaults } = addFaultInjection({
    getAllKeys: () => addLatency(keys<string>(store)),
    getItem: async (key) => (await addLatency(get<string>(key, store))) ?? null,
    async multiGet(requestedKeys) {
      const values = await addLatency(getMany<string | undefined>([...requestedKeys], store));
      return requestedKeys.map((key, index) => [key, values[index] ?? null]);
    },
    setItem(key, value) {
      writtenKeys.add(key);
      return addLatency(set(key, value, store));
    },
    removeItem: (key) => addLatency(del(key, store)),
  });

  const controls = {
    setStorageFaults: setFaults,
    setStorageLatency: (newLatencyMs: number) => void (latencyMs = newLatencyMs),
    getStoredRecords: async () => Object.fromEntries(await entries<string, string>(store)),
    setStoredRecord: (key: string, value: string) => set(key, value, store),
    /** The keys that the app has written since the previous call. */
    takeWrittenKeys: () => {
      const result = [...writtenKeys];
      writtenKeys.clear();
      return result;
    },
  };
  return { storage, controls };
}
