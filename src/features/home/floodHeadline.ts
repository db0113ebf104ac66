import type { DisplayContext } from '../../lib/displayContext';
import { getLocalizedName, joinDetails } from '../../lib/format';
import { isReadingStale } from '../../lib/staleness';
import { formatTimestamp, toEpochMs } from '../../lib/time';
import type { ProvinceOverview } from '../../services/api/types';
import { listFloodedProvinces } from '../flood/floodedProvinces';
import type { Headline } from './headline';

function findLatestTime(times: readonly (string | null)[]): number | null {
  const epochTimes = times.filter((time) => time !== null).map(toEpochMs);
  return epochTimes.length > 0 ? Math.max(...epochTimes) : null;
}

function formatReadingTime(readAt: number | null, { t, language, now }: DisplayContext): string | null {
  if (readAt === null) return null;
  const time = formatTimestamp(readAt, now, language);
  return t(isReadingStale(readAt, now) ? 'common.lastUpdated' : 'home.headline.latestReading', { time });
}

/** One current reading must not vouch for the provinces whose gauges are all silent, so those are counted. */
function buildNoFloodHeadline(overview: readonly ProvinceOverview[], context: DisplayContext): Headline {
  const { t, now } = context;
  const readAt = findLatestTime(overview.map(({ latestFloodReadAt }) => latestFloodReadAt));
  const isCurrent = readAt !== null && !isReadingStale(readAt, now);
  const staleProvinceCount = overview.filter(
    ({ pointCounts, latestFloodReadAt }) =>
      pointCounts.flood > 0 && (latestFloodReadAt === null || isReadingStale(latestFloodReadAt, now)),
  ).length;
  const coverage =
    isCurrent && staleProvinceCount > 0
      ? t('home.headline.staleProvinces', { count: staleProvinceCount })
      : t('home.headline.nationwide');

  return {
    title: t(isCurrent ? 'home.headline.noFlooding' : 'home.headline.noRecentReadings'),
    detail: joinDetails([coverage, formatReadingTime(readAt, context)]),
    target: { kind: 'floodList' },
  };
}

/** The state of flooding nationwide. Stale floods still count, and stale data gives no all-clear. */
export function buildFloodHeadline(overview: readonly ProvinceOverview[], context: DisplayContext): Headline {
  const { t, language, now } = context;
  const floods = listFloodedProvinces(overview, now);
  const [worstFlood] = floods;

  if (!worstFlood) return buildNoFloodHeadline(overview, context);

  const floodedCount = floods.reduce((sum, flood) => sum + flood.floodedCount, 0);
  const staleCount = floods.reduce((sum, flood) => sum + flood.staleCount, 0);
  const readAt = findLatestTime(floods.flatMap(({ province }) => province.floodedReadTimes));
  const isOneProvince = floods.length === 1;
  const provinces = isOneProvince
    ? t('home.headline.inProvince', { name: getLocalizedName(worstFlood.province, language) })
    : t('home.headline.inProvinces', { provinceCount: floods.length });
  return {
    title: t('home.headline.floodedPoints', { count: floodedCount, provinces }),
    detail: joinDetails([
      formatReadingTime(readAt, context),
      staleCount > 0 && t('home.headline.notRecentlyUpdated', { staleCount }),
    ]),
    target: isOneProvince ? { kind: 'province', provinceCode: worstFlood.province.code } : { kind: 'floodList' },
  };
}
