import { getSceneName, STILL_FILE_NAME } from './scenes';

export const CAMERA_BEHAVIORS = ['live', 'freezing', 'notFound'] as const;

export type CameraBehavior = (typeof CAMERA_BEHAVIORS)[number];

export const PLAYLIST_FILE_NAME = 'stream.m3u8';

export interface SimulatedCamera {
  cameraId: string;
  /** Any non-negative integer. It wraps around the number of scenes. */
  sceneIndex: number;
  behavior?: CameraBehavior;
}

function buildFileUrl(baseUrl: string, camera: SimulatedCamera, fileName: string): string {
  const { cameraId, sceneIndex, behavior = 'live' } = camera;
  return `${baseUrl}/cameras/${encodeURIComponent(cameraId)}/${behavior}/${getSceneName(sceneIndex)}/${fileName}`;
}

export function buildStreamUrl(baseUrl: string, camera: SimulatedCamera): string {
  return buildFileUrl(baseUrl, camera, PLAYLIST_FILE_NAME);
}

export function buildStillUrl(baseUrl: string, camera: SimulatedCamera): string {
  return buildFileUrl(baseUrl, camera, STILL_FILE_NAME);
}
