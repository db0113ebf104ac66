import { memo, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { Button, CardRow, EmptyStateView, useScrollProps } from '../../components/ui';
import { useSites } from '../../hooks/staff/useSites';
import type { SystemType } from '../../services/api/types';
import { spacing } from '../../theme';
import { LIST_WINDOW_SIZE } from '../faults/listWindow';
import { OpenMapButton } from '../faults/OpenMapButton';
import { StaffListFallback } from '../faults/StaffListFallback';
import { StaffNotices } from '../faults/StaffNotices';
import { useOnlineTone } from '../faults/useStatusAge';
import { EMPTY_SITE_FILTER, filterSites, sortFaultyFirst } from './siteFilter';
import { SiteFilters } from './SiteFilters';
import { SiteRow } from './SiteRow';
import { useOpenSite } from './useOpenSite';

interface SiteListProps {
  /** Without it, the sites of every type are listed. */
  systemType?: SystemType;
  searchText: string;
  onClearSearch: () => void;
}

/** Memoized, so that a keystroke in the screen's search field does not render the list. */
export const SiteList = memo(function SiteList({ systemType, searchText, onClearSearch }: SiteListProps): ReactElement {
  const { t } = useTranslation();
  const resource = useSites({ systemType, searchText });
  const scrollProps = useScrollProps(resource.refresh);
  const onlineTone = useOnlineTone();
  const openSite = useOpenSite();
  const [filter, setFilter] = useState(EMPTY_SITE_FILTER);
  const { data: allSites } = resource;
  const sites = useMemo(() => sortFaultyFirst(filterSites(allSites ?? [], filter)), [allSites, filter]);

  function clearFilters(): void {
    setFilter(EMPTY_SITE_FILTER);
    onClearSearch();
  }

  return (
    <FlatList
      {...scrollProps}
      windowSize={LIST_WINDOW_SIZE}
      keyboardDismissMode="on-drag"
      data={sites}
      keyExtractor={(site) => site.id}
      ListHeaderComponent={
        <>
          <StaffNotices resource={resource} style={styles.notice} />
          {allSites && allSites.length > 0 && <SiteFilters sites={allSites} filter={filter} onChange={setFilter} />}
        </>
      }
      ListEmptyComponent={
        <StaffListFallback resource={resource}>
          {searchText === '' && allSites?.length === 0 ? (
            <EmptyStateView icon="map-outline" title={t('staff.systems.noSites')} message={t('staff.sites.emptyHint')}>
              <OpenMapButton />
            </EmptyStateView>
          ) : (
            <EmptyStateView
              icon="search-outline"
              title={t('staff.sites.noMatch')}
              message={allSites?.length === 0 ? t('staff.sites.noMatchHint') : undefined}
            >
              <Button
                variant="secondary"
                label={t(allSites?.length === 0 ? 'search.clear' : 'staff.filter.clear')}
                onPress={clearFilters}
              />
            </EmptyStateView>
          )}
        </StaffListFallback>
      }
      renderItem={({ item, index }) => (
        <CardRow isFirst={index === 0} isLast={index === sites.length - 1}>
          <SiteRow {...item} onlineTone={onlineTone} showsSystemType={systemType === undefined} onPress={openSite} />
        </CardRow>
      )}
    />
  );
});

const styles = StyleSheet.create({ notice: { marginBottom: spacing.md } });
