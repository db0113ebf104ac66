import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardContainer, Icon, Typography, useIsTextLarge } from '../../components/ui';
import { spacing, useTheme } from '../../theme';
import { LAYER_ICONS, LAYERS } from '../points/layers';

export function LayerTiles(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  // Two columns or three.
  const flexBasis = useIsTextLarge() ? '40%' : '30%';
  return (
    <View style={styles.grid}>
      {LAYERS.map((layer) => (
        <CardContainer
          key={layer}
          onPress={() => navigation.navigate('Tabs', { screen: 'LayerMap', params: { layer } })}
          style={[styles.tile, { flexBasis }]}
        >
          <Icon name={LAYER_ICONS[layer].outline} size={24} color={colors.accent} />
          <Typography variant="label" align="center">
            {t(`points.layer.${layer}`)}
          </Typography>
        </CardContainer>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 2,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
});
