import { createCipheriv, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { buildLivePlaylist } from '../../dev/simulator/cameras/livePlaylist';
import { getSceneDirectory, SEGMENTS_PER_LOOP } from '../../dev/simulator/cameras/scenes';

const CREDENTIALS = 'operator:camera-password';
const SCENE = 'village';

export interface ProtectedCamera {
  streamUrl: string;
  close(): Promise<void>;
}

/**
 * A camera that uses every feature that the relay rewrites: basic authentication, a multivariant playlist, absolute
 * URIs, AES-128 keys, byte ranges, low-latency tags, and query strings that change on each reload.
 */
export async function startProtectedCamera(): Promise<ProtectedCamera> {
  const [key, iv] = [randomBytes(16), randomBytes(16)];
  const segments = Array.from({ length: SEGMENTS_PER_LOOP }, (_, index) => {
    const cipher = createCipheriv('aes-128-cbc', key, iv);
    const plaintext = readFileSync(path.join(getSceneDirectory(SCENE), `${index}.mpegts`));
    return Buffer.concat([cipher.update(plaintext), cipher.final()]);
  });

  function formatSegment(sequence: number, origin: string): string {
    const index = sequence % SEGMENTS_PER_LOOP;
    const range = `${segments[index]?.length}@${Buffer.concat(segments.slice(0, index)).length}`;
    return `#EXT-X-BYTERANGE:${range}\n${origin}/all.ts?signature=${randomBytes(4).toString('hex')}`;
  }

  function buildMediaPlaylist(origin: string): string {
    const headerTags = [
      '#EXTM3U',
      '#EXT-X-SERVER-CONTROL:CAN-BLOCK-RELOAD=YES,PART-HOLD-BACK=1.5',
      `#EXT-X-KEY:METHOD=AES-128,URI="${origin}/key",IV=0x${iv.toString('hex')}`,
    ];
    return buildLivePlaylist(SCENE, Date.now())
      .replace('#EXTM3U', headerTags.join('\n'))
      .replace(/^(\d+)\.mpegts$/gm, (_line, sequence) => formatSegment(Number(sequence), origin));
  }

  const server = createServer((request, response) => {
    const { origin, pathname } = new URL(request.url ?? '', `http://${request.headers.host}`);
    const bodies: Record<string, string | Buffer> = {
      '/live.m3u8': '#EXTM3U\n#EXT-X-STREAM-INF:BANDWIDTH=200000\nchunks.m3u8?session=1\n',
      '/chunks.m3u8': buildMediaPlaylist(origin),
      '/key': key,
      '/all.ts': Buffer.concat(segments),
    };
    if (request.headers.authorization === `Basic ${btoa(CREDENTIALS)}`) response.end(bodies[pathname]);
    else response.writeHead(401).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    streamUrl: `http://${CREDENTIALS}@127.0.0.1:${(server.address() as AddressInfo).port}/live.m3u8`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
