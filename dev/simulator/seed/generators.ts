import { roundToDigits } from '../curves';
import type { Curve, Installation, Layer, Point, PointProfile, Road, Site, SystemType } from '../model';
import { getRandomFraction, getRandomInteger, getRandomNumber } from '../random';
import { createPlaceName } from './placeNames';
import { createSite } from './siteTemplates';

const FLOODED_PROVINCE_CODES = new Set(['TH-14', 'TH-15', 'TH-17', 'TH-64', 'TH-34']);
const HAZY_LATITUDE = 17.5;
const CLEAN_LATITUDE = 11;

function createInstallation(idPrefix: string, road: Road, category: Layer | SystemType, index: number): Installation {
  const id = [idPrefix, road.provinceCode.slice('TH-'.length), road.roadNo.split('.').at(-1), index + 1].join('-');
  const { name, nameEn } = createPlaceName(id, category);
  const kilometer = roundToDigits(getRandomInteger(`${id}:kilometer`, 1, Math.floor(road.lengthKm * 20)) / 20, 2);
  return { id, name, nameEn: road.nameEn === null ? null : nameEn, road, kilometer };
}

/** The water rises and falls over two days. Outside the flooded provinces, most gauges stay dry. */
function createDepthCurve({ id, road }: Installation): Curve {
  const maximumCm = FLOODED_PROVINCE_CODES.has(road.provinceCode) ? 70 : 12;
  const peakCm = maximumCm * getRandomFraction(`${id}:peak`) ** 2;
  const peakHour = getRandomNumber(`${id}:hour`, -12, 12);
  return [-48, -36, -24, -12, -6, 0, 6, 12, 24, 36, 48].map((hour) => [
    hour,
    (peakCm * (1 + Math.cos((2 * Math.PI * (hour - peakHour)) / 48))) / 2,
  ]);
}

function getTypicalPm25({ start: [lat] }: Road): number {
  if (lat > HAZY_LATITUDE) return 52;
  return lat < CLEAN_LATITUDE ? 7 : 22;
}

function createProfile(installation: Installation, layer: Layer): PointProfile {
  const { id, name, road } = installation;
  switch (layer) {
    case 'traffic':
      return { layer, peakTotal: getRandomInteger(id, 250, 1600) };
    case 'flood':
      return { layer, depthCurve: createDepthCurve(installation), closureDepthCm: getRandomInteger(id, 25, 50) };
    case 'air':
      return {
        layer,
        pm25AtSeeding: getTypicalPm25(road) * getRandomNumber(id, 0.6, 1.5),
        stationName: road.district ?? name,
        source: 'Air4Thai',
      };
    case 'vms':
      return { layer, isWorking: getRandomFraction(id) > 0.12 };
    case 'signal':
      return { layer, isAdaptive: getRandomFraction(id) < 0.4 };
    case 'lighting': {
      const circuitCount = getRandomInteger(id, 1, 4);
      return { layer, circuitCount, lampCount: circuitCount * getRandomInteger(`${id}:lamps`, 8, 22) };
    }
  }
}

/** The result depends only on the arguments. `index` tells apart the points of one layer on one road. */
export function generatePoint(road: Road, layer: Layer, index: number): Point {
  const installation = createInstallation(layer, road, layer, index);
  return { ...installation, ...createProfile(installation, layer) };
}

/** The result depends only on the arguments. `index` tells apart the sites of one road. */
export function generateSite(road: Road, systemType: SystemType, index: number): Site {
  return createSite(createInstallation('site', road, systemType, index), systemType);
}
