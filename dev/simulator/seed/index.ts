import type { Inventory, Layer, Point, Road, Site, SystemType } from '../model';
import { getRandomInteger } from '../random';
import { FIXED_POINTS } from './fixedPoints';
import { FIXED_SITES } from './fixedSites';
import { generatePoint, generateSite } from './generators';
import { ROADS } from './roads';
import { SYSTEM_TYPES } from './siteTemplates';

const ROADS_WITHOUT_GENERATED_DATA = new Set(['อย.4005', 'ส.013', 'พบ.4008']);
const SITES_PER_ROAD = 3;

const POINT_COUNT_RANGES: Record<Layer, [minimum: number, maximum: number]> = {
  traffic: [1, 2],
  flood: [1, 4],
  air: [0, 1],
  vms: [0, 1],
  signal: [0, 2],
  lighting: [4, 12],
};

function generateRoadPoints(road: Road): Point[] {
  return Object.entries(POINT_COUNT_RANGES).flatMap(([layer, [minimum, maximum]]) => {
    const length = getRandomInteger(`${road.roadNo}:${layer}`, minimum, maximum);
    return Array.from({ length }, (_, index) => generatePoint(road, layer as Layer, index));
  });
}

/** Consecutive roads continue one cycle through the system types, so every area has all nine. */
function generateRoadSites(road: Road, roadIndex: number): Site[] {
  return Array.from({ length: SITES_PER_ROAD }, (_, index) => {
    const systemType = SYSTEM_TYPES[(roadIndex * SITES_PER_ROAD + index) % SYSTEM_TYPES.length] as SystemType;
    return generateSite(road, systemType, index);
  });
}

const populatedRoads = ROADS.filter((road) => !ROADS_WITHOUT_GENERATED_DATA.has(road.roadNo));

export const SEED_INVENTORY: Inventory = {
  roads: ROADS,
  points: [...FIXED_POINTS, ...populatedRoads.flatMap(generateRoadPoints)],
  sites: [...FIXED_SITES, ...populatedRoads.flatMap(generateRoadSites)],
};
