import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

async function openMap(page: Page) {
  await page.goto('/');
  await page.getByRole('tab', { name: 'Map' }).click();
  await expect(page.getByRole('button', { name: /^Group of/ }).first()).toBeVisible();
}

async function filterByRoad(page: Page, roadNo: string) {
  await page.getByRole('searchbox', { name: 'Road or province' }).fill(roadNo);
  await page.getByRole('button', { name: roadNo }).first().click();
}

async function getRegion(page: Page) {
  const values = await page.getByTestId('map').getAttribute('data-region');
  const [latitude = NaN, longitude = NaN, , longitudeDelta = NaN] = values?.split(',').map(Number) ?? [];
  return { latitude, longitude, longitudeDelta };
}

test('the national legend counts every flood point', async ({ page, database }) => {
  const { rows } = await database.query<{ count: string }>(`SELECT count(*) FROM points WHERE layer = 'flood'`);

  await openMap(page);

  const legendText = await page.getByRole('group', { name: 'Points in view' }).innerText();
  const legendTotal = legendText.match(/\d+/g)?.reduce((sum, count) => sum + Number(count), 0);
  expect(legendTotal).toBe(Number(rows[0]?.count));
});

test("a road's marker opens its card, and the card its detail", async ({ page }) => {
  await openMap(page);
  await filterByRoad(page, 'อย.4005');

  await page.getByRole('button', { name: 'Bang Ban bridge, Impassable' }).click();
  await expect(page.getByText('Flooded, 42 cm, rising')).toBeVisible();
  await page.getByRole('button', { name: 'Details' }).click();

  await expect(page).toHaveURL(/points\/bang-ban-flood/);
});

test('a card does not cover its marker', async ({ page }) => {
  await openMap(page);
  await filterByRoad(page, 'อย.4005');
  const marker = page.getByRole('button', { name: 'Khlong Bang Luang, Watch' });

  await marker.click();

  await expect(async () => {
    const markerBox = await marker.boundingBox();
    const closeButtonBox = await page.getByRole('button', { name: 'Close' }).boundingBox();
    expect((markerBox?.y ?? NaN) + (markerBox?.height ?? NaN)).toBeLessThan(closeButtonBox?.y ?? NaN);
  }).toPass();
});

test('the region is restored after a restart', async ({ page }) => {
  await openMap(page);
  await page.mouse.move(30, 400);
  await page.mouse.wheel(0, -500);
  await expect.poll(async () => (await getRegion(page)).longitudeDelta).toBeLessThan(5);
  const region = await getRegion(page);

  await page.goto('/');
  await page.getByRole('tab', { name: 'Map' }).click();

  await expect
    .poll(() => getRegion(page))
    .toEqual({
      latitude: expect.closeTo(region.latitude, 0),
      longitude: expect.closeTo(region.longitude, 2),
      longitudeDelta: expect.closeTo(region.longitudeDelta, 1),
    });
});

test('Show on map selects a lighting cabinet, loaded by tile', async ({ page, apiRequests }) => {
  await page.goto('/points/phak-hai-lighting');

  await page.getByRole('button', { name: 'Show on map' }).click();

  await expect(page.getByRole('button', { name: 'Phak Hai cabinet, 36 lamps' })).toBeInViewport();
  await expect(page.getByRole('button', { name: 'Details' })).toBeVisible();
  await expect.poll(() => apiRequests().map(({ url }) => url.searchParams.get('tile'))).toContain('9/398/235');
});

test('co-located cabinets open as a list', async ({ page }) => {
  await page.goto('/points/sena-cabinet-1');
  await page.getByRole('button', { name: 'Show on map' }).click();
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Group of 2, including 2 cabinets' }).first().click();

  await expect(page.getByRole('dialog').getByRole('button', { name: /Sena cabinet/ })).toHaveCount(2);
});

test('a road lists its points in kilometre order under its verdict', async ({ page }) => {
  await page.goto('/roads/อย4005');

  await expect(page.getByText('Impassable at km 12+500')).toBeVisible();
  await expect(page.getByText(/^\d+\+\d{3}$/)).toHaveText([
    '0+200',
    '2+850',
    '6+100',
    '9+400',
    '12+500',
    '15+000',
    '18+700',
    '21+300',
  ]);
});

test('a road without points is not called clear', async ({ page }) => {
  await page.goto('/roads/พบ.4008');

  await expect(page.getByText('No flood-watch point')).toBeVisible();
  await expect(page.getByText('No points on this road yet')).toBeVisible();
});
