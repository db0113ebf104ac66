import { useIsFocused } from '@react-navigation/native';
import { useQuery, type QueryKey, type UseQueryOptions } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import type { ApiClient, Payload } from '../services/api/apiClient';
import { getErrorCode, type ApiErrorCode } from '../services/api/ApiError';
import type { RequestFunction } from '../services/api/sendRequest';
import { useIsOnline } from './useIsOnline';

export type FailureCause =
  'offline' | 'slow' | 'unreachable' | 'unavailable' | 'notFound' | 'noReading' | 'outsideArea';

/** What a screen needs to draw any state of its data. With both `data` and `failure`, the data is from the cache. */
export interface Resource<Value> {
  data: Value | undefined;
  /** True while there is neither data nor a failure, and a request is expected. */
  isLoading: boolean;
  failure: FailureCause | null;
  /** When the server last confirmed `data`, in epoch milliseconds. */
  fetchedAt: number | null;
  refresh(): Promise<void>;
}

export type PayloadQuery<Value> = UseQueryOptions<Payload<Value>>;

const FAILURE_CAUSES: Partial<Record<ApiErrorCode, FailureCause>> = {
  timeout: 'slow',
  network: 'unreachable',
  not_found: 'notFound',
  no_reading: 'noReading',
  outside_area: 'outsideArea',
};

/** Causes by which the server says that there is no such data, so that a cached copy must not show. */
const DEFINITIVE_CAUSES: (FailureCause | null)[] = ['notFound', 'noReading', 'outsideArea'];

export function isDefinitiveFailure(failure: FailureCause | null): boolean {
  return DEFINITIVE_CAUSES.includes(failure);
}

export function getFailureCause(error: Error | null, isOnline: boolean): FailureCause | null {
  const cause = error && (FAILURE_CAUSES[getErrorCode(error)] ?? 'unavailable');
  return isOnline || isDefinitiveFailure(cause) ? cause : 'offline';
}

/** Builds the options of a query for a public route, revalidated with the cached ETag. */
export function createPublicQuery<Value>(
  apiClient: ApiClient,
  queryKey: QueryKey,
  request: RequestFunction<Value>,
): PayloadQuery<Value> {
  return {
    queryKey,
    queryFn: ({ client, signal }) =>
      apiClient.fetchPublic(request, { signal, cachedPayload: client.getQueryData<Payload<Value>>(queryKey) }),
  };
}

/** Runs the query while the calling screen is focused. */
export function useResource<Value>(options: PayloadQuery<Value>): Resource<Value> {
  const isOnline = useIsOnline();
  const { data: payload, error, refetch } = useQuery({ ...options, subscribed: useIsFocused() });
  const isEnabled = options.enabled !== false;
  const failure = isEnabled ? getFailureCause(error, isOnline) : null;

  const refresh = useCallback(async () => {
    if (isEnabled) await refetch({ cancelRefetch: false });
  }, [isEnabled, refetch]);

  return useMemo(() => {
    const shownPayload = isEnabled && !isDefinitiveFailure(failure) ? payload : undefined;
    return {
      data: shownPayload?.value,
      isLoading: isEnabled && !shownPayload && !failure,
      failure,
      fetchedAt: shownPayload?.fetchedAt ?? null,
      refresh,
    };
  }, [payload, failure, isEnabled, refresh]);
}
