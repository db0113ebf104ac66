import * as fc from 'fast-check';

import { THAILAND_REGION } from '../../../lib/region';
import { SEVERITY_RANK, type Severity } from '../../../lib/severity';
import {
  clusterItems,
  countVisibleIcons,
  excludeItem,
  getViewport,
  getWorstIcon,
  MAX_CLUSTER_COUNT,
  MIN_CLUSTER_SPACING_PX,
  type Viewport,
} from '../clusterItems';
import type { MapItem } from '../mapItem';

const PROPERTY_OPTIONS = { seed: 23, numRuns: 150 };
const NATIONAL_VIEWPORT = getViewport(THAILAND_REGION, 390, 620);

function createItem(id: string, overrides: Partial<MapItem> = {}): MapItem {
  return { id, lat: 14, lng: 100.5, severity: 'ok', ...overrides };
}

function isInViewport({ lat, lng }: MapItem, { south, west, north, east }: Viewport) {
  return lat >= south && lat <= north && lng >= west && lng <= east;
}

/** A phone or tablet viewport at any zoom, with items in and around it. */
const scenes = fc
  .record({
    latitude: fc.integer({ min: 600, max: 2000 }).map((value) => value / 100),
    longitude: fc.integer({ min: 9800, max: 10500 }).map((value) => value / 100),
    span: fc.integer({ min: -100, max: 40 }).map((exponent) => 2 ** (exponent / 10)),
    width: fc.integer({ min: 320, max: 1400 }),
    height: fc.integer({ min: 300, max: 1400 }),
    placements: fc.array(
      fc.tuple(
        fc.integer({ min: -100, max: 100 }),
        fc.integer({ min: -100, max: 100 }),
        fc.constantFrom(...(Object.keys(SEVERITY_RANK) as Severity[])),
      ),
      { maxLength: 300, size: 'max' },
    ),
  })
  .map(({ latitude, longitude, span, width, height, placements }) => ({
    viewport: getViewport({ latitude, longitude, latitudeDelta: span, longitudeDelta: span }, width, height),
    items: placements.map(([north, east, severity], index) =>
      createItem(String(index), {
        lat: latitude + (span * north) / 100,
        lng: longitude + (span * east) / 100,
        severity,
      }),
    ),
  }));

describe('clusterItems', () => {
  it('loses no item of the viewport', () => {
    fc.assert(
      fc.property(scenes, ({ items, viewport }) => {
        const members = new Set(clusterItems(items, viewport).flatMap((cluster) => cluster.items));
        expect(items.filter((item) => isInViewport(item, viewport) && !members.has(item))).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('repeats no item', () => {
    fc.assert(
      fc.property(scenes, ({ items, viewport }) => {
        const members = clusterItems(items, viewport).flatMap((cluster) => cluster.items);
        expect(new Set(members).size).toBe(members.length);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('counts the members of each cluster', () => {
    fc.assert(
      fc.property(scenes, ({ items, viewport }) =>
        clusterItems(items, viewport).every((cluster) => cluster.pointCount === cluster.items.length),
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('gives each cluster the icon of its worst member', () => {
    fc.assert(
      fc.property(scenes, ({ items, viewport }) =>
        clusterItems(items, viewport).every((cluster) => {
          const worstRank = Math.min(...cluster.items.map((item) => SEVERITY_RANK[item.severity]));
          return SEVERITY_RANK[getWorstIcon(cluster) as Severity] === worstRank;
        }),
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('keeps markers from overlapping', () => {
    fc.assert(
      fc.property(scenes, ({ items, viewport }) => {
        const clusters = clusterItems(items, viewport);
        const spacings = clusters.flatMap((first, index) =>
          clusters.slice(0, index).map((second) => Math.hypot(first.lat - second.lat, first.lng - second.lng)),
        );
        return spacings.every((spacing) => spacing / viewport.degreesPerPixel > MIN_CLUSTER_SPACING_PX - 0.01);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it.each([
    [390, 620],
    [1366, 1024],
  ])('stays under the marker limit with 24,000 items on a map of %d × %d', (width, height) => {
    const items = Array.from({ length: 24_000 }, (_, index) =>
      createItem(String(index), { lat: 12 + Math.floor(index / 160) / 50, lng: 99 + (index % 160) / 50 }),
    );
    const viewport = getViewport(
      { latitude: 13.8, longitude: 100.5, latitudeDelta: 1, longitudeDelta: 1 },
      width,
      height,
    );

    const { length } = clusterItems(items, viewport);

    expect(length).toBeGreaterThan(50);
    expect(length).toBeLessThanOrEqual(MAX_CLUSTER_COUNT);
  });

  it('keeps the same groups through a pan', () => {
    const items = Array.from({ length: 200 }, (_, index) =>
      createItem(String(index), { lat: 12 + ((index * 37) % 100) / 25, lng: 99.5 + ((index * 53) % 97) / 25 }),
    );
    const pannedViewport = getViewport({ ...THAILAND_REGION, latitude: 13.9, longitude: 100.7 }, 390, 620);

    expect(clusterItems(items, pannedViewport)).toEqual(clusterItems(items, NATIONAL_VIEWPORT));
  });

  it('counts an aggregate as the points that it stands for', () => {
    const items = [createItem('TH-14', { pointCount: 300 }), createItem('TH-15', { pointCount: 45 })];

    expect(clusterItems(items, NATIONAL_VIEWPORT)).toMatchObject([{ pointCount: 345 }]);
  });

  it('rejects a viewport without a scale', () => {
    expect(() => clusterItems([], { ...NATIONAL_VIEWPORT, degreesPerPixel: 0 })).toThrow('positive scale');
  });
});

describe('excludeItem', () => {
  it('leaves the other members of its cluster', () => {
    const selected = createItem('selected', { severity: 'critical' });
    const neighbor = createItem('neighbor', { lat: 14.01 });
    const clusters = clusterItems([selected, neighbor], NATIONAL_VIEWPORT);

    expect(excludeItem(clusters, selected, NATIONAL_VIEWPORT)).toEqual(clusterItems([neighbor], NATIONAL_VIEWPORT));
  });
});

describe('countVisibleIcons', () => {
  it('counts the points in view by icon, worst first', () => {
    const items = [
      createItem('normal-1'),
      createItem('normal-2', { lat: 18 }),
      createItem('flooded', { severity: 'critical' }),
      createItem('beyond-the-edge', { severity: 'warning', lat: NATIONAL_VIEWPORT.north + 0.1 }),
    ];

    expect(countVisibleIcons(clusterItems(items, NATIONAL_VIEWPORT), NATIONAL_VIEWPORT)).toEqual([
      { icon: 'critical', count: 1 },
      { icon: 'ok', count: 2 },
    ]);
  });
});
