import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenContainer, TitleBar } from '../components/ui';
import { describeAreas } from '../features/account/describeAreas';
import { SiteList } from '../features/sites/SiteList';
import { SiteSearchField } from '../features/sites/SiteSearchField';
import { useAreaCodes } from '../hooks/staff/useAreaCodes';
import { useSiteSearchText } from '../hooks/staff/useSiteSearchText';
import type { RouteOf } from '../lib/routes';

export function SiteListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const systemType = useRoute<RouteOf<'SiteList'>>().params?.systemType;
  const areaCodes = useAreaCodes();
  const { text, setText, clearText, searchText } = useSiteSearchText();

  return (
    <ScreenContainer>
      <TitleBar
        title={systemType ? t(`staff.systemType.${systemType}`) : t('staff.sites.title')}
        subtitle={describeAreas(areaCodes, t)}
        onBack={navigation.goBack}
      />
      <SiteSearchField value={text} onChangeText={setText} />
      <SiteList systemType={systemType} searchText={searchText} onClearSearch={clearText} />
    </ScreenContainer>
  );
}
