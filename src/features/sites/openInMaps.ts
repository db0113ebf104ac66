import type { TFunction } from 'i18next';
import { Linking, Platform } from 'react-native';

import { showToast } from '../../components/ui';
import type { Coordinates } from '../../lib/geo';

/** Returns a URL for a labelled pin in the phone's own maps app. */
function buildMapsUrl({ lat, lng }: Coordinates, label: string): string {
  if (Platform.OS === 'ios') return `maps://?ll=${lat},${lng}&q=${encodeURIComponent(label)}`;
  // Parentheses delimit the label, and Android decodes the query before it looks for them.
  return `geo:${lat},${lng}?q=${lat},${lng}(${encodeURIComponent(label.replace(/[()]/g, ''))})`;
}

export function openInMaps(coordinates: Coordinates, label: string, t: TFunction): void {
  Linking.openURL(buildMapsUrl(coordinates, label)).catch(() =>
    showToast({ message: t('staff.site.noMapsApp'), tone: 'warning' }),
  );
}
