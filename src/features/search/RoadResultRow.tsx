import type { ReactElement } from 'react';

import { ListItem } from '../../components/ui';
import { useLanguage } from '../../hooks/useLanguage';
import { useProvinceNameLookup } from '../../hooks/useOverview';
import { getRoadName, joinDetails } from '../../lib/format';
import type { Road } from '../../services/api/types';

/** The same four digits recur in many provinces, so the title names the road's provinces. */
export function RoadResultRow({ road, onPress }: { road: Road; onPress: () => void }): ReactElement {
  const language = useLanguage();
  const getProvinceName = useProvinceNameLookup();
  const provinceNames = road.provinces.flatMap((code) => getProvinceName(code) ?? []);
  return (
    <ListItem
      icon="git-commit"
      title={joinDetails([road.roadNo, provinceNames.join(', ')])}
      subtitle={getRoadName(road, language) ?? undefined}
      hasChevron
      onPress={onPress}
    />
  );
}
