// Redraws the files in ../media. Needs ffmpeg with librsvg and libx264.
// Usage: npx tsx dev/simulator/cameras/generator/generateScenes.ts
import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import {
  getSceneDirectory,
  getSegmentExtension,
  getSegmentFormat,
  INIT_FILE_NAME,
  SCENE_NAMES,
  SEGMENT_SECONDS,
  SEGMENTS_PER_LOOP,
  STILL_FILE_NAME,
  type SceneName,
} from '../scenes';
import { drawLandscape } from './landscape';
import { FRAME_HEIGHT, FRAME_WIDTH } from './projection';
import { drawRoadside } from './roadside';
import { SCENE_SETTINGS, type SceneSettings } from './sceneSettings';
import { drawTraffic } from './traffic';

const FRAME_RATE = 15;
const FRAME_COUNT = FRAME_RATE * SEGMENT_SECONDS * SEGMENTS_PER_LOOP;
const GLOW_GRADIENT =
  '<radialGradient id="glow"><stop stop-color="#FFE9B0"/><stop offset="1" stop-color="#FFD27A" stop-opacity="0"/></radialGradient>';

function drawFrame(scene: SceneSettings, loopPhase: number): string {
  const sprites = [...drawRoadside(scene), ...drawTraffic(scene, loopPhase)].sort(
    (first, second) => second.z - first.z,
  );
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${FRAME_WIDTH}" height="${FRAME_HEIGHT}">`,
    GLOW_GRADIENT,
    drawLandscape(scene, loopPhase),
    ...sprites.map(({ markup }) => markup),
    '</svg>',
  ].join('');
}

function runFfmpeg(workingDirectory: string, commandArguments: string[]): void {
  execFileSync('ffmpeg', ['-loglevel', 'error', ...commandArguments], { cwd: workingDirectory, stdio: 'inherit' });
}

function encodeScene(scene: SceneName, frameDirectory: string): void {
  const outputDirectory = getSceneDirectory(scene);
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  // prettier-ignore
  runFfmpeg(outputDirectory, [
    '-framerate', `${FRAME_RATE}`, '-i', path.join(frameDirectory, '%d.svg'),
    '-c:v', 'libx264', '-preset', 'slow', '-tune', 'animation', '-crf', '29', '-pix_fmt', 'yuv420p', '-bf', '0',
    '-g', `${FRAME_RATE * SEGMENT_SECONDS}`, '-sc_threshold', '0',
    '-f', 'hls', '-hls_time', `${SEGMENT_SECONDS}`, '-hls_segment_type', getSegmentFormat(scene),
    '-hls_fmp4_init_filename', INIT_FILE_NAME, '-hls_segment_filename', `%d.${getSegmentExtension(scene)}`,
    'unused.m3u8',
  ]);
  rmSync(path.join(outputDirectory, 'unused.m3u8'));
  runFfmpeg(outputDirectory, ['-i', path.join(frameDirectory, '0.svg'), '-q:v', '9', STILL_FILE_NAME]);
}

const frameDirectory = mkdtempSync(path.join(tmpdir(), 'kilopost-frames-'));
try {
  for (const scene of SCENE_NAMES) {
    for (let index = 0; index < FRAME_COUNT; index += 1) {
      writeFileSync(path.join(frameDirectory, `${index}.svg`), drawFrame(SCENE_SETTINGS[scene], index / FRAME_COUNT));
    }
    encodeScene(scene, frameDirectory);
  }
} finally {
  rmSync(frameDirectory, { recursive: true });
}
