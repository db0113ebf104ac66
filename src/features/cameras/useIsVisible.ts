import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useState, type RefObject } from 'react';
import { useWindowDimensions, type View } from 'react-native';

import { useIsAppActive } from '../../hooks/useIsAppActive';

export const MEASURE_INTERVAL_MS = 500;

/** True while the calling screen is on top and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  return isFocused && isAppActive;
}

/**
 * True while the screen is active and part of the view is inside the window. React Native has no intersection
 * observer, and a view also moves without any scroll event, so its position is measured on a timer.
 */
export function useIsVisible(viewRef: RefObject<View | null>): boolean {
  const isScreenActive = useIsScreenActive();
  const windowHeight = useWindowDimensions().height;
  const [isInWindow, setIsInWindow] = useState(true);

  useLayoutEffect(() => {
    if (!isScreenActive) return;
    function measureView(): void {
      viewRef.current?.measureInWindow((_x, y, _width, height) => setIsInWindow(y + height >= 0 && y < windowHeight));
    }
    measureView();
    const timer = setInterval(measureView, MEASURE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isScreenActive, viewRef, windowHeight]);

  return isScreenActive && isInWindow;
}
