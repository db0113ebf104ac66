import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, Text } from 'react-native';
import MapView from 'react-native-maps';

import { THAILAND_REGION } from '../../../../lib/region';
import { ThemeProvider, type ColorScheme } from '../../../../theme';
import { MAP_COLORS } from '../../../../theme/mapColors';
import type { MapMarker, MapViewProps } from '../../map';
import { PhoneMapView, VIEW_TRACKING_MS } from '../map';

// Only the native side is replaced; the JavaScript of react-native-maps runs.
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({ __esModule: true, default: {} }));
jest.mock('react-native-maps', () => {
  // The library checks at import whether the build has the Google Maps view.
  jest.spyOn(jest.requireActual('react-native').UIManager, 'hasViewManagerConfig').mockReturnValue(true);
  return jest.requireActual('react-native-maps');
});

const NATIVE_MAP_NAME = Platform.OS === 'ios' ? 'RNMapsGoogleMapView' : 'RNMapsMapView';
const TARGET_REGION = { latitude: 14.4, longitude: 100.4, latitudeDelta: 0.2, longitudeDelta: 0.2 };
const POINT_MARKER: MapMarker = {
  key: 'point',
  lat: 14.4,
  lng: 100.4,
  getLabel: () => 'Bang Ban bridge',
  graphic: { image: 1, size: 40 },
  zIndex: 1,
};
const CLUSTER_MARKER: MapMarker = { ...POINT_MARKER, key: 'cluster', graphic: { view: <Text>12</Text> } };

const animateToRegion = jest.spyOn(MapView.prototype, 'animateToRegion');

async function renderMap(overrides: Partial<MapViewProps> = {}, scheme: ColorScheme = 'light') {
  const props: MapViewProps = {
    label: 'Flood map',
    initialRegion: THAILAND_REGION,
    targetRegion: null,
    bottomInset: 0,
    isAnimated: true,
    markers: [],
    onRegionChange: jest.fn(),
    onMarkerPress: jest.fn(),
    onMapPress: jest.fn(),
    ...overrides,
  };
  const createElement = (changes: Partial<MapViewProps> = {}) => (
    <ThemeProvider scheme={scheme}>
      <PhoneMapView {...props} {...changes} />
    </ThemeProvider>
  );
  render(createElement());
  await act(async () => undefined);
  return { props, updateProps: (changes: Partial<MapViewProps>) => screen.rerender(createElement(changes)) };
}

function getNativeMap() {
  return screen.UNSAFE_root.find((node) => String(node.type) === NATIVE_MAP_NAME);
}

function getNativeMarker(key: string) {
  return screen.UNSAFE_root.find((node) => typeof node.type === 'string' && node.props.identifier === key);
}

function emitNativeEvent(name: string, nativeEvent: object = {}) {
  act(() => getNativeMap().props[name]({ nativeEvent }));
}

function emitLayout(size = 400) {
  emitNativeEvent('onLayout', { layout: { x: 0, y: 0, width: size, height: size } });
}

beforeEach(() => {
  animateToRegion.mockClear();
});

describe('PhoneMapView', () => {
  it('renders the Google map of the platform', async () => {
    await renderMap();

    expect(getNativeMap().props.initialRegion).toEqual(THAILAND_REGION);
  });

  it("never asks the map for the user's position", async () => {
    await renderMap();

    expect(getNativeMap().props).toMatchObject({ showsUserLocation: false, showsMyLocationButton: false });
  });

  it.each(['light', 'dark'] as const)('styles the base map for the %s theme', async (scheme) => {
    await renderMap({}, scheme);

    expect(getNativeMap().props.customMapStyleString).toContain(MAP_COLORS[scheme].land);
  });

  it('does not move the camera before layout', async () => {
    await renderMap({ targetRegion: TARGET_REGION });
    emitNativeEvent('onMapReady');
    emitLayout(0);

    expect(animateToRegion).not.toHaveBeenCalled();
  });

  it('does not move the camera before the map is ready', async () => {
    await renderMap({ targetRegion: TARGET_REGION });
    emitLayout();

    expect(animateToRegion).not.toHaveBeenCalled();
  });

  it('moves to a waiting target once, when ready and laid out', async () => {
    const { updateProps } = await renderMap({ targetRegion: TARGET_REGION });
    emitLayout();
    emitNativeEvent('onMapReady');
    updateProps({ bottomInset: 200, isAnimated: false });

    expect(animateToRegion.mock.calls).toEqual([[TARGET_REGION, 350]]);
  });

  it('moves without animation when motion is reduced', async () => {
    await renderMap({ targetRegion: TARGET_REGION, isAnimated: false });
    emitLayout();
    emitNativeEvent('onMapReady');

    expect(animateToRegion).toHaveBeenCalledWith(TARGET_REGION, 0);
  });

  it('sets the padding only when ready and laid out', async () => {
    await renderMap({ bottomInset: 200 });
    emitLayout();
    expect(getNativeMap().props.mapPadding).toBeUndefined();

    emitNativeEvent('onMapReady');

    expect(getNativeMap().props.mapPadding).toMatchObject({ bottom: 200 });
  });

  it('draws a point as an image without a view', async () => {
    await renderMap({ markers: [POINT_MARKER] });
    emitNativeEvent('onMapReady');

    expect(getNativeMarker('point').props[Platform.OS === 'ios' ? 'icon' : 'image']).toBeDefined();
    expect(getNativeMarker('point').children).toEqual([]);
  });

  it("starts by tracking a cluster's view on iOS only", async () => {
    await renderMap({ markers: [CLUSTER_MARKER] });
    emitNativeEvent('onMapReady');

    expect(getNativeMarker('cluster').props.tracksViewChanges).toBe(Platform.OS === 'ios');
  });

  it('tracks the view of no marker once it is drawn', async () => {
    await renderMap({ markers: [POINT_MARKER, CLUSTER_MARKER] });
    emitNativeEvent('onMapReady');

    act(() => jest.advanceTimersByTime(VIEW_TRACKING_MS));

    expect(['point', 'cluster'].map((key) => getNativeMarker(key).props.tracksViewChanges)).toEqual([false, false]);
  });

  it.each([
    [true, 'Bang Ban bridge'],
    [false, undefined],
  ])('titles a marker only for a screen reader (enabled: %s)', async (isEnabled, expectedTitle) => {
    jest.spyOn(AccessibilityInfo, 'isScreenReaderEnabled').mockResolvedValueOnce(isEnabled);
    await renderMap({ markers: [POINT_MARKER] });
    emitNativeEvent('onMapReady');

    expect(getNativeMarker('point').props.title).toBe(expectedTitle);
  });

  it('reports the region where the camera rests', async () => {
    const { props } = await renderMap();

    emitNativeEvent('onRegionChangeComplete', { region: TARGET_REGION, isGesture: true });

    expect(props.onRegionChange).toHaveBeenCalledWith(TARGET_REGION);
  });

  it('reports a marker press by key, and not as a map press', async () => {
    const { props } = await renderMap({ markers: [POINT_MARKER] });

    emitNativeEvent('onMarkerPress', { action: 'marker-press', id: 'point' });
    emitNativeEvent('onPress', { action: 'marker-press', id: 'point' });

    expect(props.onMarkerPress).toHaveBeenCalledWith('point');
    expect(props.onMapPress).not.toHaveBeenCalled();
  });

  it('reports a press on the map', async () => {
    const { props } = await renderMap();

    emitNativeEvent('onPress', { action: 'press' });

    expect(props.onMapPress).toHaveBeenCalledTimes(1);
  });
});
