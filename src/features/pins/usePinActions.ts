import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/ui';
import { useLanguage } from '../../hooks/useLanguage';
import { usePinStore } from '../../hooks/useStores';
import { getLocalizedName } from '../../lib/format';
import type { Point } from '../../services/api/types';
import { PIN_LIMIT, type Pin } from '../../stores/pinStore';

interface PinActions {
  pinPoint: (point: Point) => Promise<void>;
  /** Offers Undo, which restores the pin to its position. */
  unpinPoint: (pin: Pin) => Promise<void>;
}

/** The pin store's actions, with a toast for each outcome. */
export function usePinActions(): PinActions {
  const { t } = useTranslation();
  const language = useLanguage();
  const addPin = usePinStore((state) => state.addPin);
  const removePin = usePinStore((state) => state.removePin);
  const restorePin = usePinStore((state) => state.restorePin);

  return useMemo(() => {
    function showFailure(failure: 'limitReached' | 'saveFailed'): void {
      showToast({ tone: 'warning', message: t(`points.pin.${failure}`, { limit: PIN_LIMIT }) });
    }

    async function pinPoint(point: Point): Promise<void> {
      const result = await addPin(point);
      if (result === 'added') showToast({ message: t('points.pin.added') });
      else showFailure(result);
    }

    async function undoRemoval(pin: Pin): Promise<void> {
      const result = await restorePin(pin);
      if (result !== 'added') showFailure(result);
    }

    async function unpinPoint(pin: Pin): Promise<void> {
      if (!(await removePin(pin.pointId))) return showFailure('saveFailed');
      showToast({
        message: t('points.pin.removed', { name: getLocalizedName(pin.point, language) }),
        action: { label: t('common.undo'), onPress: () => void undoRemoval(pin) },
      });
    }

    return { pinPoint, unpinPoint };
  }, [t, language, addPin, removePin, restorePin]);
}
