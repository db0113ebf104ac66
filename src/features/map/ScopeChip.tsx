import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, IconButton, Touchable, Typography } from '../../components/ui';
import { useProvinceName } from '../../hooks/useOverview';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing, useTheme } from '../../theme';
import type { PointScope } from '../road/useScopePoints';

/** The road or province that filters the map. Its name opens that screen. */
export function ScopeChip({ scope, onClear }: { scope: PointScope; onClear: () => void }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const provinceName = useProvinceName(scope.provinceCode);
  const name = scope.roadNo ?? provinceName ?? t('road.provinceTitle');

  function openScope(): void {
    if (scope.roadNo === undefined) navigation.navigate('Province', scope);
    else navigation.navigate('Road', scope);
  }

  return (
    <View style={styles.chip}>
      <Touchable onPress={openScope} style={styles.name}>
        <Icon name={scope.roadNo === undefined ? 'location' : 'git-commit'} color={colors.accent} />
        <Typography variant="bodyStrong" color="accent" numberOfLines={2} style={styles.text}>
          {name}
        </Typography>
      </Touchable>
      <IconButton icon="close-circle" color="accent" label={t('map.search.clear', { name })} onPress={onClear} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.accentTint,
  },
  name: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: spacing.md,
  },
  text: { flexShrink: 1 },
}));
