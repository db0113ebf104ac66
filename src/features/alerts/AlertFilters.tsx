import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FilterMenu, ToggleChip } from '../../components/filters';
import { countByKey } from '../../lib/countByKey';
import type { CameraAlert } from '../../services/api/types';
import { spacing } from '../../theme';
import { filterAlerts, type AlertFilter } from './alertFilter';

interface AlertFiltersProps {
  alerts: readonly CameraAlert[];
  filter: AlertFilter;
  onChange: (filter: AlertFilter) => void;
}

/** Each count is the number of alerts that choosing that option would list. */
export function AlertFilters({ alerts, filter, onChange }: AlertFiltersProps): ReactElement {
  const { t } = useTranslation();
  const unacknowledgedCount = filterAlerts(alerts, { ...filter, isUnacknowledgedOnly: true }).length;
  const roadCounts = countByKey(filterAlerts(alerts, { ...filter, roadNo: null }), (alert) => alert.roadNo);

  return (
    <View style={styles.row}>
      <ToggleChip
        label={t('staff.alerts.unacknowledged')}
        count={unacknowledgedCount}
        isSelected={filter.isUnacknowledgedOnly}
        onChange={(isUnacknowledgedOnly) => onChange({ ...filter, isUnacknowledgedOnly })}
      />
      <FilterMenu
        title={t('staff.filter.road')}
        allLabel={t('staff.filter.allRoads')}
        options={roadCounts}
        value={filter.roadNo}
        onChange={(roadNo) => onChange({ ...filter, roadNo })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingBottom: spacing.sm,
  },
});
