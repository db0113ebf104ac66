import { DAY_MS, HOUR_MS, MINUTE_MS } from '../curves';
import type { Point } from '../model';
import { createStormOutages, listOutages } from '../outages';
import { createReadingRows } from '../readings';
import { SEED_INVENTORY } from '../seed';

const { points, sites } = SEED_INVENTORY;
const seededAtMs = Date.parse('2025-10-15T11:05:00Z');
const seedPeriod = { seededAtMs, fromMs: -Infinity, toMs: seededAtMs };

function getPoint(id: string): Point {
  return points.find((point) => point.id === id) as Point;
}

describe('the inventory', () => {
  it('has no repeated point id', () => {
    expect(new Set(points.map(({ id }) => id)).size).toBe(points.length);
  });

  it('puts every point and site within the length of its road', () => {
    expect([...points, ...sites].filter(({ kilometer, road }) => kilometer > road.lengthKm)).toEqual([]);
  });

  it.each(['A1', 'A2', 'A3', 'A4'])('has all nine system types in area %s', (areaCode) => {
    const systemTypes = sites.filter(({ road }) => road.areaCode === areaCode).map(({ systemType }) => systemType);
    expect(new Set(systemTypes).size).toBe(9);
  });
});

describe('createReadingRows', () => {
  it('gives the same readings however the period is divided', () => {
    const middleMs = seededAtMs + 7 * MINUTE_MS;
    const toMs = seededAtMs + 5 * HOUR_MS;
    for (const point of points.filter(({ layer }) => layer !== 'vms')) {
      expect([
        ...createReadingRows(point, { seededAtMs, fromMs: seededAtMs, toMs: middleMs }),
        ...createReadingRows(point, { seededAtMs, fromMs: middleMs, toMs }),
      ]).toEqual(createReadingRows(point, { seededAtMs, fromMs: seededAtMs, toMs }));
    }
  });

  it('reports no traffic for the hour in progress', () => {
    const rows = createReadingRows(getPoint('wat-kamphaeng-traffic'), seedPeriod);
    expect(rows.at(-1)?.hour_start).toEqual(new Date('2025-10-15T10:00:00Z'));
  });

  it('splits each total into vehicle types that add up to it', () => {
    const rows = createReadingRows(getPoint('ban-khok-traffic'), seedPeriod);
    const sums = rows.map((row) => Object.values(row.by_type as object).reduce((sum, count) => sum + count, 0));
    expect(sums).toEqual(rows.map((row) => row.total));
  });

  it('reports nothing for a silent point', () => {
    expect(createReadingRows(getPoint('hua-wiang-flood'), seedPeriod)).toEqual([]);
  });

  it('keeps the impassable flood impassable a month later', () => {
    const rows = createReadingRows(getPoint('bang-ban-flood'), { ...seedPeriod, toMs: seededAtMs + 30 * DAY_MS });
    expect(new Set(rows.map((row) => row.passable))).toEqual(new Set([false]));
  });
});

describe('outages', () => {
  const listFailedIds = (elapsedMs: number) => [...listOutages(sites, elapsedMs).keys()];

  it('adds outages after the start', () => {
    expect(listFailedIds(10 * MINUTE_MS).length).toBeGreaterThan(listFailedIds(0).length);
  });

  it('ends the added outages within 20 minutes', () => {
    expect(listFailedIds(20 * MINUTE_MS)).toEqual(listFailedIds(0));
  });

  it('takes every device of some sites offline in a storm', () => {
    const outages = createStormOutages(sites, 0);
    const failedSites = sites.filter((site) => [...site.equipment, ...site.cameras].every(({ id }) => outages.has(id)));
    expect(failedSites.length).toBeGreaterThan(1);
  });
});
