import type { TFunction } from 'i18next';

import type { IconName } from '../../components/ui';
import type { DisplayContext } from '../../lib/displayContext';
import { formatKilometerPost, getLocalizedName, joinDetails } from '../../lib/format';
import { formatTimestamp } from '../../lib/time';
import type { Point } from '../../services/api/types';
import type { Tone } from '../../theme';
import { describePoint } from '../points/describePoint';
import { FLOOD_CONDITIONS, type FloodCounts, type FloodVerdict, type HazardVerdict } from './floodVerdict';

interface VerdictDisplay {
  tone: Tone;
  icon: IconName;
  title: string;
  message: string;
}

/** A verdict is read in a few seconds, and the list below it has the rest. */
const MAX_LISTED_CONDITIONS = 2;

/** Counts the worst conditions: "1 on watch · 2 without recent data". */
function formatCounts(counts: FloodCounts, t: TFunction): string {
  return joinDetails(
    FLOOD_CONDITIONS.filter((condition) => counts[condition] > 0)
      .slice(0, MAX_LISTED_CONDITIONS)
      .map((condition) => t(`road.verdict.count.${condition}`, { count: counts[condition] })),
  );
}

/** "km 12+500", or the point's name where it has no kilometre. */
export function formatHazardLocation(point: Point, { t, language }: DisplayContext): string {
  if (point.kilometer === null) return getLocalizedName(point, language);
  return t('common.kilometer', { post: formatKilometerPost(point.kilometer) });
}

function describeHazard(
  { hazard, point, counts }: HazardVerdict,
  context: DisplayContext,
): Omit<VerdictDisplay, 'title'> {
  const { t } = context;
  const { tone, isStale, summaryText } = describePoint(point, context);
  const otherCounts = formatCounts({ ...counts, [hazard]: counts[hazard] - 1, normal: 0 }, t);
  const others = otherCounts && `\n${t('road.verdict.others', { counts: otherCounts })}`;
  return { tone, icon: isStale ? 'time-outline' : 'water', message: summaryText + others };
}

/** Words a verdict. The caller words a hazard's title, which depends on whether it is on this road or nearby. */
export function describeFloodVerdict(
  verdict: FloodVerdict,
  formatHazardTitle: (verdict: HazardVerdict) => string,
  context: DisplayContext,
): VerdictDisplay {
  const { t, language, now } = context;
  switch (verdict.kind) {
    case 'hazard':
      return { ...describeHazard(verdict, context), title: formatHazardTitle(verdict) };
    case 'unknown':
      return {
        tone: 'neutral',
        icon: 'time-outline',
        title: t(verdict.counts.normal > 0 ? 'road.verdict.partlyUnknown' : 'road.verdict.unknown'),
        message: formatCounts(verdict.counts, t),
      };
    case 'normal':
      return {
        tone: 'ok',
        icon: 'checkmark-circle',
        title: t('road.verdict.normal'),
        message: joinDetails([
          t('road.verdict.allNormal', { count: verdict.pointCount }),
          t('points.readAt', { time: formatTimestamp(verdict.oldestReadAt, now, language) }),
        ]),
      };
    case 'noFloodPoints':
    case 'notLoaded':
      return {
        tone: 'neutral',
        icon: 'help-circle-outline',
        title: t(`road.verdict.${verdict.kind}`),
        message: t(`road.verdict.${verdict.kind}Hint`),
      };
  }
}

/** "อย.4005 impassable at km 12+500", for where the road is not already named. */
export function formatNamedRoadHazard({ hazard, point }: HazardVerdict, context: DisplayContext): string {
  const location = formatHazardLocation(point, context);
  return context.t(`road.verdict.namedRoad.${hazard}`, { roadNo: point.roadNo, location });
}
