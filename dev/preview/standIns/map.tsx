import { useEffect, useEffectEvent, useMemo, useRef, useState, type MouseEvent, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { useDisplayContext } from '../../../src/hooks/useDisplayContext';
import { useProvinces } from '../../../src/hooks/useOverview';
import { getLocalizedName } from '../../../src/lib/format';
import type { MapRegion } from '../../../src/lib/region';
import type { MapViewProps } from '../../../src/services/device/map';
import { useTheme } from '../../../src/theme';
import { MAP_COLORS } from '../../../src/theme/mapColors';
import { drawBaseMap } from './drawBaseMap';
import { fitCamera, getCameraRegion, getPixelPosition, panCamera, zoomCamera, type Size } from './mapCamera';

const CAMERA_REST_MS = 80;
const DRAG_THRESHOLD_PX = 4;
const WHEEL_PIXELS_PER_ZOOM_LEVEL = 250;

/** Stands in for Google Maps: drag to pan, scroll or double-click to zoom. It makes no request to a map provider. */
export function PreviewMapView(props: MapViewProps): ReactElement {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent: { layout } }) => {
        // A hidden tab has no size, and keeps its camera.
        if (layout.width > 0 && layout.height > 0) setSize({ width: layout.width, height: layout.height });
      }}
    >
      {size && <MapSurface {...props} size={size} />}
    </View>
  );
}

function MapSurface(props: MapViewProps & { size: Size }): ReactElement {
  const { label, initialRegion, targetRegion, bottomInset, markers, size } = props;
  const colors = MAP_COLORS[useTheme().scheme];
  const { language } = useDisplayContext();
  const provinces = useProvinces();
  const labels = useMemo(
    () => [...provinces.values()].map((province) => ({ ...province, text: getLocalizedName(province, language) })),
    [provinces, language],
  );

  const uncoveredSize = { width: size.width, height: Math.max(size.height - bottomInset, size.height / 4) };
  const [camera, setCamera] = useState(() => fitCamera(targetRegion ?? initialRegion, uncoveredSize));
  const [appliedTarget, setAppliedTarget] = useState(targetRegion);
  if (targetRegion && targetRegion !== appliedTarget) {
    setAppliedTarget(targetRegion);
    setCamera(fitCamera(targetRegion, uncoveredSize));
  }

  const [restingRegion, setRestingRegion] = useState<MapRegion | null>(null);
  const reportRegion = useEffectEvent(() => {
    const region = getCameraRegion(camera, uncoveredSize);
    setRestingRegion(region);
    props.onRegionChange(region);
  });
  useEffect(() => {
    const timer = setTimeout(() => reportRegion(), CAMERA_REST_MS);
    return () => clearTimeout(timer);
  }, [camera, size]);

  const canvasRef = useRef<HTMLCanvasElement>(null);
  useEffect(() => {
    if (canvasRef.current) drawBaseMap(canvasRef.current, { camera, size, colors, labels, markers });
  }, [camera, size, colors, labels, markers]);

  const dragDistance = useRef(0);
  function zoomAtPointer({ nativeEvent }: MouseEvent, factor: number): void {
    setCamera((current) => zoomCamera(current, factor, nativeEvent.offsetX, nativeEvent.offsetY));
  }

  return (
    <div
      role="group"
      aria-label={label}
      data-testid="map"
      data-region={restingRegion ? Object.values(restingRegion).join(',') : undefined}
      style={{ position: 'absolute', inset: 0, overflow: 'clip' }}
    >
      <canvas
        ref={canvasRef}
        style={{ ...size, display: 'block', cursor: 'grab', touchAction: 'none' }}
        onPointerDown={(event) => {
          dragDistance.current = 0;
          event.currentTarget.setPointerCapture(event.pointerId);
        }}
        onPointerMove={({ buttons, movementX, movementY }) => {
          if (buttons === 0) return;
          dragDistance.current += Math.hypot(movementX, movementY);
          setCamera((current) => panCamera(current, movementX, movementY));
        }}
        onClick={() => {
          if (dragDistance.current < DRAG_THRESHOLD_PX) props.onMapPress();
        }}
        onDoubleClick={(event) => zoomAtPointer(event, 2)}
        onWheel={(event) => zoomAtPointer(event, 2 ** (-event.deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL))}
      />
      {markers.map(({ key, graphic, ...marker }) => (
        <button
          key={key}
          type="button"
          aria-label={marker.getLabel()}
          onClick={() => props.onMarkerPress(key)}
          style={{ ...MARKER_BUTTON_STYLE, ...getPixelPosition(camera, marker), zIndex: marker.zIndex }}
        >
          <View aria-hidden>
            {'view' in graphic ? (
              graphic.view
            ) : (
              <Image source={graphic.image} style={{ width: graphic.size, height: graphic.size }} />
            )}
          </View>
        </button>
      ))}
    </div>
  );
}

const MARKER_BUTTON_STYLE = {
  position: 'absolute',
  transform: 'translate(-50%, -50%)',
  padding: 0,
  border: 0,
  background: 'none',
  cursor: 'pointer',
} as const;
