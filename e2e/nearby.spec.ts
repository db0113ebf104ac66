import type { Page } from '@playwright/test';

import { expect, test, type RecordedRequest } from './support/fixtures';

const POSITION = { latitude: 14.372_91, longitude: 100.487_63 };
const VERDICT = /^อย\.4005 impassable, \d+(\.\d)?\skm away$/;

/** Lists the requests, to any host, that name a coordinate or hold a number like one in Thailand. */
function listRequestsWithCoordinates(requests: RecordedRequest[]) {
  return requests
    .map(({ url, headers, body }) => JSON.stringify([decodeURIComponent(url.pathname + url.search), headers, body]))
    .filter((request) => /\b(lat|lng|lon|latitude|longitude)\b|\b(14|100)[.,]\d/i.test(request));
}

async function listDistancesKm(page: Page) {
  const labels = await page.getByText(/^[\d.]+\sk?m [NESW]{1,2}$/).allTextContents();
  return labels.map((label) => parseFloat(label) / (label.includes('km') ? 1 : 1000));
}

async function openNearMe(page: Page) {
  await page.goto('/');
  await page.getByRole('button', { name: 'Near me' }).click();
}

test.use({ geolocation: POSITION });

test('Acceptance check 2: Near me, permission denied', async ({ page, context, requests, apiRequests }) => {
  // Chromium denies every permission that is not in the granted list.
  await context.grantPermissions([]);

  await openNearMe(page);

  await expect(page.getByText('Location access is off')).toBeVisible();
  await page.getByRole('button', { name: 'Search instead' }).click();
  await expect(page.getByRole('tab', { name: 'Search', selected: true })).toBeVisible();
  expect(apiRequests()).not.toEqual([]);
  expect(apiRequests().filter(({ url }) => url.searchParams.has('tile'))).toEqual([]);
  expect(listRequestsWithCoordinates(requests)).toEqual([]);
});

test.describe('with the permission', () => {
  test.use({ permissions: ['geolocation'] });

  test('Acceptance check 3: Near me, permission granted', async ({ page, database, requests, apiUrl, baseURL }) => {
    const { rows } = await database.query<{ count: string }>(
      `SELECT count(*) FROM points WHERE layer <> 'lighting' AND 6371.0088 *
         acos(sind(lat) * sind($1) + cosd(lat) * cosd($1) * cosd(lng - $2)) <= 20`,
      [POSITION.latitude, POSITION.longitude],
    );
    const expectedCount = Number(rows[0]?.count);
    // The list is virtualized, and this height holds every row.
    await page.setViewportSize({ width: 390, height: 6000 });

    await openNearMe(page);

    await expect.poll(() => listDistancesKm(page)).toHaveLength(expectedCount);
    const distances = await listDistancesKm(page);
    expect(expectedCount).toBeGreaterThan(10);
    expect(distances).toEqual(distances.toSorted((first, second) => first - second));
    expect(Math.max(...distances)).toBeLessThanOrEqual(20);
    expect(listRequestsWithCoordinates(requests)).toEqual([]);
    expect(new Set(requests.map(({ url }) => url.origin))).toEqual(new Set([apiUrl, baseURL]));
  });

  test('the position is not stored', async ({ page }) => {
    await openNearMe(page);
    await page.waitForFunction(() => JSON.stringify(localStorage).includes('Wat Kamphaeng'));

    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/14\.37291|100\.48763/);
  });

  test('a first launch on a flood day shows floods on a 100 kbit/s link', async ({
    page,
    context,
    faults,
    database,
    waitForPoint,
  }) => {
    await database.query(`
      INSERT INTO points (id, layer, name, road_no, province_code, kilometer, lat, lng)
      SELECT 'gauge-' || n, 'flood', 'สะพาน ' || left(md5(n::text), 8), 'นว.' || (1000 + n), 'TH-60', n % 40,
             14.6 + (n * 7919 % 4001) / 1000.0, 99 + (n * 6007 % 5003) / 1000.0
      FROM generate_series(1, 2000) AS n;
      INSERT INTO flood_readings (point_id, read_at, level, water_cm)
      SELECT 'gauge-' || n, now() - n * interval '1 second', CASE n % 4 WHEN 0 THEN 'flooded' ELSE 'normal' END, n % 90
      FROM generate_series(1, 2000) AS n`);
    await waitForPoint('gauge-2000', (point) => point?.status === 'critical');
    // A phone has the app's own files, so they load before the throttle, while the API gives nothing to cache.
    faults.set({ status: 503 });
    await page.goto('/', { waitUntil: 'networkidle' });
    const session = await context.newCDPSession(page);
    await session.send('Network.enable');
    const bytesPerSecond = 100_000 / 8;
    await session.send('Network.emulateNetworkConditions', {
      offline: false,
      latency: 400,
      downloadThroughput: bytesPerSecond,
      uploadThroughput: bytesPerSecond,
    });
    faults.clear();

    await page.getByRole('tab', { name: 'Near me' }).click();

    await expect(page.getByText(VERDICT)).toBeVisible({ timeout: 30_000 });
    await page.getByRole('radio', { name: 'Flood' }).click();
    await expect(page.getByRole('button', { name: /Bang Ban bridge.*Impassable/ })).toBeVisible();
  });

  test('floods show offline in a place never visited', async ({ page, context, allowConsoleError }) => {
    // The browser requests the preview's icon again on each navigation.
    allowConsoleError(/favicon\.ico/);
    await page.goto('/');
    await page.waitForFunction(() => JSON.stringify(localStorage).includes('Lat Chit culvert'));
    await context.setOffline(true);

    await page.getByRole('tab', { name: 'Near me' }).click();

    await expect(page.getByText(VERDICT)).toBeVisible();
    await expect(
      page
        .getByText(/No connection\. Showing data from/)
        .filter({ visible: true })
        .last(),
    ).toBeVisible();
  });
});
