import { useDevice } from '../../hooks/useServices';
import { usePinStore } from '../../hooks/useStores';
import type { Point } from '../../services/api/types';
import { usePinActions } from './usePinActions';

export function usePinToggle(point: Point): { isPinned: boolean; togglePin: () => void } {
  const { haptics } = useDevice();
  const { pinPoint, unpinPoint } = usePinActions();
  const pin = usePinStore((state) => state.pins.find(({ pointId }) => pointId === point.id));

  function togglePin(): void {
    haptics.playLightImpact();
    void (pin ? unpinPoint(pin) : pinPoint(point));
  }

  return { isPinned: pin !== undefined, togglePin };
}
