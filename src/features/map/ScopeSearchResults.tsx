import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyStateView, ListCard, ResourceView, ScreenScrollView } from '../../components/ui';
import { useSearchResults } from '../../hooks/useSearchResults';
import { spacing } from '../../theme';
import type { PointScope } from '../road/useScopePoints';
import { ProvinceResultRow } from '../search/ProvinceResultRow';
import { RoadResultRow } from '../search/RoadResultRow';

interface ScopeSearchResultsProps {
  text: string;
  onSelect: (scope: PointScope) => void;
}

/** The provinces and roads that match `text`, to filter the map by. */
export function ScopeSearchResults({ text, onSelect }: ScopeSearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const results = useSearchResults(text);
  return (
    <ScreenScrollView>
      <View style={styles.content}>
        <ResourceView resource={results}>
          {({ provinces, roads }) =>
            provinces.length + roads.length === 0 ? (
              <EmptyStateView
                icon="search-outline"
                title={t('map.search.noMatch', { text: text.trim() })}
                message={t('map.search.noMatchHint')}
              />
            ) : (
              <ListCard>
                {provinces.map((province) => (
                  <ProvinceResultRow
                    key={province.code}
                    province={province}
                    onPress={() => onSelect({ provinceCode: province.code })}
                  />
                ))}
                {roads.map((road) => (
                  <RoadResultRow key={road.roadNo} road={road} onPress={() => onSelect({ roadNo: road.roadNo })} />
                ))}
              </ListCard>
            )
          }
        </ResourceView>
      </View>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md, paddingTop: spacing.md } });
