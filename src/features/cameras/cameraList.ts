import type { TFunction } from 'i18next';

import { joinDetails } from '../../lib/format';
import { groupBy } from '../../lib/groupBy';
import type { Camera } from '../../services/api/types';

export interface RoadCameraCount {
  roadNo: string;
  cameraCount: number;
  offlineCount: number;
}

interface PageRange {
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
}

/** Roads with the most offline cameras come first. */
export function countCamerasByRoad(cameras: readonly Camera[]): RoadCameraCount[] {
  return Array.from(
    groupBy(cameras, (camera) => camera.roadNo),
    ([roadNo, roadCameras]) => ({
      roadNo,
      cameraCount: roadCameras.length,
      offlineCount: roadCameras.filter((camera) => !camera.online).length,
    }),
  ).sort((first, second) => second.offlineCount - first.offlineCount);
}

/** Returns the road number when every camera is on the same road. */
export function findSharedRoad(cameras: readonly Camera[]): string | null {
  const roadNo = cameras[0]?.roadNo ?? null;
  return cameras.every((camera) => camera.roadNo === roadNo) ? roadNo : null;
}

export function summarizeCameras(cameras: readonly Camera[], t: TFunction): string {
  const online = cameras.filter((camera) => camera.online).length;
  return joinDetails([findSharedRoad(cameras), t('cameras.wall.onlineCount', { online, total: cameras.length })]);
}

/** Returns the page that holds `index`, or the last page when the list has become shorter. */
export function getPageRange(index: number, pageSize: number, itemCount: number): PageRange {
  const clampedIndex = Math.max(0, Math.min(index, itemCount - 1));
  const startIndex = clampedIndex - (clampedIndex % pageSize);
  return { startIndex, endIndex: Math.min(startIndex + pageSize, itemCount) };
}
