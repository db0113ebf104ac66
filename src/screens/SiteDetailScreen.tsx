import { useNavigation, useRoute } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CHART_HEIGHT } from '../components/charts';
import {
  CardSkeleton,
  IconButton,
  ListSkeleton,
  ResourceFallback,
  ScreenContainer,
  ScreenScrollView,
  TitleBar,
} from '../components/ui';
import { SiteCameraGrid } from '../features/cameras/SiteCameraGrid';
import { StaffNotices } from '../features/faults/StaffNotices';
import { RoadFloodVerdict } from '../features/road/RoadFloodVerdict';
import { describeSiteLocation } from '../features/sites/describeSite';
import { openInMaps } from '../features/sites/openInMaps';
import { SiteDevicesSection } from '../features/sites/SiteDevicesSection';
import { SiteInformationSection } from '../features/sites/SiteInformationSection';
import { SiteStatsSection } from '../features/siteStats/SiteStatsSection';
import { useSiteDetail, useSiteStats } from '../hooks/staff/useSiteDetail';
import { useLanguage } from '../hooks/useLanguage';
import { getLocalizedName, joinDetails } from '../lib/format';
import type { RouteOf } from '../lib/routes';
import type { StatsRange } from '../services/api/types';

export function SiteDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const { siteId } = useRoute<RouteOf<'SiteDetail'>>().params;
  const [range, setRange] = useState<StatsRange>('24h');
  const resource = useSiteDetail(siteId);
  const stats = useSiteStats(siteId, range);
  const site = resource.data;

  if (!site) {
    return (
      <ScreenContainer>
        <TitleBar title={t('staff.site.title')} onBack={navigation.goBack} />
        <ScreenScrollView>
          <ResourceFallback
            resource={resource}
            skeleton={
              <>
                <ListSkeleton rowCount={3} />
                <CardSkeleton height={CHART_HEIGHT} />
              </>
            }
          />
        </ScreenScrollView>
      </ScreenContainer>
    );
  }

  const name = getLocalizedName(site, language);
  const openSiteInMaps = (): void => openInMaps(site, name, t);
  // One banner is enough when both requests fail and the statistics have cached data.
  const shownStats = resource.failure && stats.data ? { ...stats, failure: null } : stats;

  return (
    <ScreenContainer>
      <TitleBar
        title={name}
        subtitle={joinDetails([t(`staff.systemType.${site.systemType}`), describeSiteLocation(site, t)])}
        onBack={navigation.goBack}
      >
        <IconButton icon="map-outline" label={t('staff.site.openInMaps')} onPress={openSiteInMaps} />
      </TitleBar>
      <ScreenScrollView onRefresh={() => Promise.all([resource.refresh(), stats.refresh()])}>
        <StaffNotices resource={resource} />
        <SiteCameraGrid cameras={site.cameras} failure={resource.failure} refresh={resource.refresh} />
        <SiteDevicesSection site={site} />
        <RoadFloodVerdict roadNo={site.roadNo} onPress={() => navigation.navigate('Road', { roadNo: site.roadNo })} />
        <SiteStatsSection stats={shownStats} systemType={site.systemType} range={range} onRangeChange={setRange} />
        <SiteInformationSection site={site} onOpenInMaps={openSiteInMaps} />
      </ScreenScrollView>
    </ScreenContainer>
  );
}
