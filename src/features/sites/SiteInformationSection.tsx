import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, KeyValueRow, ListCard, SectionHeading } from '../../components/ui';
import { useLanguage } from '../../hooks/useLanguage';
import { useProvinceName } from '../../hooks/useOverview';
import { getLocalizedName } from '../../lib/format';
import type { SiteDetail } from '../../services/api/types';
import { describeSiteLocation } from './describeSite';

/** Five decimals of a degree are about one metre. */
const COORDINATE_DIGITS = 5;

interface SiteInformationSectionProps {
  site: SiteDetail;
  onOpenInMaps: () => void;
}

export function SiteInformationSection({ site, onOpenInMaps }: SiteInformationSectionProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const provinceName = useProvinceName(site.province);

  return (
    <>
      <SectionHeading title={t('staff.site.information')} />
      <ListCard>
        <KeyValueRow label={t('staff.site.name')} value={getLocalizedName(site, language)} />
        <KeyValueRow label={t('staff.filter.road')} value={describeSiteLocation(site, t)} />
        {provinceName && <KeyValueRow label={t('staff.filter.province')} value={provinceName} />}
        <KeyValueRow label={t('staff.site.area')} value={site.areaCode} />
        <KeyValueRow label={t('staff.site.siteId')} value={site.id} />
        <KeyValueRow
          label={t('staff.site.coordinates')}
          value={`${site.lat.toFixed(COORDINATE_DIGITS)}, ${site.lng.toFixed(COORDINATE_DIGITS)}`}
        />
      </ListCard>
      <Button variant="secondary" icon="navigate-outline" label={t('staff.site.openInMaps')} onPress={onOpenInMaps} />
    </>
  );
}
