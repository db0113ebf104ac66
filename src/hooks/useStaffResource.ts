import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { MINUTE_MS } from '../lib/time';
import type { RequestFunction } from '../services/api/sendRequest';
import { queryKeys } from '../services/cache/queryKeys';
import { useResource, type Resource } from './useResource';
import { useApiClient } from './useServices';
import { useSessionStore } from './useStores';

const SEARCH_RETENTION_MS = 10 * MINUTE_MS;

export type StaffResourceName = 'home' | 'systems' | 'sites' | 'site' | 'stats' | 'cameras' | 'alerts';

interface StaffResourceOptions<Value, Selection> {
  key: readonly [StaffResourceName, ...unknown[]];
  request: RequestFunction<Value>;
  /** Must have a stable identity. */
  select?: (value: Value, areaCodes: string[]) => Selection;
  enabled?: boolean;
  /** A search can match thousands of rows, and each text has its own key, so its response is soon discarded. */
  isSearch?: boolean;
}

/** A staff route's data, cached under the signed-in user's id. */
export function useStaffResource<Value, Selection = Value>(
  options: StaffResourceOptions<Value, Selection>,
): Resource<Selection> {
  const { key, request, select, enabled = true } = options;
  const apiClient = useApiClient();
  const user = useSessionStore((state) => state.user);

  const resource = useResource<Value>({
    queryKey: queryKeys.staffResource(user?.id ?? null, key),
    queryFn: ({ signal }) => apiClient.fetchStaff(request, { signal }),
    enabled: enabled && user !== null,
    ...(options.isSearch && { gcTime: SEARCH_RETENTION_MS, meta: { isMemoryOnly: true } }),
  });

  const { data: value } = resource;
  const data = useMemo(() => {
    if (value === undefined || !user) return undefined;
    return select ? select(value, user.areaCodes) : (value as Selection);
  }, [value, user, select]);
  return useMemo(() => ({ ...resource, data }), [resource, data]);
}

/** Returns a function that refetches every query of one staff resource. */
export function useInvalidateStaffResource(): (name: StaffResourceName) => Promise<void> {
  const queryClient = useQueryClient();
  const userId = useSessionStore((state) => state.user?.id ?? null);
  return useCallback(
    (name) => queryClient.invalidateQueries({ queryKey: queryKeys.staffResource(userId, [name]) }),
    [queryClient, userId],
  );
}
