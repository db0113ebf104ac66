import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterChips } from '../../components/ui';
import { LAYERS } from '../points/layers';
import type { LayerFilter } from './layerFilter';

const FILTERS: LayerFilter[] = ['all', 'flood', ...LAYERS.filter((layer) => layer !== 'flood')];

interface LayerFilterChipsProps {
  value: LayerFilter;
  onChange: (filter: LayerFilter) => void;
}

export function LayerFilterChips({ value, onChange }: LayerFilterChipsProps): ReactElement {
  const { t } = useTranslation();
  const options = FILTERS.map((filter) => ({
    value: filter,
    label: filter === 'all' ? t('common.all') : t(`points.layer.${filter}`),
  }));
  return <FilterChips label={t('map.layers')} options={options} value={value} onChange={onChange} />;
}
