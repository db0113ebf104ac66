import type { ReactElement } from 'react';

import { Typography } from '../../components/ui';
import { useDisplayContext } from '../../hooks/useDisplayContext';
import type { LightingSummary, Point, SignalSummary, SignSummary } from '../../services/api/types';
import { describePoint } from '../points/describePoint';
import { LAYER_ICONS } from '../points/layers';
import { ConditionCard } from './ConditionCard';
import { ReadingTime } from './ReadingTime';

interface EquipmentCardProps {
  point: Point;
  reading: SignSummary | SignalSummary | LightingSummary;
}

/** The condition of a sign, signal or lighting cabinet. These layers have no history. */
export function EquipmentCard({ point, reading }: EquipmentCardProps): ReactElement {
  const context = useDisplayContext();
  const { t } = context;
  const { statusLabel, valueText, tone } = describePoint(point, context);
  return (
    <ConditionCard
      caption={t(`points.kind.${point.layer}`)}
      icon={LAYER_ICONS[point.layer].filled}
      tone={tone}
      title={statusLabel ?? valueText}
    >
      {reading.layer === 'vms' && (
        <>
          {!reading.working && <Typography tone={tone}>{t('points.sign.notWorkingNote')}</Typography>}
          <ReadingTime readAt={reading.checkedAt} labelKey="points.sign.checkedAt" tone={tone} />
        </>
      )}
      {reading.layer === 'signal' && (
        <Typography>{t(reading.adaptive ? 'points.signal.adaptiveNote' : 'points.signal.fixedNote')}</Typography>
      )}
      {reading.layer === 'lighting' && (
        <>
          {reading.circuitCount !== null && (
            <Typography variant="title" tone={tone}>
              {t('points.lighting.circuits', { count: reading.circuitCount })}
            </Typography>
          )}
          <Typography>{t('points.lighting.note')}</Typography>
        </>
      )}
    </ConditionCard>
  );
}
