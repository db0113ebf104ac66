import { QueryClient } from '@tanstack/react-query';
import { getFailureCause, isDefinitiveFailure } from '../hooks/useResource';
import { MINUTE_MS } from '../lib/time';
import { MAX_RESPONSE_AGE_MS } from '../services/cache/responseStorage';

export const REFRESH_INTERVAL_MS = MINUTE_MS;
export const RETRY_INTERVAL_MS = 15_000;

function getRefetchInterval(error: Error | null): number {
  return error && !isDefinitiveFailure(getFailureCause(error, true)) ? RETRY_INTERVAL_MS : REFRESH_INTERVAL_MS;
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 15_000,
        gcTime: MAX_RESPONSE_AGE_MS,
        // A failure shows at once, and the interval retries it.
        retry: false,
        refetchInterval: (query) => getRefetchInterval(query.state.error),
        // Requests are also tried while the phone reports no connection, because that report can be wrong.
        networkMode: 'always',
        refetchOnReconnect: 'always',
        refetchOnWindowFocus: 'always',
      },
    },
  });
}
