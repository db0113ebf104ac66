import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterChips } from '../../components/ui';
import { useLanguage } from '../../hooks/useLanguage';
import { useProvinces } from '../../hooks/useOverview';
import { getLocalizedName, joinDetails } from '../../lib/format';
import type { Site } from '../../services/api/types';
import { listRoadChoices } from './siteMapItems';

interface RoadChoicesProps {
  sites: readonly Site[];
  value: string | null;
  onChange: (roadNo: string | null) => void;
}

/** Offers each matching road, because the same digits number roads in many provinces. */
export function RoadChoices({ sites, value, onChange }: RoadChoicesProps): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const provinces = useProvinces();
  const roads = useMemo(() => listRoadChoices(sites), [sites]);
  if (roads.length < 2) return null;

  const options = roads.map(({ roadNo, province: code }) => {
    const province = provinces.get(code);
    return { value: roadNo, label: joinDetails([roadNo, province && getLocalizedName(province, language)]) };
  });
  return (
    <FilterChips
      label={t('staff.map.roadChoice')}
      options={[{ value: null, label: t('staff.map.allMatches') }, ...options]}
      value={value}
      onChange={onChange}
    />
  );
}
