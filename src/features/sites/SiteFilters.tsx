import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FilterMenu } from '../../components/filters';
import { SegmentedControl } from '../../components/ui';
import { useProvinceNameLookup } from '../../hooks/useOverview';
import { countByKey } from '../../lib/countByKey';
import { formatNumber } from '../../lib/format';
import type { Site } from '../../services/api/types';
import { spacing } from '../../theme';
import { filterSites, type SiteFilter } from './siteFilter';

const STATUS_CHOICES = ['all', 'faulty', 'online'] as const;

interface SiteFiltersProps {
  sites: readonly Site[];
  filter: SiteFilter;
  onChange: (filter: SiteFilter) => void;
}

/** Each count is the number of sites that choosing that option would list. */
export function SiteFilters({ sites, filter, onChange }: SiteFiltersProps): ReactElement {
  const { t } = useTranslation();
  const getProvinceName = useProvinceNameLookup();
  const counts = useMemo(
    () => ({
      statuses: STATUS_CHOICES.map((status) => ({ status, count: filterSites(sites, { ...filter, status }).length })),
      roads: countByKey(filterSites(sites, { ...filter, roadNo: null }), (site) => site.roadNo),
      provinces: countByKey(filterSites(sites, { ...filter, province: null }), (site) => site.province),
    }),
    [sites, filter],
  );

  return (
    <View style={styles.filters}>
      <SegmentedControl
        label={t('staff.filter.status')}
        options={counts.statuses.map(({ status, count }) => ({
          value: status,
          label: `${status === 'all' ? t('common.all') : t(`staff.siteStatus.${status}`)} (${formatNumber(count)})`,
        }))}
        value={filter.status}
        onChange={(status) => onChange({ ...filter, status })}
      />
      <View style={styles.menus}>
        <FilterMenu
          title={t('staff.filter.road')}
          allLabel={t('staff.filter.allRoads')}
          options={counts.roads}
          value={filter.roadNo}
          onChange={(roadNo) => onChange({ ...filter, roadNo })}
        />
        <FilterMenu
          title={t('staff.filter.province')}
          allLabel={t('staff.filter.allProvinces')}
          options={counts.provinces}
          getLabel={(code) => getProvinceName(code) ?? code}
          value={filter.province}
          onChange={(province) => onChange({ ...filter, province })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.xs, paddingBottom: spacing.sm },
  menus: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
