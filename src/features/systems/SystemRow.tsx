import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListItem, StatusBadge } from '../../components/ui';
import type { SystemSummary } from '../../services/api/types';
import { useOnlineTone } from '../faults/useStatusAge';
import { SYSTEM_ICONS } from './systemTypes';

export function SystemRow({ system }: { system: SystemSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const onlineTone = useOnlineTone();
  const { systemType, total, online, faulty } = system;
  const hasSites = total > 0;

  return (
    <ListItem
      icon={SYSTEM_ICONS[systemType]}
      tone={hasSites ? 'accent' : 'neutral'}
      title={t(`staff.systemType.${systemType}`)}
      subtitle={hasSites ? t('staff.systems.onlineOfTotal', { online, total }) : t('staff.systems.noSites')}
      trailing={
        hasSites && (
          <StatusBadge
            label={t('staff.systems.faultyCount', { count: faulty })}
            tone={faulty > 0 ? 'critical' : onlineTone}
          />
        )
      }
      onPress={() => navigation.navigate('SiteList', { systemType })}
    />
  );
}
