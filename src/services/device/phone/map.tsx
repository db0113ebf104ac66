import { memo, useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';

import type { MapRegion } from '../../../lib/region';
import { useTheme } from '../../../theme';
import type { MapMarker, MapViewProps } from '../map';
import { MAP_STYLES } from './mapStyle';

const CAMERA_ANIMATION_MS = 350;
const MIN_ZOOM_LEVEL = 4;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
/** Android's marker ignores `icon`, and on iOS `image` is drawn through a view. */
const IMAGE_PROP_NAME = Platform.OS === 'ios' ? 'icon' : 'image';

/** Long enough for the map to draw a new marker's view once. */
export const VIEW_TRACKING_MS = 500;

/**
 * A tracked view is rasterized on every frame, so tracking must stop. Android redraws an untracked view when it is
 * laid out. On iOS the view gets its size after the marker is created, so it is tracked briefly.
 */
function useIsViewTracked(hasView: boolean): boolean {
  const [isTracked, setIsTracked] = useState(hasView && Platform.OS === 'ios');
  useEffect(() => {
    if (!isTracked) return;
    const timer = setTimeout(() => setIsTracked(false), VIEW_TRACKING_MS);
    return () => clearTimeout(timer);
  }, [isTracked]);
  return isTracked;
}

const PhoneMarker = memo(
  function PhoneMarker({ marker, title }: { marker: MapMarker; title: string | undefined }): ReactElement {
    const { key, lat, lng, graphic, zIndex } = marker;
    const isViewTracked = useIsViewTracked('view' in graphic);
    return (
      <Marker
        identifier={key}
        coordinate={{ latitude: lat, longitude: lng }}
        anchor={CENTER_ANCHOR}
        zIndex={zIndex}
        title={title}
        tracksViewChanges={isViewTracked}
        {...('image' in graphic && { [IMAGE_PROP_NAME]: graphic.image })}
      >
        {'view' in graphic ? graphic.view : null}
      </Marker>
    );
  },
  // The key identifies the graphic, so a pan updates only the markers that enter the viewport.
  (previous, next) =>
    previous.marker.lat === next.marker.lat && previous.marker.lng === next.marker.lng && previous.title === next.title,
);

function useIsScreenReaderEnabled(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isScreenReaderEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', setIsEnabled);
    return () => subscription.remove();
  }, []);
  return isEnabled;
}

/** Google Maps on both platforms. */
export function PhoneMapView(props: MapViewProps): ReactElement {
  const { label, initialRegion, targetRegion, bottomInset, isAnimated, markers } = props;
  const { scheme, colors } = useTheme();
  // A screen reader speaks a marker's title, which would show to everyone else as a second callout.
  const hasMarkerTitles = useIsScreenReaderEnabled();
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const [hasLayout, setHasLayout] = useState(false);
  // On Android, moving the camera or setting the padding throws until the map is both ready and laid out.
  const isCameraAvailable = isReady && hasLayout;

  const moveCamera = useEffectEvent((region: MapRegion) => {
    mapRef.current?.animateToRegion(region, isAnimated ? CAMERA_ANIMATION_MS : 0);
  });
  useEffect(() => {
    if (isCameraAvailable && targetRegion) moveCamera(targetRegion);
  }, [isCameraAvailable, targetRegion]);

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.page }]}
      accessibilityLabel={label}
      initialRegion={initialRegion}
      userInterfaceStyle="light"
      customMapStyle={MAP_STYLES[scheme]}
      mapPadding={isCameraAvailable ? { top: 0, right: 0, bottom: bottomInset, left: 0 } : undefined}
      minZoomLevel={MIN_ZOOM_LEVEL}
      showsUserLocation={false}
      showsMyLocationButton={false}
      showsIndoors={false}
      toolbarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width > 0 && layout.height > 0) setHasLayout(true);
      }}
      onRegionChangeComplete={(region) => props.onRegionChange(region)}
      onMarkerPress={({ nativeEvent }) => props.onMarkerPress(nativeEvent.id)}
      onPress={({ nativeEvent }) => {
        // A marker's press event also bubbles to the map.
        if (nativeEvent.action !== 'marker-press') props.onMapPress();
      }}
    >
      {markers.map((marker) => (
        <PhoneMarker key={marker.key} marker={marker} title={hasMarkerTitles ? marker.getLabel() : undefined} />
      ))}
    </MapView>
  );
}
