import { keepPreviousData, useQueryClient } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import type { RequestFunction } from '../services/api/sendRequest';
import { queryKeys } from '../services/cache/queryKeys';
import { useResource, type Resource } from './useResource';
import { useApiClient } from './useServices';
import { useSessionStore } from './useStores';

export type StaffResourceName = 'home' | 'systems' | 'sites' | 'site' | 'stats' | 'cameras' | 'alerts';

interface StaffResourceOptions<Value, Selection> {
  key: readonly [StaffResourceName, ...unknown[]];
  request: RequestFunction<Value>;
  /** Must have a stable identity. */
  select?: (value: Value, areaCodes: string[]) => Selection;
  enabled?: boolean;
  /** Keeps the data of the previous key on screen while a new key loads. */
  keepPreviousData?: boolean;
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
    placeholderData: options.keepPreviousData ? keepPreviousData : undefined,
  });

  const { data: value } = resource;
  const data = useMemo(() => {
    if (value === undefined || !user) return undefined;
    return select ? select(value, user.areaCodes) : (value as Selection);
  }, [value, user, select]);
  return useMemo(() => ({ ...resource, data }), [resource, data]);
}

/** Returns a function that refetches the named staff resources, or all of them without an argument. */
export function useInvalidateStaffQueries(): (names?: readonly StaffResourceName[]) => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(
    (names) =>
      queryClient.invalidateQueries({
        queryKey: queryKeys.staffResources,
        predicate: ({ queryKey: [, , name] }) => !names || names.includes(name as StaffResourceName),
      }),
    [queryClient],
  );
}
