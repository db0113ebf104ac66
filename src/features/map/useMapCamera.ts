import { useMemo, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import type { Coordinates } from '../../lib/geo';
import { fitRegion, type MapRegion } from '../../lib/region';
import { clusterItems, getViewport, type Viewport } from './clusterItems';
import { MARKER_SIZES, type MapItem } from './mapItem';

/** About 200 m. Items that still form one cluster at this span count as co-located. */
const MIN_CLUSTER_SPAN_DEGREES = 0.002;

interface MapCameraOptions {
  initialRegion: MapRegion;
  fitKey: string | undefined;
  fitPositions: readonly Coordinates[];
}

interface MapCamera {
  viewport: Viewport;
  targetRegion: MapRegion | null;
  setRegion: (region: MapRegion) => void;
  handleLayout: (event: LayoutChangeEvent) => void;
  fitTo: (positions: readonly Coordinates[]) => void;
  /** Zooms in until the cluster of `items` splits. Returns false, without moving, when it cannot. */
  splitCluster: (items: readonly MapItem[]) => boolean;
  /** Centres `position` at the current scale, unless it is already visible above `bottomInset`. */
  revealPosition: (position: Coordinates, bottomInset: number) => void;
}

/** Tracks what the map shows, and fits it to `fitPositions` once per `fitKey`. */
export function useMapCamera({ initialRegion, fitKey, fitPositions }: MapCameraOptions): MapCamera {
  const windowSize = useWindowDimensions();
  const [{ width, height }, setSize] = useState({ width: windowSize.width, height: windowSize.height });
  const [region, setRegion] = useState(initialRegion);
  const [targetRegion, setTargetRegion] = useState<MapRegion | null>(null);
  const viewport = useMemo(() => getViewport(region, width, height), [region, width, height]);

  /** Also sets `region`, so that the markers are ready when the camera arrives. */
  function moveTo(nextRegion: MapRegion): void {
    setTargetRegion(nextRegion);
    setRegion(nextRegion);
  }

  const [fittedKey, setFittedKey] = useState<string>();
  if (fitKey !== fittedKey && (fitKey === undefined || fitPositions.length > 0)) {
    setFittedKey(fitKey);
    if (fitKey !== undefined) moveTo(fitRegion(fitPositions));
  }

  return {
    viewport,
    targetRegion,
    setRegion,
    handleLayout({ nativeEvent: { layout } }) {
      // A hidden tab has no size.
      if (layout.width > 0 && layout.height > 0) setSize({ width: layout.width, height: layout.height });
    },
    fitTo: (positions) => moveTo(fitRegion(positions)),
    splitCluster(items) {
      const clusterRegion = fitRegion(items, MIN_CLUSTER_SPAN_DEGREES);
      const canSplit = clusterItems(items, getViewport(clusterRegion, width, height)).length > 1;
      if (canSplit) moveTo(clusterRegion);
      return canSplit;
    },
    revealPosition({ lat, lng }, bottomInset) {
      const { south, west, north, east, degreesPerPixel } = viewport;
      const coveredDegrees = (bottomInset + MARKER_SIZES.selected / 2) * degreesPerPixel;
      if (lat >= south + coveredDegrees && lat <= north && lng >= west && lng <= east) return;
      // The height is kept below the uncovered one, so that the width determines the scale.
      const latitudeDelta = Math.max(north - south - coveredDegrees, degreesPerPixel) * 0.9;
      moveTo({ latitude: lat, longitude: lng, latitudeDelta, longitudeDelta: east - west });
    },
  };
}
