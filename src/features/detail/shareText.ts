import type { DisplayContext } from '../../lib/displayContext';
import { getLocalizedName, joinDetails } from '../../lib/format';
import { formatFullTimestamp } from '../../lib/time';
import type { Point } from '../../services/api/types';
import { describePoint, formatPointLocation } from '../points/describePoint';

/** The point's road, kilometre, status and time. The time has its date, because a message is forwarded for days. */
export function buildShareText(point: Point, provinceName: string | null, context: DisplayContext): string {
  const { t, language } = context;
  const { statusLabel, valueText, hasReading, isStale } = describePoint(point, context);
  const { latestReading: reading, updatedAt } = point;
  const isStatusNew = hasReading && statusLabel !== null && !valueText.includes(statusLabel);
  const timeText =
    updatedAt &&
    t(isStale ? 'common.lastUpdated' : 'points.readAt', { time: formatFullTimestamp(updatedAt, language) });
  return [
    getLocalizedName(point, language),
    formatPointLocation(point, provinceName, t),
    joinDetails([isStatusNew && statusLabel, valueText]),
    joinDetails([timeText, reading?.layer === 'air' && reading.source, t('common.appName')]),
  ].join('\n');
}
