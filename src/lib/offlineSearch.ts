import type { Point, Province, Road, SearchResults } from '../services/api/types';
import { groupBy } from './groupBy';

const MAX_GROUP_SIZE = 40;

interface SearchEntry<Item> {
  item: Item;
  text: string;
}

export interface OfflineSearchIndex {
  roads: SearchEntry<Road>[];
  provinces: SearchEntry<Province>[];
  places: SearchEntry<Point>[];
}

export function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .replace(/[\s.]/g, '')
    .replace(/[๐-๙]/g, (digit) => String(digit.charCodeAt(0) - '๐'.charCodeAt(0)));
}

function createEntry<Item>(item: Item, fields: (string | null)[]): SearchEntry<Item> {
  // The separator keeps a match from spanning two fields.
  return { item, text: normalizeText(fields.join('\0')) };
}

/** Indexes what the phone has cached. A road that is known only from its points has no name. */
export function createOfflineSearchIndex(points: Point[], roads: Road[], provinces: Province[]): OfflineSearchIndex {
  const roadsByNumber = new Map<string, Road>();
  for (const [roadNo, roadPoints] of groupBy(points, (point) => point.roadNo)) {
    const provinceCodes = [...new Set(roadPoints.map((point) => point.province))];
    roadsByNumber.set(roadNo, {
      roadNo,
      name: null,
      nameEn: null,
      provinces: provinceCodes,
      pointCount: roadPoints.length,
    });
  }
  for (const road of roads) roadsByNumber.set(road.roadNo, road);

  return {
    roads: [...roadsByNumber.values()].map((road) => createEntry(road, [road.roadNo, road.name, road.nameEn])),
    provinces: provinces.map((province) => createEntry(province, [province.name, province.nameEn])),
    places: points.map((point) => createEntry(point, [point.name, point.nameEn, point.district])),
  };
}

export function searchOfflineIndex(index: OfflineSearchIndex, searchText: string): SearchResults {
  const normalizedText = normalizeText(searchText);
  const findMatches = <Item>(entries: SearchEntry<Item>[]): Item[] =>
    entries
      .filter(({ text }) => normalizedText !== '' && text.includes(normalizedText))
      .slice(0, MAX_GROUP_SIZE)
      .map(({ item }) => item);
  return {
    roads: findMatches(index.roads),
    provinces: findMatches(index.provinces),
    places: findMatches(index.places),
  };
}
