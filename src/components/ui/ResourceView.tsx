import type { ReactElement, ReactNode } from 'react';

import type { Resource } from '../../hooks/useResource';
import { ConnectivityBanner } from './ConnectivityBanner';
import { FailureView } from './FailureView';
import { ListSkeleton } from './SkeletonLoader';

interface ResourceFallbackProps {
  resource: Pick<Resource<unknown>, 'failure' | 'refresh'>;
  skeleton?: ReactElement;
}

/** What a resource without data shows: its failure with Retry, or else a skeleton. */
export function ResourceFallback({ resource, skeleton = <ListSkeleton /> }: ResourceFallbackProps): ReactElement {
  if (resource.failure === null) return skeleton;
  return <FailureView cause={resource.failure} onRetry={resource.refresh} />;
}

interface ResourceViewProps<Data> {
  resource: Resource<Data>;
  skeleton?: ReactElement;
  children: (data: Data) => ReactNode;
}

/** Renders every state of a resource: loading, failed, loaded, and cached under a banner. */
export function ResourceView<Data>({ resource, skeleton, children }: ResourceViewProps<Data>): ReactElement {
  if (resource.data === undefined) {
    return <ResourceFallback resource={resource} skeleton={skeleton} />;
  }
  return (
    <>
      <ConnectivityBanner resource={resource} />
      {children(resource.data)}
    </>
  );
}
