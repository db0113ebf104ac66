import type { ReactElement } from 'react';

import { Callout, SkeletonGroup, SkeletonLoader } from '../../components/ui';
import { useDisplayContext } from '../../hooks/useDisplayContext';
import type { Point } from '../../services/api/types';
import { radii } from '../../theme';
import { useOpenPoint } from '../points/useOpenPoint';
import { describeFloodVerdict } from './describeFloodVerdict';
import { getFloodVerdict, type HazardVerdict } from './floodVerdict';
import type { PointsWithFloods } from './usePointsWithFloods';

const SKELETON_HEIGHT = 72;

interface FloodVerdictCalloutProps {
  /** In order of relevance: the first of the worst points is the one named. */
  points: readonly Point[];
  source: Pick<PointsWithFloods, 'hasAllFloods' | 'failure'>;
  formatHazardTitle: (verdict: HazardVerdict) => string;
  /** Precedes each title that names no point. */
  titlePrefix?: string;
  /** Replaces the default action, which opens the point that a hazard names. */
  onPress?: () => void;
}

export function FloodVerdictCallout(props: FloodVerdictCalloutProps): ReactElement {
  const { points, source, formatHazardTitle, titlePrefix = '', onPress } = props;
  const context = useDisplayContext();
  const openPoint = useOpenPoint();
  const verdict = getFloodVerdict(points, source.hasAllFloods, context.now);
  const display = describeFloodVerdict(verdict, formatHazardTitle, context);

  if (verdict.kind === 'hazard')
    return <Callout {...display} onPress={onPress ?? (() => openPoint(verdict.point.id))} />;
  if (verdict.kind === 'notLoaded' && source.failure === null) {
    return (
      <SkeletonGroup>
        <SkeletonLoader height={SKELETON_HEIGHT} radius={radii.card} />
      </SkeletonGroup>
    );
  }
  return <Callout {...display} title={titlePrefix + display.title} onPress={onPress} />;
}
