import { memo, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FailureView, NoticeBanner, ScreenScrollView, SkeletonGroup, SkeletonLoader } from '../../components/ui';
import { useSites } from '../../hooks/staff/useSites';
import { useLanguage } from '../../hooks/useLanguage';
import { getLocalizedName, joinDetails } from '../../lib/format';
import { fitRegion } from '../../lib/region';
import type { SystemType } from '../../services/api/types';
import { FLOATING_SHADOW } from '../../theme';
import { StaffNotices } from '../faults/StaffNotices';
import { useOnlineTone, useStatusAge } from '../faults/useStatusAge';
import { ClusteredMap } from '../map/ClusteredMap';
import type { MarkerIcon } from '../map/mapItem';
import { SiteRow } from '../sites/SiteRow';
import { RoadChoices } from './RoadChoices';
import { SiteMapCard } from './SiteMapCard';
import { createSiteMapItems, type SiteMapItem } from './siteMapItems';

interface InstallationMapProps {
  systemType: SystemType | null;
  searchText: string;
}

/** Memoized, so that a keystroke in the screen's search field does not render the map. */
export const InstallationMap = memo(function InstallationMap({
  systemType,
  searchText,
}: InstallationMapProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { isStale } = useStatusAge();
  const onlineTone = useOnlineTone();
  const ownSites = useSites();
  const allSites = useSites({ scope: 'all' });
  const matches = useSites({ scope: 'all', searchText });
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [roadChoice, setRoadChoice] = useState<{ searchText: string; roadNo: string | null }>();

  const isSearching = searchText !== '';
  const sitesOfType = useMemo(
    () => (matches.data ?? []).filter((site) => systemType === null || site.systemType === systemType),
    [matches.data, systemType],
  );
  // A choice lapses when the text changes, or when the type filter leaves the road without sites.
  const isRoadChosen =
    roadChoice?.searchText === searchText && sitesOfType.some((site) => site.roadNo === roadChoice.roadNo);
  const roadNo = isRoadChosen ? roadChoice.roadNo : null;
  const items = useMemo(() => {
    const sites = sitesOfType.filter((site) => roadNo === null || site.roadNo === roadNo);
    return createSiteMapItems(sites, ownSites.data ?? [], isStale);
  }, [sitesOfType, roadNo, ownSites.data, isStale]);
  const ownRegion = useMemo(() => (ownSites.data?.length ? fitRegion(ownSites.data) : undefined), [ownSites.data]);

  function getItemLabel({ site }: SiteMapItem): string {
    return joinDetails([
      getLocalizedName(site, language),
      t(`staff.systemType.${site.systemType}`),
      t(`staff.siteStatus.${site.status}`),
    ]);
  }

  function getLegendLabel(icon: MarkerIcon, count: number): string {
    if (icon === 'fault') return t('staff.systems.faultyCount', { count });
    return t(icon === 'ok' ? 'staff.systems.onlineCount' : 'staff.map.staleCount', { count });
  }

  if (!allSites.data && allSites.failure) {
    return (
      <ScreenScrollView>
        <FailureView cause={allSites.failure} onRetry={allSites.refresh} />
      </ScreenScrollView>
    );
  }
  // The map opens on the user's own sites, so it waits for them too.
  if (!allSites.data || ownSites.isLoading) return <MapSkeleton />;

  return (
    <>
      {isSearching && (
        <RoadChoices
          sites={sitesOfType}
          value={roadNo}
          onChange={(choice) => setRoadChoice({ searchText, roadNo: choice })}
        />
      )}
      <ClusteredMap
        items={items}
        label={t('staff.map.label')}
        getItemLabel={getItemLabel}
        getLegendLabel={getLegendLabel}
        selectedId={selectedId}
        onSelect={setSelectedId}
        renderCard={({ site }) => <SiteMapCard site={site} />}
        renderRow={({ site }, select) => <SiteRow {...site} onlineTone={onlineTone} showsSystemType onPress={select} />}
        fitKey={isSearching ? [searchText, roadNo, systemType, items.length].join('|') : undefined}
        initialRegion={ownRegion}
        overlay={
          <>
            <StaffNotices
              resource={matches.data ? matches : { ...allSites, failure: matches.failure }}
              style={FLOATING_SHADOW}
            />
            {matches.data && items.length === 0 && (
              <NoticeBanner
                icon="search-outline"
                tone="accent"
                style={FLOATING_SHADOW}
                message={
                  isSearching && matches.data.length === 0
                    ? t('staff.map.noMatch', { text: searchText })
                    : t('staff.map.noSites')
                }
              />
            )}
          </>
        }
      />
    </>
  );
});

function MapSkeleton(): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <View style={styles.skeleton}>
      <SkeletonGroup>
        <SkeletonLoader height={height} radius={0} />
      </SkeletonGroup>
    </View>
  );
}

const styles = StyleSheet.create({ skeleton: { flex: 1, overflow: 'hidden' } });
