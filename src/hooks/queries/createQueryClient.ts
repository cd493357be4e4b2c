import { QueryCache, QueryClient } from '@tanstack/react-query';
import { logError } from '../../services/logError';

/** The data is local, so it changes only when a write invalidates it. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError: (error, query) => logError(`Query ${query.queryKey[0]}`, error),
    }),
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: Infinity,
        gcTime: Infinity,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
