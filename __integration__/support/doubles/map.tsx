import { act } from '@testing-library/react-native';
import { useEffect, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { MapRegion } from '../../../src/lib/region';
import type { MapMarker, MapViewComponent, MapViewProps } from '../../../src/services/device/map';

interface MapDouble {
  MapView: MapViewComponent;
  /** Returns the region that the camera shows. */
  getRegion(): MapRegion;
  getMarkers(): readonly MapMarker[];
  /** Pans and zooms like a user. */
  moveTo(region: MapRegion): void;
  pressMap(): void;
}

/** Draws each marker as a button named by its label. The camera reaches its target at once. */
export function createMapDouble(): MapDouble {
  let latestProps: MapViewProps | null = null;
  let cameraRegion: MapRegion | null = null;

  function getProps(): MapViewProps {
    if (!latestProps) throw new Error('the map has not been rendered');
    return latestProps;
  }

  function moveCamera(region: MapRegion): void {
    cameraRegion = region;
    getProps().onRegionChange(region);
  }

  function MapView(props: MapViewProps): ReactElement {
    const { label, markers, targetRegion, onMarkerPress } = props;
    useEffect(() => {
      latestProps = props;
    });
    useEffect(
      () => () => {
        cameraRegion = null;
      },
      [],
    );
    useEffect(() => {
      if (targetRegion) moveCamera(targetRegion);
    }, [targetRegion]);

    return (
      <View testID="map" aria-label={label}>
        {markers.map((marker) => (
          <Pressable
            key={marker.key}
            role="button"
            aria-label={marker.getLabel()}
            onPress={() => onMarkerPress(marker.key)}
          />
        ))}
      </View>
    );
  }

  return {
    MapView,
    getRegion: () => cameraRegion ?? getProps().initialRegion,
    getMarkers: () => getProps().markers,
    moveTo: (region) => act(() => moveCamera(region)),
    pressMap: () => act(() => getProps().onMapPress()),
  };
}
