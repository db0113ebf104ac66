import { useRef, useState } from 'react';
import type { GestureResponderEvent, ViewProps, ViewStyle } from 'react-native';

import {
  applyTouchStep,
  CENTER,
  clampZoom,
  getCoveredSize,
  getPictureSize,
  MAX_SCALE,
  NO_ZOOM,
  transformZoom,
  type Position,
  type Size,
  type Zoom,
} from './zoom';

const BUTTON_FACTOR = 2;
const DOUBLE_TAP_INTERVAL_MS = 300;
const DOUBLE_TAP_DISTANCE = 40;

export interface ZoomControls {
  scale: number;
  zoomIn: () => void;
  zoomOut: () => void;
  /** For the viewport. Its children must not take touches. */
  viewportProps: ViewProps;
  /** For the picture, which the viewport centres. */
  pictureStyle: ViewStyle;
  coveredSize: Size;
}

/** Pinch, pan, double tap and zoom buttons. The zoom resets when `pictureId` changes. */
export function useZoom(pictureId: string): ZoomControls {
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 });
  const [storedZoom, setStoredZoom] = useState(NO_ZOOM);
  const gestureRef = useRef({ pageCenter: CENTER, touches: [] as Position[] });
  const lastTapRef = useRef({ time: -Infinity, position: CENTER });

  const [zoomedPictureId, setZoomedPictureId] = useState(pictureId);
  if (zoomedPictureId !== pictureId) {
    setZoomedPictureId(pictureId);
    setStoredZoom(NO_ZOOM);
  }

  function updateZoom(transform: (zoom: Zoom) => Zoom): void {
    setStoredZoom((zoom) => clampZoom(transform(clampZoom(zoom, viewport)), viewport));
  }

  function handleGrant({ nativeEvent }: GestureResponderEvent): void {
    const { pageX, pageY, locationX, locationY, timestamp } = nativeEvent;
    const position = { x: locationX - viewport.width / 2, y: locationY - viewport.height / 2 };
    gestureRef.current = { pageCenter: { x: pageX - position.x, y: pageY - position.y }, touches: [position] };

    const lastTap = lastTapRef.current;
    const isDoubleTap =
      timestamp - lastTap.time < DOUBLE_TAP_INTERVAL_MS &&
      Math.hypot(position.x - lastTap.position.x, position.y - lastTap.position.y) < DOUBLE_TAP_DISTANCE;
    lastTapRef.current = { time: isDoubleTap ? -Infinity : timestamp, position };
    if (isDoubleTap) {
      updateZoom((zoom) => transformZoom(zoom, zoom.scale > 1 ? 1 / MAX_SCALE : BUTTON_FACTOR, position, position));
    }
  }

  function handleMove({ nativeEvent }: GestureResponderEvent): void {
    const { pageCenter, touches: previousTouches } = gestureRef.current;
    const touches = nativeEvent.touches.map(({ pageX, pageY }) => ({
      x: pageX - pageCenter.x,
      y: pageY - pageCenter.y,
    }));
    gestureRef.current = { pageCenter, touches };
    updateZoom((zoom) => applyTouchStep(zoom, previousTouches, touches));
  }

  // The viewport changes when the phone rotates.
  const { scale, x, y } = clampZoom(storedZoom, viewport);
  return {
    scale,
    zoomIn: () => updateZoom((zoom) => transformZoom(zoom, BUTTON_FACTOR, CENTER, CENTER)),
    zoomOut: () => updateZoom((zoom) => transformZoom(zoom, 1 / BUTTON_FACTOR, CENTER, CENTER)),
    viewportProps: {
      onLayout: ({ nativeEvent: { layout } }) => setViewport({ width: layout.width, height: layout.height }),
      onStartShouldSetResponder: () => true,
      onResponderTerminationRequest: () => false,
      onResponderGrant: handleGrant,
      onResponderMove: handleMove,
    },
    pictureStyle: { ...getPictureSize(viewport), transform: [{ translateX: x }, { translateY: y }, { scale }] },
    coveredSize: getCoveredSize(viewport, scale),
  };
}
