import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HeaderBlock, HeaderStat, Typography, useIsCompactLayout } from '../../components/ui';
import { useAreaCodes } from '../../hooks/staff/useAreaCodes';
import { useDisplayContext } from '../../hooks/useDisplayContext';
import { formatNumber, joinDetails } from '../../lib/format';
import { formatTimestamp } from '../../lib/time';
import type { StaffHome } from '../../services/api/types';
import { spacing } from '../../theme';
import { describeAreas } from '../account/describeAreas';
import { SettingsButton } from '../settings/SettingsButton';
import { formatOnlineShare, getStaffHeadline } from './faultRules';

const UNKNOWN_FIGURE = '–';

export function StaffHomeHeader({ home }: { home: StaffHome | undefined }): ReactElement {
  const context = useDisplayContext();
  const { t, now, language } = context;
  const areaCodes = useAreaCodes();
  const isCompact = useIsCompactLayout();
  const hasAreas = areaCodes.length > 0;
  const checkedAt = hasAreas && home?.statusCheckedAt;

  return (
    <HeaderBlock
      caption={joinDetails([
        hasAreas ? describeAreas(areaCodes, t) : t('common.appName'),
        checkedAt && t('staff.home.checkedAt', { time: formatTimestamp(checkedAt, now, language) }),
      ])}
      action={<SettingsButton />}
    >
      <Typography variant={isCompact ? 'title' : 'headline'} color="onHeader" role="heading">
        {home ? getStaffHeadline(home, context) : t('staff.home.title')}
      </Typography>
      {hasAreas && home?.deviceCounts.total !== 0 && <DeviceFigures home={home} />}
    </HeaderBlock>
  );
}

/** Counts the listed devices, so that the figures agree with the list after the area filter. */
function DeviceFigures({ home }: { home: StaffHome | undefined }): ReactElement {
  const { t } = useDisplayContext();
  return (
    <View style={styles.figures}>
      <HeaderStat
        label={t('staff.deviceStatus.online')}
        value={home ? formatOnlineShare(home.deviceCounts.online, home.faultyDevices.length) : UNKNOWN_FIGURE}
      />
      {(['offline', 'fault'] as const).map((status) => (
        <HeaderStat
          key={status}
          label={t(`staff.deviceStatus.${status}`)}
          value={
            home ? formatNumber(home.faultyDevices.filter((device) => device.status === status).length) : UNKNOWN_FIGURE
          }
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
