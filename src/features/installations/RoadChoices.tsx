import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FilterMenu } from '../../components/filters';
import { useProvinceNameLookup } from '../../hooks/useOverview';
import { countByKey } from '../../lib/countByKey';
import { joinDetails } from '../../lib/format';
import type { Site } from '../../services/api/types';
import { spacing } from '../../theme';

interface RoadChoicesProps {
  sites: readonly Site[];
  value: string | null;
  onChange: (roadNo: string | null) => void;
}

/** Offers each matching road, because the same digits number roads in many provinces. */
export function RoadChoices({ sites, value, onChange }: RoadChoicesProps): ReactElement | null {
  const { t } = useTranslation();
  const getProvinceName = useProvinceNameLookup();
  const roads = useMemo(() => countByKey(sites, (site) => site.roadNo), [sites]);
  if (roads.length < 2) return null;

  function getRoadLabel(roadNo: string): string {
    return joinDetails([roadNo, getProvinceName(sites.find((site) => site.roadNo === roadNo)?.province)]);
  }

  return (
    <View style={styles.menu}>
      <FilterMenu
        title={t('staff.map.roadChoice')}
        allLabel={t('staff.map.allMatches', { count: roads.length })}
        options={roads}
        getLabel={getRoadLabel}
        value={value}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  menu: { alignItems: 'flex-start', paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
});
