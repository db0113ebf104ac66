import { hashKey, type QueryKey } from '@tanstack/react-query';
import type { Layer } from '../api/types';

export interface PointFilter {
  layers?: Layer[];
  province?: string;
  roadNo?: string;
  /** Web Mercator tile as z/x/y. */
  tile?: string;
}

export const queryKeys = {
  publicResources: ['public'],
  overview: ['public', 'overview'],
  pointLists: ['public', 'points'],
  pointList: (filter: PointFilter): QueryKey => ['public', 'points', filter],
  pinLists: ['pins'],
  pins: (pointIds: string[]): QueryKey => ['pins', pointIds],
  points: ['public', 'point'],
  point: (pointId: string): QueryKey => ['public', 'point', pointId],
  pointDetail: (layer: Layer, pointId: string): QueryKey => ['public', 'detail', layer, pointId],
  roads: ['public', 'road'],
  road: (roadNo: string): QueryKey => ['public', 'road', roadNo],
  searches: ['public', 'search'],
  search: (text: string): QueryKey => ['public', 'search', text],
  staffResources: ['staff'],
  staffResource: (userId: string | null, key: QueryKey): QueryKey => ['staff', userId, ...key],
} as const;

export const NATIONAL_FLOOD_FILTER: PointFilter = { layers: ['flood'] };
export const NATIONAL_FLOOD_KEY = queryKeys.pointList(NATIONAL_FLOOD_FILTER);

export function isSameKey(first: QueryKey, second: QueryKey): boolean {
  return hashKey(first) === hashKey(second);
}
