import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import {
  ConnectivityBanner,
  EmptyStateView,
  ListCard,
  ListItem,
  ScreenScrollView,
  SectionHeading,
} from '../../components/ui';
import { useDisplayContext } from '../../hooks/useDisplayContext';
import { useOverview } from '../../hooks/useOverview';
import { MIN_SEARCH_LENGTH } from '../../hooks/useSearchResults';
import { getLocalizedName, joinDetails } from '../../lib/format';
import { listFloodedProvinces } from '../flood/floodedProvinces';

const MAX_SUGGESTION_COUNT = 8;

/** What Search shows before there is a query: a hint, and shortcuts to the most flooded provinces. */
export function SearchPrompt(): ReactElement {
  const { t, language, now } = useDisplayContext();
  const navigation = useNavigation();
  const overview = useOverview();
  const floods = listFloodedProvinces(overview.data ?? [], now).slice(0, MAX_SUGGESTION_COUNT);
  return (
    <ScreenScrollView>
      <EmptyStateView
        icon="search-outline"
        title={t('search.prompt')}
        message={t('search.promptHint', { minLength: MIN_SEARCH_LENGTH })}
      />
      {floods.length > 0 && (
        <>
          <SectionHeading title={t('search.floodedProvinces')} />
          <ConnectivityBanner resource={overview} />
          <ListCard>
            {floods.map(({ province, floodedCount, staleCount }) => (
              <ListItem
                key={province.code}
                icon="water"
                tone={staleCount === floodedCount ? 'neutral' : 'critical'}
                title={getLocalizedName(province, language)}
                subtitle={joinDetails([
                  t('search.floodedCount', { floodedCount }),
                  staleCount > 0 && t('home.headline.notRecentlyUpdated', { staleCount }),
                ])}
                hasChevron
                onPress={() => navigation.navigate('Province', { provinceCode: province.code })}
              />
            ))}
          </ListCard>
        </>
      )}
    </ScreenScrollView>
  );
}
