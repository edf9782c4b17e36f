import { QueryClient } from '@tanstack/react-query';

/** The prefix of every query that a return to the foreground invalidates. */
export const DEVICE_QUERY_KEY = ['device'] as const;

/** Device reads stay fresh until a write or a change signal of the OS invalidates them. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}
