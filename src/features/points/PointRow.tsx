import { memo, type ReactElement, type ReactNode } from 'react';

import { ListItem } from '../../components/ui';
import { useDisplayContext } from '../../hooks/useDisplayContext';
import { useProvinceName } from '../../hooks/useOverview';
import { getLocalizedName, joinDetails } from '../../lib/format';
import type { Point } from '../../services/api/types';
import { describePoint } from './describePoint';
import { LAYER_ICONS } from './layers';
import { PointStatusBadge } from './PointStatusBadge';

interface PointRowProps {
  point: Point;
  onPress: (pointId: string) => void;
  /** Shown with the badge, such as a distance. */
  detail?: string;
  /** Adds the road and province. */
  showsLocation?: boolean;
  /** Replaces the layer icon. */
  leading?: ReactNode;
}

/** One point in a list. It draws no card, so wrap it in a CardRow. */
export const PointRow = memo(function PointRow({
  point,
  onPress,
  detail,
  showsLocation = false,
  leading,
}: PointRowProps): ReactElement {
  const context = useDisplayContext();
  const provinceName = useProvinceName(point.province);
  const display = describePoint(point, context);
  const location = joinDetails([point.roadNo, provinceName]);
  return (
    <ListItem
      icon={LAYER_ICONS[point.layer].filled}
      tone={display.tone}
      leading={leading}
      title={getLocalizedName(point, context.language)}
      subtitle={showsLocation ? `${location}\n${display.summaryText}` : display.summaryText}
      hasWideSubtitle={showsLocation}
      trailing={<PointStatusBadge display={display} />}
      detail={detail}
      onPress={() => onPress(point.id)}
    />
  );
});
