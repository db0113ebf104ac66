import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FilterChips, HiddenHeading, ScreenContainer, SearchField } from '../components/ui';
import { InstallationMap } from '../features/installations/InstallationMap';
import { SYSTEM_TYPES } from '../features/systems/systemTypes';
import { useSiteSearchText } from '../hooks/staff/useSiteSearchText';
import type { SystemType } from '../services/api/types';
import { spacing } from '../theme';

export function InstallationMapScreen(): ReactElement {
  const { t } = useTranslation();
  const { text, setText, searchText } = useSiteSearchText();
  const [systemType, setSystemType] = useState<SystemType | null>(null);

  return (
    <ScreenContainer>
      <View style={styles.controls}>
        <HiddenHeading title={t('common.tabs.map')} />
        <SearchField value={text} onChangeText={setText} placeholder={t('staff.sites.searchPlaceholder')} />
        <FilterChips
          label={t('staff.filter.systemType')}
          options={[
            { value: null, label: t('common.all') },
            ...SYSTEM_TYPES.map((value) => ({ value, label: t(`staff.systemType.${value}`) })),
          ]}
          value={systemType}
          onChange={setSystemType}
        />
      </View>
      <InstallationMap systemType={systemType} searchText={searchText} />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
});
