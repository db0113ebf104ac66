import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, ListItem, showToast } from '../../components/ui';
import { usePinStore } from '../../hooks/useStores';

export function ClearPinsItem(): ReactElement {
  const { t } = useTranslation();
  const pinCount = usePinStore((state) => state.pins.length);
  const clearPins = usePinStore((state) => state.clearPins);
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmClear(): Promise<void> {
    setIsConfirming(false);
    const isCleared = await clearPins();
    showToast(
      isCleared ? { message: t('settings.pinsCleared') } : { tone: 'warning', message: t('points.pin.saveFailed') },
    );
  }

  if (pinCount === 0) {
    return <ListItem icon="trash" tone="neutral" title={t('settings.clearPins')} subtitle={t('settings.noPins')} />;
  }
  return (
    <>
      <ListItem
        icon="trash"
        tone="critical"
        title={t('settings.clearPins')}
        subtitle={t('settings.pinCount', { count: pinCount })}
        hasChevron
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('settings.clearPinsTitle')}
        message={t('settings.clearPinsMessage', { count: pinCount })}
        confirmLabel={t('settings.clearPinsConfirm')}
        onConfirm={() => void confirmClear()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
