import { useNavigation } from '@react-navigation/native';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import {
  Button,
  CardRow,
  ConnectivityBanner,
  EmptyStateView,
  NoticeBanner,
  ResourceFallback,
  SectionHeading,
  useScrollProps,
} from '../../components/ui';
import { MIN_SEARCH_LENGTH, useSearchResults } from '../../hooks/useSearchResults';
import { spacing } from '../../theme';
import { PointRow } from '../points/PointRow';
import { useOpenPoint } from '../points/useOpenPoint';
import { ProvinceResultRow } from './ProvinceResultRow';
import { RoadResultRow } from './RoadResultRow';
import { listSearchEntries, type SearchEntry, type SearchGroup } from './searchEntries';
import { SearchPrompt } from './SearchPrompt';

interface SearchResultListProps {
  text: string;
  onClear: () => void;
}

export const SearchResultList = memo(function SearchResultList({ text, onClear }: SearchResultListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openPoint = useOpenPoint();
  const results = useSearchResults(text);
  const scrollProps = useScrollProps(results.refresh);
  const [expansion, setExpansion] = useState<{ text: string; groups: SearchGroup[] }>({ text, groups: [] });
  const expandedGroups = expansion.text === text ? expansion.groups : [];

  if (text.length < MIN_SEARCH_LENGTH) return <SearchPrompt />;

  function renderRow(entry: Exclude<SearchEntry, { kind: 'heading' }>): ReactElement {
    switch (entry.kind) {
      case 'road':
        return (
          <RoadResultRow road={entry.road} onPress={() => navigation.navigate('Road', { roadNo: entry.road.roadNo })} />
        );
      case 'province':
        return (
          <ProvinceResultRow
            province={entry.province}
            onPress={() => navigation.navigate('Province', { provinceCode: entry.province.code })}
          />
        );
      case 'place':
        return <PointRow point={entry.point} showsLocation onPress={openPoint} />;
      case 'showAll':
        return (
          <Button
            variant="text"
            label={t('search.showAll', { resultCount: entry.resultCount })}
            onPress={() => setExpansion({ text, groups: [...expandedGroups, entry.group] })}
          />
        );
    }
  }

  const isAwaitingResponse = results.isFromCache && results.data !== undefined && results.failure === null;
  return (
    <FlatList
      {...scrollProps}
      keyboardDismissMode="on-drag"
      data={results.data ? listSearchEntries(results.data, expandedGroups) : []}
      ListHeaderComponent={
        isAwaitingResponse ? (
          <NoticeBanner icon="hourglass-outline" tone="accent" message={t('search.savedResults')} />
        ) : (
          <ConnectivityBanner resource={results} />
        )
      }
      ListEmptyComponent={
        results.data ? (
          <EmptyStateView
            icon="search-outline"
            title={t('search.noResults', { text })}
            message={t('search.noResultsHint')}
          >
            <Button variant="secondary" label={t('search.clear')} onPress={onClear} />
          </EmptyStateView>
        ) : (
          <ResourceFallback resource={results} />
        )
      }
      renderItem={({ item: entry }) =>
        entry.kind === 'heading' ? (
          <View style={styles.heading}>
            <SectionHeading title={t(`search.groups.${entry.group}`)} detail={String(entry.resultCount)} />
          </View>
        ) : (
          <CardRow isFirst={entry.isFirst} isLast={entry.isLast}>
            {renderRow(entry)}
          </CardRow>
        )
      }
    />
  );
});

const styles = StyleSheet.create({ heading: { paddingVertical: spacing.sm } });
