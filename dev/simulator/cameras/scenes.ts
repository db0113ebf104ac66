import path from 'node:path';

export const SCENE_NAMES = [
  'paddies',
  'village',
  'hills',
  'bridge',
  'sunset',
  'night',
  'coast',
  'forest',
  'flood',
] as const;

export type SceneName = (typeof SCENE_NAMES)[number];
export type SegmentFormat = 'mpegts' | 'fmp4';

export const SEGMENT_SECONDS = 2;
export const SEGMENTS_PER_LOOP = 3;
export const INIT_FILE_NAME = 'init.mp4';
export const STILL_FILE_NAME = 'still.jpg';

export function getSceneName(sceneIndex: number): SceneName {
  return SCENE_NAMES[sceneIndex % SCENE_NAMES.length] ?? SCENE_NAMES[0];
}

/** Scenes alternate between the two formats that field cameras use. */
export function getSegmentFormat(scene: SceneName): SegmentFormat {
  return SCENE_NAMES.indexOf(scene) % 2 === 0 ? 'fmp4' : 'mpegts';
}

/** Transport streams are not named `.ts`, which the TypeScript compiler would try to read. */
export function getSegmentExtension(scene: SceneName): string {
  return getSegmentFormat(scene) === 'fmp4' ? 'm4s' : 'mpegts';
}

export function getSceneDirectory(scene: SceneName): string {
  return path.join(__dirname, 'media', scene);
}
