import * as fc from 'fast-check';

import type { Coordinates } from '../geo';
import { listRegionTiles, listTileBlock } from '../tiles';

const PROPERTY_OPTIONS = { seed: 22, numRuns: 2000 };
const DEGREE = Math.PI / 180;

/** Uniform, unlike `fc.double`, which favours values near 0. */
function createUniformNumber(min: number, max: number) {
  return fc.integer({ min: 0, max: 1_000_000 }).map((step) => min + ((max - min) * step) / 1_000_000);
}

/** The position at a fractional zoom-9 tile column and row. */
function getTilePosition(column: number, row: number): Coordinates {
  return { lat: Math.atan(Math.sinh(Math.PI * (1 - row / 256))) / DEGREE, lng: (column / 512) * 360 - 180 };
}

function isInTile({ lat, lng }: Coordinates, tile: string) {
  const [, column = NaN, row = NaN] = tile.split('/').map(Number);
  const northWest = getTilePosition(column, row);
  const southEast = getTilePosition(column + 1, row + 1);
  return lat <= northWest.lat && lat >= southEast.lat && lng >= northWest.lng && lng <= southEast.lng;
}

function getDestination(start: Coordinates, bearing: number, distanceKm: number): Coordinates {
  const angle = distanceKm / 6371;
  const startLatitude = start.lat * DEGREE;
  const latitude = Math.asin(
    Math.sin(startLatitude) * Math.cos(angle) + Math.cos(startLatitude) * Math.sin(angle) * Math.cos(bearing),
  );
  const longitudeDelta = Math.atan2(
    Math.sin(bearing) * Math.sin(angle) * Math.cos(startLatitude),
    Math.cos(angle) - Math.sin(startLatitude) * Math.sin(latitude),
  );
  return { lat: latitude / DEGREE, lng: start.lng + longitudeDelta / DEGREE };
}

describe('listTileBlock', () => {
  it('lists the four tiles around the nearest corner', () => {
    expect(listTileBlock({ lat: 14.372, lng: 100.487 })).toEqual(['9/398/234', '9/399/234', '9/398/235', '9/399/235']);
  });

  it('always covers the 20 km circle', () => {
    const position = fc.record({ lat: createUniformNumber(4, 22), lng: createUniformNumber(96, 107) });
    const distance = fc.oneof(fc.constant(20), createUniformNumber(0, 20));
    fc.assert(
      fc.property(position, createUniformNumber(0, 2 * Math.PI), distance, (center, bearing, distanceKm) => {
        const destination = getDestination(center, bearing, distanceKm);
        return listTileBlock(center).some((tile) => isInTile(destination, tile));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('gives two positions in one cell identical tiles in identical order', () => {
    const corner = fc.tuple(fc.integer({ min: 392, max: 408 }), fc.integer({ min: 223, max: 251 }));
    const offset = fc.tuple(createUniformNumber(-0.4999, 0.4999), createUniformNumber(-0.4999, 0.4999));
    fc.assert(
      fc.property(corner, offset, offset, ([column, row], firstOffset, secondOffset) => {
        const first = getTilePosition(column + firstOffset[0], row + firstOffset[1]);
        const second = getTilePosition(column + secondOffset[0], row + secondOffset[1]);
        expect(listTileBlock(first)).toEqual(listTileBlock(second));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it.each([
    [90, 180],
    [-90, -180],
  ])('lists only existing tiles at %d°, %d°', (lat, lng) => {
    const indexes = listTileBlock({ lat, lng }).flatMap((tile) => tile.split('/').slice(1).map(Number));

    expect(indexes).toHaveLength(4);
    expect(indexes.filter((index) => index < 0 || index > 511)).toEqual([]);
  });
});

describe('listRegionTiles', () => {
  const region = { latitude: 14.3, longitude: 100.55, latitudeDelta: 0.1, longitudeDelta: 0.1 };

  it('lists each tile that the region intersects', () => {
    expect(listRegionTiles(region, 4)).toEqual(['9/398/235', '9/399/235']);
  });

  it('returns null for a region of too many tiles', () => {
    expect(listRegionTiles(region, 1)).toBeNull();
  });
});
