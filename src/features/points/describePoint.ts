import type { TFunction } from 'i18next';

import type { DisplayContext } from '../../lib/displayContext';
import { formatKilometerPost, joinDetails } from '../../lib/format';
import { getPointSeverity, type Severity } from '../../lib/severity';
import { isPointStale } from '../../lib/staleness';
import { formatTimestamp } from '../../lib/time';
import type { Point } from '../../services/api/types';
import type { Tone } from '../../theme';
import { describeReading, type ReadingText } from './describeReading';

export interface PointDisplay extends ReadingText {
  tone: Tone;
  isStale: boolean;
  hasReading: boolean;
}

const SEVERITY_TONES: Record<Severity, Tone> = {
  critical: 'critical',
  staleFlood: 'neutral',
  fault: 'critical',
  warning: 'warning',
  unknown: 'neutral',
  ok: 'ok',
};

/** False where the reading rates nothing as good or bad: inventory, and traffic without a usual peak. */
export function isPointRated({ latestReading: reading }: Point): boolean {
  if (reading?.layer === 'traffic') return reading.trafficLevel !== null;
  return reading?.layer !== 'signal' && reading?.layer !== 'lighting';
}

export function getPointTone(point: Point, now: number): Tone {
  const severity = getPointSeverity(point, now);
  return severity === 'ok' && !isPointRated(point) ? 'accent' : SEVERITY_TONES[severity];
}

/** The words and tone of a point on any card or row. A stale point keeps its words and turns grey. */
export function describePoint(point: Point, context: DisplayContext): PointDisplay {
  const { t, language, now } = context;
  const { latestReading: reading, updatedAt } = point;
  const tone = getPointTone(point, now);

  if (reading === null) {
    const message = t('common.unavailable');
    const text = { statusLabel: t('points.noData'), valueText: message, timeText: null, summaryText: message };
    return { ...text, tone, isStale: false, hasReading: false };
  }

  const text = describeReading(reading, context);
  if (updatedAt === null || !isPointStale(point, now)) return { ...text, tone, isStale: false, hasReading: true };

  const timeText = joinDetails([
    reading.layer === 'air' && reading.source,
    t('common.lastUpdated', { time: formatTimestamp(updatedAt, now, language) }),
  ]);
  return { ...text, timeText, summaryText: timeText, tone, isStale: true, hasReading: true };
}

/** "อย.4005 · km 12+500 · Ayutthaya", without the parts that are missing. */
export function formatPointLocation(
  { roadNo, kilometer }: Pick<Point, 'roadNo' | 'kilometer'>,
  provinceName: string | null | undefined,
  t: TFunction,
): string {
  const post = kilometer !== null && t('common.kilometer', { post: formatKilometerPost(kilometer) });
  return joinDetails([roadNo, post, provinceName]);
}
