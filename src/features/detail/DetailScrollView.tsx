import type { ReactElement, ReactNode } from 'react';

import { ConnectivityBanner, ScreenScrollView, shortenName, Typography } from '../../components/ui';
import { useLanguage } from '../../hooks/useLanguage';
import type { Resource } from '../../hooks/useResource';
import { getLocalizedName } from '../../lib/format';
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

/** The body of Point Detail: the name if the title shortens it, one banner, a layer's cards, and the links. */
export function DetailScrollView({ point, resource, history, children }: DetailScrollViewProps): ReactElement {
  const name = getLocalizedName(point, useLanguage());
  return (
    <ScreenScrollView onRefresh={() => Promise.all([resource.refresh(), history?.refresh()])}>
      {shortenName(name) !== name && (
        <Typography variant="label" color="textSecondary">
          {name}
        </Typography>
      )}
      <ConnectivityBanner resource={resource.failure === null && history ? history : resource} />
      {children}
      <PointLinks point={point} />
    </ScreenScrollView>
  );
}
