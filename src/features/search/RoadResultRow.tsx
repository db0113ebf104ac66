import type { ReactElement } from 'react';

import { ListItem } from '../../components/ui';
import { useLanguage } from '../../hooks/useLanguage';
import { useProvinces } from '../../hooks/useOverview';
import { getLocalizedName, getRoadName, joinDetails } from '../../lib/format';
import type { Road } from '../../services/api/types';

/** The same four digits recur in many provinces, so the title names the road's provinces. */
export function RoadResultRow({ road, onPress }: { road: Road; onPress: () => void }): ReactElement {
  const language = useLanguage();
  const provinces = useProvinces();
  const provinceNames = road.provinces
    .flatMap((code) => provinces.get(code) ?? [])
    .map((province) => getLocalizedName(province, language));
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
