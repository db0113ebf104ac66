import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import { Typography } from '../../components/ui';
import { createThemedStyles, radii, spacing } from '../../theme';
import type { IconCount } from './clusterItems';
import type { MarkerIcon } from './mapItem';
import { MARKER_IMAGES } from './markerImages';

const ICON_SIZE = 22;
const MAX_FONT_SCALE = 1.4;

interface MapLegendProps {
  counts: readonly IconCount[];
  getLabel: (icon: MarkerIcon, count: number) => string;
}

/** Explains each marker in view and counts its points. */
export function MapLegend({ counts, getLabel }: MapLegendProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View role="group" aria-label={t('map.legend.label')} style={styles.legend}>
      {counts.map(({ icon, count }) => (
        <View key={icon} style={styles.chip}>
          <Image aria-hidden source={MARKER_IMAGES[icon].regular} style={styles.icon} />
          <Typography variant="captionStrong" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.label}>
            {getLabel(icon, count)}
          </Typography>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  legend: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, pointerEvents: 'none' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    maxWidth: '100%',
    paddingVertical: 2,
    paddingLeft: 3,
    paddingRight: spacing.sm,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  icon: { width: ICON_SIZE, height: ICON_SIZE },
  label: { flexShrink: 1 },
}));
