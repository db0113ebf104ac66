import type { ReactElement } from 'react';

import { StatusBadge } from '../../components/ui';
import type { PointDisplay } from './describePoint';

export function PointStatusBadge({ display }: { display: PointDisplay }): ReactElement | null {
  const { statusLabel, tone, isStale } = display;
  if (statusLabel === null) return null;
  return <StatusBadge label={statusLabel} tone={tone} icon={isStale ? 'time-outline' : undefined} />;
}
