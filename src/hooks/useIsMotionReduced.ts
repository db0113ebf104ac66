import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

// The platform answers asynchronously, so a new component starts from the last answer instead of animating until then.
let lastKnownIsReduced = false;

/** Follows the phone's reduce-motion setting. */
export function useIsMotionReduced(): boolean {
  const [isReduced, setIsReduced] = useState(lastKnownIsReduced);

  useEffect(() => {
    function updateSetting(isEnabled: boolean): void {
      lastKnownIsReduced = isEnabled;
      setIsReduced(isEnabled);
    }
    void AccessibilityInfo.isReduceMotionEnabled().then((isEnabled) => {
      if (isEnabled || lastKnownIsReduced) updateSetting(isEnabled);
    });
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', updateSetting);
    return () => subscription.remove();
  }, []);

  return isReduced;
}
