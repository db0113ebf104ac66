import type { ReactElement, ReactNode } from 'react';

import { ConnectivityBanner, ScreenScrollView } from '../../components/ui';
import type { Resource } from '../../hooks/useResource';
import type { Point } from '../../services/api/types';
import { PointLinks } from './PointLinks';

export interface DetailViewProps<Reading> {
  point: Point;
  reading: Reading;
  /** The request that `point` came from. */
  resource: Resource<Point>;
}

interface DetailScrollViewProps extends Omit<DetailViewProps<unknown>, 'reading'> {
  history?: Resource<unknown>;
  children: ReactNode;
}

/** The body of Point Detail: one banner, a layer's cards, and the links. */
export function DetailScrollView({ point, resource, history, children }: DetailScrollViewProps): ReactElement {
  return (
    <ScreenScrollView onRefresh={() => Promise.all([resource.refresh(), history?.refresh()])}>
      <ConnectivityBanner resource={resource.failure === null && history ? history : resource} />
      {children}
      <PointLinks point={point} />
    </ScreenScrollView>
  );
}
