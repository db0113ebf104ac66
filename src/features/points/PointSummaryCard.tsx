import { memo, type ReactElement, type ReactNode } from 'react';

import { SummaryCard } from '../../components/ui';
import { useDisplayContext } from '../../hooks/useDisplayContext';
import { useProvinceName } from '../../hooks/useOverview';
import { getLocalizedName, joinDetails } from '../../lib/format';
import type { Point } from '../../services/api/types';
import { describePoint, formatPointLocation } from './describePoint';
import { LAYER_ICONS } from './layers';
import { PointStatusBadge } from './PointStatusBadge';

interface PointSummaryCardProps {
  point: Point;
  /** Shows the kilometre in place of the province, where a map already gives the province. */
  showsKilometer?: boolean;
  onPress?: (pointId: string) => void;
  /** Buttons below the reading. Leave `onPress` out when there are any. */
  children?: ReactNode;
}

export const PointSummaryCard = memo(function PointSummaryCard({
  point,
  showsKilometer = false,
  onPress,
  children,
}: PointSummaryCardProps): ReactElement {
  const context = useDisplayContext();
  const provinceName = useProvinceName(point.province);
  const display = describePoint(point, context);
  return (
    <SummaryCard
      icon={LAYER_ICONS[point.layer].filled}
      tone={display.tone}
      title={getLocalizedName(point, context.language)}
      subtitle={
        showsKilometer ? formatPointLocation(point, null, context.t) : joinDetails([point.roadNo, provinceName])
      }
      badge={<PointStatusBadge display={display} />}
      value={display.valueText}
      isValueMissing={!display.hasReading}
      isMuted={display.isStale}
      footnote={display.timeText}
      onPress={onPress && (() => onPress(point.id))}
    >
      {children}
    </SummaryCard>
  );
});
