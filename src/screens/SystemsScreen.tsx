import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, ListSkeleton, ScreenContainer, ScreenScrollView, TitleBar } from '../components/ui';
import { describeAreas } from '../features/account/describeAreas';
import { StaffListFallback } from '../features/faults/StaffListFallback';
import { StaffNotices } from '../features/faults/StaffNotices';
import { SiteList } from '../features/sites/SiteList';
import { SiteSearchField } from '../features/sites/SiteSearchField';
import { SystemRow } from '../features/systems/SystemRow';
import { SYSTEM_TYPES } from '../features/systems/systemTypes';
import { useAreaCodes } from '../hooks/staff/useAreaCodes';
import { useSiteSearchText } from '../hooks/staff/useSiteSearchText';
import { useSystems } from '../hooks/staff/useSystems';
import { joinDetails } from '../lib/format';

export function SystemsScreen(): ReactElement {
  const { t } = useTranslation();
  const areaCodes = useAreaCodes();
  const systems = useSystems();
  const { text, setText, clearText, searchText } = useSiteSearchText();
  const hasAreas = areaCodes.length > 0;
  const siteCount = systems.data?.reduce((sum, system) => sum + system.total, 0);

  return (
    <ScreenContainer>
      <TitleBar
        title={t('common.tabs.systems')}
        subtitle={joinDetails([
          hasAreas && describeAreas(areaCodes, t),
          hasAreas && siteCount !== undefined && t('staff.sites.count', { count: siteCount }),
        ])}
      />
      {hasAreas && <SiteSearchField value={text} onChangeText={setText} />}
      {searchText === '' ? (
        <ScreenScrollView onRefresh={systems.refresh}>
          <StaffNotices resource={systems} />
          <StaffListFallback resource={systems} skeleton={<ListSkeleton rowCount={SYSTEM_TYPES.length} />}>
            <ListCard>
              {systems.data?.map((system) => (
                <SystemRow key={system.systemType} system={system} />
              ))}
            </ListCard>
          </StaffListFallback>
        </ScreenScrollView>
      ) : (
        <SiteList searchText={searchText} onClearSearch={clearText} />
      )}
    </ScreenContainer>
  );
}
