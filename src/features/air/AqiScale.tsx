import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Typography } from '../../components/ui';
import type { AqiBand } from '../../services/api/types';
import { AQI_BAND_COLORS, createThemedStyles, MARKER_COLORS, radii, spacing } from '../../theme';

const BAND_INDEXES = { good: 0, moderate: 1, sensitive: 2, unhealthy: 3, veryUnhealthy: 4 } as const;
const BAND_BOUNDARIES = [50, 100, 150, 200];
/** Every band is drawn 50 wide. A higher AQI stays at the end of the scale. */
const SCALE_MAX_AQI = 250;
const THUMB_SIZE = 20;
const TRACK_HEIGHT = 10;

interface AqiScaleProps {
  aqi: number;
  band: AqiBand;
  isStale: boolean;
}

/** The five colour bands with a thumb at `aqi`. Decorative: the badge names the band. */
export function AqiScale({ aqi, band, isStale }: AqiScaleProps): ReactElement {
  const styles = useStyles();
  const thumbColor = isStale ? MARKER_COLORS.unknown : AQI_BAND_COLORS[BAND_INDEXES[band]];
  const thumbPercent = Math.min(aqi / SCALE_MAX_AQI, 1) * 100;
  return (
    <View aria-hidden>
      <View style={styles.scale}>
        <View style={[styles.track, isStale && styles.staleTrack]}>
          {AQI_BAND_COLORS.map((color) => (
            <View key={color} style={[styles.band, { backgroundColor: isStale ? MARKER_COLORS.unknown : color }]} />
          ))}
        </View>
        <View style={[styles.thumb, { left: `${thumbPercent}%`, backgroundColor: thumbColor }]} />
      </View>
      <View style={styles.labels}>
        {BAND_BOUNDARIES.map((boundary) => (
          <Typography key={boundary} variant="caption" color="textSecondary" align="center" style={styles.band}>
            {boundary}
          </Typography>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scale: { height: THUMB_SIZE, justifyContent: 'center' },
  track: { flexDirection: 'row', gap: 2, height: TRACK_HEIGHT, borderRadius: radii.pill, overflow: 'hidden' },
  staleTrack: { opacity: 0.35 },
  band: { flex: 1 },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.text,
  },
  // Half a band on each side centres each label under its boundary.
  labels: { flexDirection: 'row', marginHorizontal: '10%', marginTop: spacing.xs },
}));
