import type { ComponentType, ReactElement } from 'react';
import type { ImageRequireSource } from 'react-native';

import type { Coordinates } from '../../lib/geo';
import type { MapRegion } from '../../lib/region';

/** A bundled image, or a view that the map rasterizes once. Both are centred on the marker's position. */
type MarkerGraphic = { image: ImageRequireSource; size: number } | { view: ReactElement };

export interface MapMarker extends Coordinates {
  /** Must change whenever `graphic` does, because a drawn marker is never redrawn. */
  key: string;
  /** Returns the accessible name. Translating the names of all markers takes longer than a frame, so call it only when needed. */
  getLabel(): string;
  graphic: MarkerGraphic;
  zIndex: number;
}

/** There is deliberately no prop for the user's position: the map's tile requests would reveal it. */
export interface MapViewProps {
  /** The accessible name. */
  label: string;
  initialRegion: MapRegion;
  /** The camera moves to each new object, as soon as the map is ready. */
  targetRegion: MapRegion | null;
  /** Height of the content that covers the map's lower edge. The camera and the provider's logo stay above it. */
  bottomInset: number;
  isAnimated: boolean;
  markers: readonly MapMarker[];
  /** Called when the camera comes to rest. */
  onRegionChange(region: MapRegion): void;
  onMarkerPress(key: string): void;
  /** Called for a tap that hits no marker. */
  onMapPress(): void;
}

export type MapViewComponent = ComponentType<MapViewProps>;
