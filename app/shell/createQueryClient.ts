import { QueryClient } from '@tanstack/react-query';

/**
 * Device reads stay fresh until they are invalidated: by a write, by a change signal of the OS, or,
 * for every key that starts with `device`, by a return to the foreground.
 */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}
