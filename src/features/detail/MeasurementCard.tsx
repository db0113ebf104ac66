import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardContainer, StatusBadge, Typography } from '../../components/ui';
import { spacing, type Tone } from '../../theme';

interface MeasurementCardProps {
  caption: string;
  statusLabel: string | null;
  tone: Tone;
  value: string;
  unit: string;
  isStale: boolean;
  children: ReactNode;
}

/** A card that answers with a status badge and one large number. */
export function MeasurementCard({
  caption,
  statusLabel,
  tone,
  value,
  unit,
  isStale,
  children,
}: MeasurementCardProps): ReactElement {
  return (
    <CardContainer style={styles.card}>
      <View>
        <View style={styles.captionRow}>
          <Typography variant="label" color="textSecondary">
            {caption}
          </Typography>
          {statusLabel !== null && (
            <StatusBadge label={statusLabel} tone={tone} icon={isStale ? 'time-outline' : undefined} />
          )}
        </View>
        <View accessible style={styles.valueRow}>
          <Typography variant="display" color={isStale ? 'textSecondary' : 'text'}>
            {value}
          </Typography>
          <Typography variant="label" color="textSecondary" style={styles.unit}>
            {unit}
          </Typography>
        </View>
      </View>
      {children}
    </CardContainer>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  captionRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  valueRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  unit: { flexShrink: 1 },
});
