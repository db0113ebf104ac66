import type { Page } from '@playwright/test';

import { isInRegion } from '../__integration__/support/isInRegion';
import { type MapRegion } from '../src/lib/region';
import { expect, test } from './support/fixtures';

async function readMapRegion(page: Page): Promise<MapRegion> {
  const region = (await page.getByTestId('map').getAttribute('data-region')) ?? '';
  const [latitude = NaN, longitude = NaN, latitudeDelta = NaN, longitudeDelta = NaN] = region.split(',').map(Number);
  return { latitude, longitude, latitudeDelta, longitudeDelta };
}

async function togglePublicView(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('switch', { name: 'Public view' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
}

test('Acceptance check 7: Sign-in without staff role', async ({ page, signIn }) => {
  await signIn('noRole');
  await expect(page.getByText('This account has no staff access.')).toBeVisible();

  await page.goto('/');
  await expect(page.getByRole('tab', { name: 'Near me' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Systems' })).toHaveCount(0);
});

test('Acceptance check 8: Staff area filter', async ({ page, signIn, database }) => {
  await database.query(`UPDATE cameras SET online = true WHERE site_id NOT IN ('bang-ban-bridge', 'mae-rim-junction')`);
  await database.query(`UPDATE equipment SET status = 'online' WHERE site_id <> 'mae-rim-junction'`);
  await signIn('area1');

  await expect(page.getByRole('heading', { name: '1 device not working' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Bang Ban bridge.*Offline/ })).toBeVisible();
  await expect(page.getByText('Mae Rim junction')).toHaveCount(0);
});

test('Acceptance check 10: Alert order', async ({ page, signIn, database }) => {
  // The unacknowledged alert has the shortest outage, and the alert of severity 1 the longest.
  await database.query(
    `UPDATE cameras SET online = true WHERE site_id NOT IN ('bang-ban-bridge', 'pa-mok-underpass', 'lat-chit-culvert')`,
  );
  await signIn('area1');
  await page.getByRole('tab', { name: 'Alerts, 3' }).click();

  await expect(page.getByRole('button', { name: /Offline \d.*cknowledged/ })).toHaveText([
    /Bang Ban bridge.*High.*Not acknowledged/,
    /Pa Mok underpass.*High.*Acknowledged/,
    /Lat Chit culvert.*Low/,
  ]);
});

test('Acceptance check 11: Public view toggle', async ({ page, signIn, apiRequests }) => {
  await signIn('area1');

  await togglePublicView(page);
  await expect(page.getByRole('tab', { name: 'Near me' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Systems' })).toHaveCount(0);

  await togglePublicView(page);
  await expect(page.getByRole('heading', { name: /devices not working/ })).toBeVisible();
  expect(apiRequests().filter(({ method, url }) => method === 'POST' && url.pathname === '/auth/login')).toHaveLength(
    1,
  );
});

test('Acceptance check 12: Road search on the map', async ({ page, signIn, database }) => {
  const { rows: sites } = await database.query(`SELECT road_no, lat, lng FROM sites WHERE road_no LIKE '%.4005'`);
  const countSitesOutOfView = async () => {
    const region = await readMapRegion(page);
    return sites.filter((site) => !isInRegion(site, region)).length;
  };
  await signIn('area1');
  await page.getByRole('tab', { name: 'Map' }).click();
  await expect(page.getByTestId('map')).toHaveAttribute('data-region');
  expect(await countSitesOutOfView()).toBeGreaterThan(0);

  await page.getByRole('searchbox').fill('4005');
  await expect.poll(countSitesOutOfView).toBe(0);

  await page.getByRole('button', { name: 'All 3 matching roads' }).click();
  await page.getByRole('radio', { name: 'อย.4005' }).click();
  await expect.poll(async () => (await readMapRegion(page)).longitudeDelta).toBeLessThan(0.5);
  const region = await readMapRegion(page);
  expect(sites.filter((site) => site.road_no === 'อย.4005' && !isInRegion(site, region))).toEqual([]);
});

test('a fault written to the database reaches an open Staff Home', async ({ page, signIn, database }) => {
  await signIn('area1');
  await expect(page.getByRole('heading', { name: /devices not working/ })).toBeVisible();

  await database.query(
    `UPDATE equipment SET status = 'fault', last_change_at = now() WHERE id = 'wat-kamphaeng-router'`,
  );
  await expect(page.getByRole('button', { name: /Wat Kamphaeng.*Router/ })).toBeVisible();
});

test('a storm fills an open Alerts screen', async ({ page, signIn, simulator }) => {
  await signIn('area1');
  await page.getByRole('tab', { name: 'Alerts, 5' }).click();

  await simulator.startStorm();
  await expect(page.getByText('45 cameras offline')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Alerts, 45' })).toBeVisible();
});

test('a site opens from Systems, and a touch on its chart reads a value', async ({ page, signIn }) => {
  await signIn('area1');
  await page.getByRole('tab', { name: 'Systems' }).click();
  await page.getByRole('button', { name: /Street lighting/ }).click();
  await page.getByRole('button', { name: /Phak Hai cabinet.*Faulty/ }).click();
  await page.getByRole('radio', { name: '7 days' }).click();

  const chart = page.getByRole('img', { name: /Energy use, per day/ });
  await chart.click();
  await expect(chart).toContainText(/ · [\d.,]+ kWh/);
});

test('an account without areas is told so', async ({ page, signIn }) => {
  await signIn('noAreas');
  await expect(page.getByText('No area assigned')).toBeVisible();
});
