import { useEffect } from 'react';

import { subscribeToChanges } from '../../services/api/eventStream';
import type { ChangeKind } from '../../services/api/types';
import { useIsAppActive } from '../useIsAppActive';
import { useIsOnline } from '../useIsOnline';
import { useApiClient } from '../useServices';
import { useInvalidateStaffResource, type StaffResourceName } from '../useStaffResource';
import { createRefetchScheduler } from './refetchScheduler';

/** The kinds of change, besides `all`, that can alter each resource. */
const CHANGE_KINDS_BY_RESOURCE: Record<StaffResourceName, readonly ChangeKind[]> = {
  home: ['sites', 'equipment', 'cameras'],
  systems: ['sites', 'equipment', 'cameras'],
  sites: ['sites', 'equipment', 'cameras'],
  site: ['sites', 'equipment', 'cameras'],
  alerts: ['sites', 'equipment', 'cameras', 'alerts'],
  cameras: ['sites', 'cameras'],
  stats: ['stats'],
};

const RESOURCE_NAMES = Object.keys(CHANGE_KINDS_BY_RESOURCE) as StaffResourceName[];

/** Refetches staff data as the server reports changes, while the app is in the foreground. */
export function useStaffEvents(): void {
  const apiClient = useApiClient();
  const invalidateStaffResource = useInvalidateStaffResource();
  const isAppActive = useIsAppActive();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isAppActive || !isOnline) return undefined;

    // One scheduler per resource, so that a slow list does not delay the others.
    const schedulers = RESOURCE_NAMES.map((name) => ({
      kinds: CHANGE_KINDS_BY_RESOURCE[name],
      ...createRefetchScheduler(() => invalidateStaffResource(name)),
    }));
    const unsubscribe = subscribeToChanges({
      openStream: (signal) => apiClient.openStaffStream('/staff/events', signal),
      onChange: (kind) => {
        for (const { kinds, schedule } of schedulers) {
          if (kind === 'all' || kinds.includes(kind)) schedule();
        }
      },
    });
    return () => {
      unsubscribe();
      for (const { cancel } of schedulers) cancel();
    };
  }, [apiClient, invalidateStaffResource, isAppActive, isOnline]);
}
