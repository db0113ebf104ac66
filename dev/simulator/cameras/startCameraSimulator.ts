import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { CAMERA_BEHAVIORS, PLAYLIST_FILE_NAME } from './cameraUrls';
import { buildLivePlaylist, getStreamTime } from './livePlaylist';
import {
  getSceneDirectory,
  getSegmentExtension,
  INIT_FILE_NAME,
  SCENE_NAMES,
  SEGMENTS_PER_LOOP,
  STILL_FILE_NAME,
  type SceneName,
} from './scenes';

export interface CameraSimulator {
  baseUrl: string;
  /** Stops the camera's playlist from advancing, without any error. */
  freezeCamera(cameraId: string): void;
  resumeCamera(cameraId: string): void;
  close(): Promise<void>;
}

interface Reply {
  status: number;
  contentType?: string;
  body?: string | Buffer;
}

const NOT_FOUND: Reply = { status: 404 };

async function readSceneFile(scene: SceneName, fileName: string): Promise<Reply> {
  const directory = getSceneDirectory(scene);
  if (fileName === STILL_FILE_NAME || fileName === INIT_FILE_NAME) {
    const contentType = fileName === STILL_FILE_NAME ? 'image/jpeg' : 'video/mp4';
    return { status: 200, contentType, body: await readFile(path.join(directory, fileName)) };
  }
  const segmentName = `${Number.parseInt(fileName, 10) % SEGMENTS_PER_LOOP}.${getSegmentExtension(scene)}`;
  const body = await readFile(path.join(directory, segmentName));
  return { status: 200, contentType: 'application/octet-stream', body };
}

/** Serves looping HLS streams and stills on loopback. A URL describes its camera, so there is no camera list. */
export async function startCameraSimulator({ port = 0 }: { port?: number } = {}): Promise<CameraSimulator> {
  const freezeTimes = new Map<string, number>();

  function freezeCamera(cameraId: string): void {
    if (!freezeTimes.has(cameraId)) freezeTimes.set(cameraId, Date.now());
  }

  function resumeCamera(cameraId: string): void {
    freezeTimes.delete(cameraId);
  }

  function applyControl(cameraId: string, action: string | undefined): Reply {
    if (action === 'freeze') freezeCamera(cameraId);
    else if (action === 'resume') resumeCamera(cameraId);
    else return NOT_FOUND;
    return { status: 204 };
  }

  async function getCameraFile(cameraId: string, [behaviorName, sceneName, fileName = '']: string[]): Promise<Reply> {
    const behavior = CAMERA_BEHAVIORS.find((name) => name === behaviorName);
    const scene = SCENE_NAMES.find((name) => name === sceneName);
    if (!behavior || !scene) return NOT_FOUND;
    if (fileName !== PLAYLIST_FILE_NAME) return readSceneFile(scene, fileName);
    if (behavior === 'notFound') return NOT_FOUND;

    const streamTime = getStreamTime(behavior, freezeTimes.get(cameraId) ?? Date.now());
    return { status: 200, contentType: 'application/vnd.apple.mpegurl', body: buildLivePlaylist(scene, streamTime) };
  }

  async function routeRequest(request: IncomingMessage): Promise<Reply> {
    const { pathname } = new URL(request.url ?? '', 'http://127.0.0.1');
    const [, root, cameraId = '', ...rest] = pathname.split('/').map(decodeURIComponent);
    if (root === 'control' && request.method === 'POST') return applyControl(cameraId, rest[0]);
    return root === 'cameras' ? getCameraFile(cameraId, rest) : NOT_FOUND;
  }

  const server = createServer(async (request, response) => {
    const { status, contentType = 'text/plain', body } = await routeRequest(request).catch(() => NOT_FOUND);
    response.writeHead(status, { 'Content-Type': contentType }).end(body);
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    freezeCamera,
    resumeCamera,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
