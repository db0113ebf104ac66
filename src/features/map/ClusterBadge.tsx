import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Typography } from '../../components/ui';
import { radii } from '../../theme';
import { CLUSTER_TEXT_COLOR, MARKER_FOREGROUND_COLOR } from '../../theme/mapColors';
import { MARKER_ICON_COLORS, MARKER_SIZES, type MarkerIcon } from './mapItem';

/** The icons that a cluster marks with "!", so that colour is not the only cue. */
const URGENT_ICONS: readonly MarkerIcon[] = ['critical', 'staleFlood', 'fault'];
const ALERT_SIZE = 14;

/** At most four characters: "999", "1.2k", "24k". */
function formatClusterCount(count: number): string {
  if (count < 1000) return String(count);
  return count < 9950 ? `${(count / 1000).toFixed(1)}k` : `${Math.round(count / 1000)}k`;
}

/** The map rasterizes this view once and clips it to its bounds, so it has a fixed size and no shadow. */
export function ClusterBadge({ count, icon }: { count: number; icon: MarkerIcon }): ReactElement {
  const color = MARKER_ICON_COLORS[icon];
  return (
    <View collapsable={false} style={styles.root}>
      <View style={[styles.ring, { borderColor: color }]}>
        <Typography
          variant={count < 100 ? 'labelStrong' : 'captionStrong'}
          allowFontScaling={false}
          style={styles.count}
        >
          {formatClusterCount(count)}
        </Typography>
      </View>
      {URGENT_ICONS.includes(icon) && (
        <View style={[styles.alert, { backgroundColor: color }]}>
          <View style={styles.alertStem} />
          <View style={styles.alertDot} />
        </View>
      )}
    </View>
  );
}

// Like the marker images, a cluster looks the same in both themes.
const styles = StyleSheet.create({
  root: { width: MARKER_SIZES.regular, height: MARKER_SIZES.regular },
  ring: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 3.5,
    backgroundColor: MARKER_FOREGROUND_COLOR,
  },
  count: { color: CLUSTER_TEXT_COLOR },
  alert: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: ALERT_SIZE,
    height: ALERT_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    borderRadius: radii.pill,
  },
  alertStem: { width: 2, height: 5, borderRadius: 1, backgroundColor: MARKER_FOREGROUND_COLOR },
  alertDot: { width: 2, height: 2, borderRadius: 1, backgroundColor: MARKER_FOREGROUND_COLOR },
});
