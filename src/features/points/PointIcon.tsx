import type { ReactElement } from 'react';

import { IconBadge } from '../../components/ui';
import { useNow } from '../../hooks/useStores';
import type { Point } from '../../services/api/types';
import { getPointTone } from './describePoint';
import { LAYER_ICONS } from './layers';

export function PointIcon({ point, isRound }: { point: Point; isRound?: boolean }): ReactElement {
  const now = useNow();
  return <IconBadge icon={LAYER_ICONS[point.layer].filled} tone={getPointTone(point, now)} isRound={isRound} />;
}
