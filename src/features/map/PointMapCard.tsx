import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/ui';
import type { Point } from '../../services/api/types';
import { spacing } from '../../theme';
import { PinButton } from '../pins/PinButton';
import { PointSummaryCard } from '../points/PointSummaryCard';
import { useOpenPoint } from '../points/useOpenPoint';

export function PointMapCard({ point }: { point: Point }): ReactElement {
  const { t } = useTranslation();
  const openPoint = useOpenPoint();
  return (
    <PointSummaryCard point={point} showsKilometer>
      <View style={styles.actions}>
        <PinButton point={point} style={styles.action} />
        <Button label={t('common.details')} onPress={() => openPoint(point.id)} style={styles.action} />
      </View>
    </PointSummaryCard>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingTop: spacing.xs },
  action: { flexGrow: 1, minWidth: '45%' },
});
