import type { NetworkModules } from '@/services/holidays/createHolidayProvider';

export interface FakeResponse {
  status: number;
  /** A promise simulates a body that arrives after the headers. */
  body?: string | Promise<string>;
}

/** A `fetch` that `handleRequest` answers, and the network state of expo-network. */
export function createFakeNetwork(
  handleRequest: (url: string, signal: AbortSignal) => FakeResponse | Promise<FakeResponse>,
) {
  const requestedUrls: string[] = [];
  let isConnected = true;

  const modules: NetworkModules = {
    getNetworkStateAsync: async () => ({ isConnected }),
    async fetch(url, { signal }) {
      requestedUrls.push(url);
      if (!isConnected) throw new TypeError(`Network request failed for url "${url}"`);
      const { status, body = '' } = await handleRequest(url, signal);
      return { status, json: async () => JSON.parse(await body) };
    },
  };
  return {
    modules,
    requestedUrls,
    setOffline: (isOffline: boolean) => void (isConnected = !isOffline),
  };
}
