import type { ImageRequireSource } from 'react-native';

import type { MARKER_SIZES, MarkerIcon } from './mapItem';

/** Drawn by scripts/drawMarkerImages.ts. */
export const MARKER_IMAGES: Record<MarkerIcon, Record<keyof typeof MARKER_SIZES, ImageRequireSource>> = {
  critical: {
    regular: require('../../../assets/markers/critical-regular.png'),
    selected: require('../../../assets/markers/critical-selected.png'),
  },
  staleFlood: {
    regular: require('../../../assets/markers/staleFlood-regular.png'),
    selected: require('../../../assets/markers/staleFlood-selected.png'),
  },
  fault: {
    regular: require('../../../assets/markers/fault-regular.png'),
    selected: require('../../../assets/markers/fault-selected.png'),
  },
  warning: {
    regular: require('../../../assets/markers/warning-regular.png'),
    selected: require('../../../assets/markers/warning-selected.png'),
  },
  unknown: {
    regular: require('../../../assets/markers/unknown-regular.png'),
    selected: require('../../../assets/markers/unknown-selected.png'),
  },
  ok: {
    regular: require('../../../assets/markers/ok-regular.png'),
    selected: require('../../../assets/markers/ok-selected.png'),
  },
  trafficCount: {
    regular: require('../../../assets/markers/trafficCount-regular.png'),
    selected: require('../../../assets/markers/trafficCount-selected.png'),
  },
  adaptiveSignal: {
    regular: require('../../../assets/markers/adaptiveSignal-regular.png'),
    selected: require('../../../assets/markers/adaptiveSignal-selected.png'),
  },
  signal: {
    regular: require('../../../assets/markers/signal-regular.png'),
    selected: require('../../../assets/markers/signal-selected.png'),
  },
  lighting: {
    regular: require('../../../assets/markers/lighting-regular.png'),
    selected: require('../../../assets/markers/lighting-selected.png'),
  },
};
