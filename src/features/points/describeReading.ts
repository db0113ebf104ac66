import type { TFunction } from 'i18next';

import type { DisplayContext } from '../../lib/displayContext';
import { formatNumber, joinDetails } from '../../lib/format';
import { formatTimestamp, HOUR_MS, toEpochMs } from '../../lib/time';
import type { AirSummary, FloodSummary, LatestReading, TrafficSummary } from '../../services/api/types';

export interface ReadingText {
  /** The badge's word. Null for a traffic count without a usual peak to compare with. */
  statusLabel: string | null;
  /** A card's main line: "Flooded, 42 cm, rising". */
  valueText: string;
  /** A card's time line: "Read at 17:55". Null for signals and lighting. */
  timeText: string | null;
  /** A row's second line: "42 cm · 17:55". */
  summaryText: string;
}

export function formatWaterDepth(waterCm: number, t: TFunction): string {
  return t('points.flood.depth', { value: formatNumber(waterCm) });
}

function describeTraffic(reading: TrafficSummary, { t, language, now }: DisplayContext): ReadingText {
  const hourEnd = formatTimestamp(toEpochMs(reading.hourStart) + HOUR_MS, now, language);
  const valueText = t('points.traffic.perHour', { value: formatNumber(reading.total) });
  return {
    statusLabel: reading.trafficLevel && t(`points.traffic.level.${reading.trafficLevel}`),
    valueText,
    timeText: t('points.readAt', { time: hourEnd }),
    summaryText: joinDetails([valueText, hourEnd]),
  };
}

function getFloodConditionLabel({ level, passable }: FloodSummary, t: TFunction): string {
  if (level === 'flooded' && passable === true) return t('points.flood.floodedButPassable');
  if (level !== 'flooded' && passable === false) return t('points.flood.impassable');
  return t(`points.flood.level.${level}`);
}

function describeFlood(reading: FloodSummary, { t, language, now }: DisplayContext): ReadingText {
  const { level, passable, waterCm, trend } = reading;
  const time = formatTimestamp(reading.readAt, now, language);
  const timeText = t('points.readAt', { time });
  const depth = waterCm === null ? null : formatWaterDepth(waterCm, t);
  const isTrendRelevant = trend !== null && (level !== 'normal' || trend !== 'steady');
  const valueParts = [getFloodConditionLabel(reading, t), depth, isTrendRelevant && t(`points.flood.trend.${trend}`)];
  return {
    statusLabel: passable === false ? t('points.flood.impassable') : t(`points.flood.level.${level}`),
    valueText: valueParts.filter(Boolean).join(t('points.listSeparator')),
    timeText,
    summaryText: depth ? joinDetails([depth, time]) : timeText,
  };
}

function describeAir(reading: AirSummary, { t, language, now }: DisplayContext): ReadingText {
  const time = formatTimestamp(reading.measuredAt, now, language);
  const aqi = t('points.air.aqi', { value: reading.aqi });
  return {
    statusLabel: reading.band === 'sensitive' ? t('points.air.sensitiveShort') : t(`points.air.band.${reading.band}`),
    valueText: joinDetails([aqi, t('points.air.concentration', { value: formatNumber(reading.pm25, 1) })]),
    timeText: joinDetails([reading.source, time]),
    summaryText: joinDetails([aqi, `${reading.source} ${time}`]),
  };
}

/** Words a reading as if it were current. `describePoint` applies its age. */
export function describeReading(reading: LatestReading, context: DisplayContext): ReadingText {
  const { t, language, now } = context;
  switch (reading.layer) {
    case 'traffic':
      return describeTraffic(reading, context);
    case 'flood':
      return describeFlood(reading, context);
    case 'air':
      return describeAir(reading, context);
    case 'vms': {
      const timeText = t('points.sign.checkedAt', { time: formatTimestamp(reading.checkedAt, now, language) });
      return {
        statusLabel: t(reading.working ? 'points.sign.working' : 'points.sign.notWorking'),
        valueText: t(reading.working ? 'points.sign.isWorking' : 'points.sign.isNotWorking'),
        timeText,
        summaryText: timeText,
      };
    }
    case 'signal':
      return {
        statusLabel: t(reading.adaptive ? 'points.signal.adaptive' : 'points.signal.fixed'),
        valueText: t(reading.adaptive ? 'points.signal.adaptiveSummary' : 'points.signal.fixedSummary'),
        timeText: null,
        summaryText: t('points.kind.signal'),
      };
    case 'lighting': {
      const lamps = t('points.lighting.lamps', { count: reading.lampCount });
      const circuits =
        reading.circuitCount === null ? null : t('points.lighting.circuits', { count: reading.circuitCount });
      return {
        statusLabel: lamps,
        valueText: joinDetails([lamps, circuits]),
        timeText: null,
        summaryText: circuits ?? t('points.lighting.cabinet'),
      };
    }
  }
}
