import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, IconLabel, StatusBadge, SummaryCard } from '../../components/ui';
import { useAreaCodes } from '../../hooks/staff/useAreaCodes';
import { useLanguage } from '../../hooks/useLanguage';
import { useProvinceName } from '../../hooks/useOverview';
import { getLocalizedName } from '../../lib/format';
import type { Site } from '../../services/api/types';
import { spacing } from '../../theme';
import { useOnlineTone } from '../faults/useStatusAge';
import { describeFaultyDevices, describeSiteLocation } from '../sites/describeSite';
import { openInMaps } from '../sites/openInMaps';
import { useOpenSite } from '../sites/useOpenSite';
import { SYSTEM_ICONS } from '../systems/systemTypes';

export function SiteMapCard({ site }: { site: Site }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const provinceName = useProvinceName(site.province);
  const onlineTone = useOnlineTone();
  const openSite = useOpenSite();
  const isOwnArea = useAreaCodes().includes(site.areaCode);
  const isFaulty = site.status === 'faulty';
  const name = getLocalizedName(site, language);

  return (
    <SummaryCard
      icon={SYSTEM_ICONS[site.systemType]}
      tone={isFaulty ? 'critical' : 'accent'}
      title={name}
      subtitle={describeSiteLocation(site, t, provinceName)}
      badge={<StatusBadge label={t(`staff.siteStatus.${site.status}`)} tone={isFaulty ? 'critical' : onlineTone} />}
      value={t(`staff.systemType.${site.systemType}`)}
      footnote={describeFaultyDevices(site, t)}
    >
      {isOwnArea ? (
        <View style={styles.actions}>
          <Button
            variant="secondary"
            label={t('staff.site.openInMaps')}
            onPress={() => openInMaps(site, name, t)}
            style={styles.action}
          />
          <Button label={t('common.details')} onPress={() => openSite(site.id)} style={styles.action} />
        </View>
      ) : (
        <IconLabel icon="lock-closed-outline" text={t('staff.map.outsideArea', { code: site.areaCode })} />
      )}
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
