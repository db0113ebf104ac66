import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, SummaryCard } from '../../components/ui';
import { useLanguage } from '../../hooks/useLanguage';
import { useProvinceName } from '../../hooks/useOverview';
import { getLocalizedName, joinDetails } from '../../lib/format';
import type { Pin } from '../../stores/pinStore';
import { LAYER_ICONS } from '../points/layers';
import { usePinActions } from './usePinActions';

/** The card of a pin whose point has left the feed. It shows none of the old reading. */
export function UnavailablePinCard({ pin }: { pin: Pin }): ReactElement {
  const { t } = useTranslation();
  const name = getLocalizedName(pin.point, useLanguage());
  const provinceName = useProvinceName(pin.point.province);
  const { unpinPoint } = usePinActions();
  return (
    <SummaryCard
      icon={LAYER_ICONS[pin.layer].filled}
      tone="neutral"
      title={name}
      subtitle={joinDetails([pin.point.roadNo, provinceName])}
      value={t('points.pin.gone')}
      isMuted
    >
      <Button
        variant="secondary"
        icon="trash-outline"
        label={t('common.remove')}
        accessibilityLabel={t('points.pin.removeNamed', { name })}
        onPress={() => void unpinPoint(pin)}
      />
    </SummaryCard>
  );
}
