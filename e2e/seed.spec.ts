import type { APIRequestContext } from '@playwright/test';

import { TEST_LOGINS, type TestLoginName } from '../dev/testLogins';
import type { CameraAlert, Point, Session, SystemSummary } from '../src/services/api/types';
import { backendTest as test } from './support/backendFixtures';
import { expect } from './support/fixtures';

async function getJson<Body>(request: APIRequestContext, url: string, headers?: Record<string, string>): Promise<Body> {
  const response = await request.get(url, { headers });
  await expect(response).toBeOK();
  return response.json();
}

async function getStaffJson<Body>(request: APIRequestContext, url: string, loginName: TestLoginName): Promise<Body> {
  const { username, password } = TEST_LOGINS[loginName];
  const response = await request.post(new URL('/auth/login', url).href, { data: { username, password } });
  const { accessToken } = (await response.json()) as Session;
  return getJson(request, url, { Authorization: `Bearer ${accessToken}` });
}

test.describe('The seed, as the server reports it', () => {
  test('has a rising flood that is impassable', async ({ request, apiUrl }) => {
    const flood = await getJson(request, `${apiUrl}/flood/bang-ban-flood`);
    expect(flood).toMatchObject({
      level: 'flooded',
      passable: false,
      waterCm: 42,
      trend: 'rising',
      waterChangeCmPerHour: 6,
    });
  });

  test('has heavy traffic at any time of day', async ({ request, apiUrl }) => {
    const traffic = await getJson(request, `${apiUrl}/traffic/wat-kamphaeng-traffic`);
    expect(traffic).toMatchObject({ total: 950, usualPeakTotal: 1000, trafficLevel: 'heavy' });
  });

  test('has enough traffic history to derive a usual peak', async ({ request, apiUrl }) => {
    const traffic = await getJson<{ usualPeakTotal: number }>(request, `${apiUrl}/traffic/traffic-14-4038-1`);
    expect(traffic.usualPeakTotal).toBeGreaterThan(0);
  });

  test('has every AQI band', async ({ request, apiUrl }) => {
    const points = await getJson<Point[]>(request, `${apiUrl}/points?layer=air`);
    const bands = points.map(({ latestReading }) => latestReading?.layer === 'air' && latestReading.band);
    expect(new Set(bands)).toEqual(new Set(['good', 'moderate', 'sensitive', 'unhealthy', 'veryUnhealthy']));
  });

  test('has all nine system types in one area', async ({ request, apiUrl }) => {
    const systems = await getStaffJson<SystemSummary[]>(request, `${apiUrl}/systems`, 'area2');
    expect(systems.filter(({ total }) => total > 0)).toHaveLength(9);
  });

  test('has alerts of every severity, acknowledged and not', async ({ request, apiUrl }) => {
    const alerts = await getStaffJson<CameraAlert[]>(request, `${apiUrl}/alerts`, 'area1');
    expect(alerts.map(({ cameraId, severity, acknowledgedOnWeb }) => [cameraId, severity, acknowledgedOnWeb])).toEqual([
      ['sena-weigh-station-2', 3, false],
      ['bang-ban-bridge-2', 3, false],
      ['pa-mok-underpass-1', 3, true],
      ['ban-pho-junction-1', 2, false],
      ['lat-chit-culvert-1', 1, true],
    ]);
  });

  test('has cameras that the relay can play', async ({ request, apiUrl }) => {
    const site = await getStaffJson<{ cameras: { streamUrl: string }[] }>(
      request,
      `${apiUrl}/sites/wat-kamphaeng`,
      'area1',
    );
    const playlist = await request.get(`${apiUrl}${site.cameras[0]?.streamUrl}`);
    expect(await playlist.text()).toContain('#EXTM3U');
  });
});
