import type { DisplayContext } from '../../lib/displayContext';
import { getLocalizedName, joinDetails } from '../../lib/format';
import { getPointSeverity, isImpassable, SEVERITY_RANK, sortWorstFirst } from '../../lib/severity';
import { isPointStale } from '../../lib/staleness';
import { formatTimestamp, toEpochMs } from '../../lib/time';
import type { Point } from '../../services/api/types';
import type { Pin } from '../../stores/pinStore';
import { describePoint, isPointRated } from '../points/describePoint';
import type { Headline } from './headline';

type HeadlinePin = Pick<Pin, 'point' | 'isAvailable'>;

function isProblem(point: Point, now: number): boolean {
  return SEVERITY_RANK[getPointSeverity(point, now)] < SEVERITY_RANK.unknown;
}

function formatProblemTitle(point: Point, { t, now }: DisplayContext): string {
  const { latestReading: reading, roadNo } = point;
  const isCritical = point.status === 'critical';
  switch (reading?.layer) {
    case 'flood':
      if (!isCritical) return t('home.headline.floodWatch', { roadNo });
      if (isPointStale(point, now)) {
        return t(isImpassable(point) ? 'home.headline.wasImpassable' : 'home.headline.wasFlooded', { roadNo });
      }
      return t(isImpassable(point) ? 'home.headline.impassable' : 'home.headline.flooded', { roadNo });
    case 'traffic':
      return t(isCritical ? 'home.headline.heavyTraffic' : 'home.headline.moderateTraffic', { roadNo });
    case 'air':
      if (isCritical) return t('home.headline.unhealthyAir', { roadNo });
      return t(reading.band === 'sensitive' ? 'home.headline.sensitiveAir' : 'home.headline.moderateAir', { roadNo });
    default:
      return t('home.headline.signFault', { roadNo });
  }
}

function buildPointHeadline(title: string, point: Point, context: DisplayContext): Headline {
  return {
    title,
    detail: joinDetails([getLocalizedName(point, context.language), describePoint(point, context).timeText]),
    target: { kind: 'point', pointId: point.id },
  };
}

/** The most important true statement about the pins, or null when no pin reports a condition. */
export function buildPinHeadline(pins: readonly HeadlinePin[], context: DisplayContext): Headline | null {
  const { t, language, now } = context;
  const ratedPins = pins.filter(({ point }) => isPointRated(point));
  const points = sortWorstFirst(
    ratedPins.filter(({ isAvailable }) => isAvailable).map(({ point }) => point),
    now,
  );
  const [worstPoint] = points;
  if (!worstPoint) return null;

  if (isProblem(worstPoint, now)) {
    const otherCount = points.filter((point) => isProblem(point, now)).length - 1;
    const headline = buildPointHeadline(formatProblemTitle(worstPoint, context), worstPoint, context);
    if (otherCount === 0) return headline;
    return { ...headline, detail: `${headline.detail}\n${t('home.headline.morePins', { count: otherCount })}` };
  }

  const unknownPins = ratedPins.filter(
    ({ point, isAvailable }) => !isAvailable || getPointSeverity(point, now) === 'unknown',
  );
  if (unknownPins.length > 0) {
    const title = t('home.headline.noRecentData', { count: unknownPins.length });
    return getPointSeverity(worstPoint, now) === 'unknown'
      ? buildPointHeadline(title, worstPoint, context)
      : { title, detail: t('points.pin.gone'), target: null };
  }

  const oldestReadAt = Math.min(...points.map(({ updatedAt }) => toEpochMs(updatedAt ?? now)));
  return {
    title: t('home.headline.allNormal'),
    detail: t('home.headline.oldestReading', { time: formatTimestamp(oldestReadAt, now, language) }),
    target: null,
  };
}
