import type { MapStyleElement } from 'react-native-maps';

import type { ColorScheme } from '../../../theme';
import { MAP_COLORS, type MapColors } from '../../../theme/mapColors';

function createMapStyle(colors: MapColors): MapStyleElement[] {
  return [
    { elementType: 'geometry', stylers: [{ color: colors.land }] },
    { elementType: 'labels.text.fill', stylers: [{ color: colors.label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.land }] },
    { featureType: 'administrative', elementType: 'geometry.stroke', stylers: [{ color: colors.boundary }] },
    { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: colors.park }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: colors.road }] },
    { featureType: 'road.highway', elementType: 'geometry', stylers: [{ color: colors.highway }] },
    { featureType: 'transit', stylers: [{ visibility: 'off' }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.water }] },
  ];
}

/** Google Maps JSON styles. Android reads `userInterfaceStyle` only at creation, so it cannot follow the theme. */
export const MAP_STYLES: Record<ColorScheme, MapStyleElement[]> = {
  light: createMapStyle(MAP_COLORS.light),
  dark: createMapStyle(MAP_COLORS.dark),
};
