import {
  MutationCache,
  onlineManager,
  QueryClient,
  type QueryFilters,
} from '@tanstack/react-query';

import { promptSignIn } from '@/lib/auth/sign-in-prompt';

import { hasErrorCode, isServerError } from './errors';

const STALE_TIME_MS = 30_000;

// 'always' lets a request fail while offline, so screens show an error instead of loading forever.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: 'always',
      refetchOnWindowFocus: 'always',
      staleTime: STALE_TIME_MS,
      retry: (failureCount, error) =>
        failureCount === 0 && isServerError(error) && onlineManager.isOnline(),
      retryDelay: 300,
    },
    mutations: { networkMode: 'always' },
  },
  mutationCache: new MutationCache({
    onError: (error) => {
      if (hasErrorCode(error, 'unauthorized')) promptSignIn('expired');
    },
  }),
});

/** A request in flight may predate the change, so it is cancelled before the refetch. */
export async function restartQueries(filters: QueryFilters): Promise<void> {
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}
