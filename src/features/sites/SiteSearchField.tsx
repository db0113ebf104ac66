import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SearchField } from '../../components/ui';
import { spacing } from '../../theme';

interface SiteSearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

/** Sits between the title bar and the scrolling body, so that it keeps its focus as results change. */
export function SiteSearchField(props: SiteSearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <SearchField placeholder={t('staff.sites.searchPlaceholder')} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md } });
