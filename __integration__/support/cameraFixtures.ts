import { act, screen } from '@testing-library/react-native';

import type { PlayerCommand, PlayerEvent } from '../../src/features/cameras/player/protocol';
import type { Camera } from '../../src/services/api/types';
import type { WebViewPage } from './doubles/webView';
import { createStaffUser, getTimeMinutesAgo } from './fixtures';
import { launchApp } from './launchApp';
import type { Routes } from './serverDouble';
import { createSiteDetail, createSiteStats, createStaffHome } from './staffFixtures';
import { pressTab } from './userActions';

/** An online camera of site-1, named "Lane <number>", with a stream and a last image. */
export function createCamera(cameraNumber = 1, overrides: Partial<Camera> = {}, token = 'token-1'): Camera {
  const id = `camera-${cameraNumber}`;
  return {
    id,
    name: `Lane ${cameraNumber}`,
    siteId: 'site-1',
    siteName: 'สะพานบางบาล',
    siteNameEn: 'Bang Ban bridge',
    roadNo: 'อย.4005',
    areaCode: 'A1',
    online: true,
    offlineSince: null,
    streamUrl: `/media/${id}/stream.m3u8?token=${token}`,
    lastImageUrl: `/media/${id}/image?token=${token}`,
    lastImageAt: '2020-01-02T10:58:00Z',
    mediaExpiresAt: getTimeMinutesAgo(-60),
    ...overrides,
  };
}

export function createCameras(cameraCount: number): Camera[] {
  return Array.from({ length: cameraCount }, (_, index) => createCamera(index + 1));
}

export function createCameraRoutes(cameras: Camera[]): Routes {
  return {
    '/staff/home': createStaffHome(),
    '/cameras': cameras,
    '/sites/site-1': createSiteDetail({ cameras }),
    '/sites/site-1/stats': createSiteStats([]),
  };
}

/** Signs in to area A1 and opens the Cameras tab. */
export async function launchCameraWall(cameras: Camera[], routes: Routes = {}) {
  const app = await launchApp({ signedInAs: createStaffUser(), routes: { ...createCameraRoutes(cameras), ...routes } });
  await pressTab('Cameras');
  return app;
}

export function findTile(cameraNumber: number, state = '') {
  return screen.findByRole('button', { name: new RegExp(`Lane ${cameraNumber}\\b.*${state}`) });
}

export function emitPlayerEvent(page: WebViewPage | undefined, event: PlayerEvent) {
  if (!page) throw new Error(`cannot emit ${event}: no player is mounted`);
  return act(async () => page.emitMessage(event));
}

export function listCommands(page: WebViewPage | undefined): PlayerCommand[] | undefined {
  return page?.receivedMessages.map((message) => JSON.parse(message));
}
