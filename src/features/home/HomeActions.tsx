import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Icon, Touchable, Typography, useIsCompactLayout, useIsTextLarge } from '../../components/ui';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing, useTheme } from '../../theme';

/** The search bar, which opens the Search tab, and the Near me button. */
export function HomeActions(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isCompact = useIsCompactLayout();
  const isTextLarge = useIsTextLarge();
  return (
    <View style={[styles.actions, !isTextLarge && styles.row]}>
      <Touchable
        onPress={() => navigation.navigate('Tabs', { screen: 'Search' })}
        style={[styles.searchBar, !isTextLarge && styles.fill]}
      >
        <Icon name="search-outline" color={colors.onHeaderSecondary} />
        <Typography variant="label" color="onHeaderSecondary" style={styles.fill}>
          {t(isCompact ? 'common.tabs.search' : 'home.searchPlaceholder')}
        </Typography>
      </Touchable>
      <Button
        icon="navigate"
        label={t('common.tabs.nearMe')}
        onPress={() => navigation.navigate('Tabs', { screen: 'NearMe' })}
        style={styles.nearMe}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  actions: { gap: spacing.sm, marginTop: spacing.xs },
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  searchBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.headerRaised,
  },
  nearMe: { paddingHorizontal: spacing.md },
}));
