import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListItem, StatusBadge } from '../../components/ui';
import { useLanguage } from '../../hooks/useLanguage';
import { useProvinceName } from '../../hooks/useOverview';
import { getLocalizedName, joinDetails } from '../../lib/format';
import type { Site } from '../../services/api/types';
import type { Tone } from '../../theme';
import { SYSTEM_ICONS } from '../systems/systemTypes';
import { describeSiteLocation } from './describeSite';

interface SiteRowProps extends Site {
  onlineTone: Tone;
  /** Names the system type in place of the kilometre, for a list of several types. */
  showsSystemType?: boolean;
  onPress: (siteId: string) => void;
}

export const SiteRow = memo(function SiteRow({
  onlineTone,
  showsSystemType = false,
  onPress,
  ...site
}: SiteRowProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const provinceName = useProvinceName(site.province);
  const isFaulty = site.status === 'faulty';

  return (
    <ListItem
      icon={SYSTEM_ICONS[site.systemType]}
      tone={isFaulty ? 'critical' : 'accent'}
      title={getLocalizedName(site, language)}
      subtitle={
        showsSystemType
          ? joinDetails([t(`staff.systemType.${site.systemType}`), site.roadNo])
          : describeSiteLocation(site, t, provinceName)
      }
      trailing={<StatusBadge label={t(`staff.siteStatus.${site.status}`)} tone={isFaulty ? 'critical' : onlineTone} />}
      onPress={() => onPress(site.id)}
    />
  );
});
