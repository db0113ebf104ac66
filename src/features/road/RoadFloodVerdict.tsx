import { useMemo, type ReactElement } from 'react';

import { useDisplayContext } from '../../hooks/useDisplayContext';
import { formatNamedRoadHazard } from './describeFloodVerdict';
import { FloodVerdictCallout } from './FloodVerdictCallout';
import { sortByKilometer } from './sortByKilometer';
import { useScopePoints } from './useScopePoints';

interface RoadFloodVerdictProps {
  roadNo: string;
  onPress?: () => void;
}

/** The flood verdict of one road, titled with its number, for screens other than Road. */
export function RoadFloodVerdict({ roadNo, onPress }: RoadFloodVerdictProps): ReactElement {
  const context = useDisplayContext();
  const source = useScopePoints({ roadNo });
  const points = useMemo(() => sortByKilometer(source.data ?? []), [source.data]);
  return (
    <FloodVerdictCallout
      points={points}
      source={source}
      formatHazardTitle={(verdict) => formatNamedRoadHazard(verdict, context)}
      titlePrefix={`${roadNo}: `}
      onPress={onPress}
    />
  );
}
