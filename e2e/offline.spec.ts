import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';

const OFFLINE_BANNER = /No connection\. Showing data from .*\d\d:\d\d/;

async function pinPoint(page: Page, pointId: string) {
  await page.goto(`/points/${pointId}`);
  await page.getByRole('button', { name: 'Pin', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Unpin' })).toBeVisible();
}

async function waitForStoredFloods(page: Page) {
  await page.waitForFunction(() => localStorage.getItem('floods.v1') !== null);
}

// A phone has the app's own files without a network, so the test serves the preview's files itself.
test.beforeEach(async ({ context, baseURL }) => {
  // Chromium treats a page served this way as public, and asks before it may call a loopback address.
  await context.grantPermissions(['local-network-access']);
  await context.route(`${baseURL}/**`, async (route) => route.fulfill({ response: await route.fetch() }));
});

test('a restart without a network shows the pinned flood point, also after removing another pin', async ({
  page,
  context,
}) => {
  await pinPoint(page, 'bang-ban-flood');
  await pinPoint(page, 'sena-air');
  await context.setOffline(true);
  await page.goto('/points/sena-air');
  await page.getByRole('button', { name: 'Unpin' }).click();

  await page.goto('/');

  await expect(page.getByText(OFFLINE_BANNER)).toBeVisible();
  await expect(
    page.getByRole('button', { name: /Bang Ban bridge.*Flooded, 42 cm.*Read at .*\d\d:\d\d/ }),
  ).toBeVisible();
  await expect(page.getByText('Sena market')).toBeHidden();
});

test('a restart without a network shows the floods of a road that was never opened', async ({ page, context }) => {
  await page.goto('/');
  await waitForStoredFloods(page);
  await context.setOffline(true);

  await page.goto('/roads/อย.4005');

  await expect(page.getByText('Impassable at km 12+500')).toBeVisible();
  await expect(page.getByText(OFFLINE_BANNER).filter({ visible: true })).toBeVisible();
});

test('the banner clears when the network returns', async ({ page, context }) => {
  await pinPoint(page, 'bang-ban-flood');
  await context.setOffline(true);
  await page.goto('/');
  await expect(page.getByText(OFFLINE_BANNER)).toBeVisible();

  await context.setOffline(false);

  await expect(page.getByText(/Showing data from/)).toBeHidden();
});

test('a request that takes over 10 seconds leaves the cached data under a banner', async ({ page, faults }) => {
  await pinPoint(page, 'bang-ban-flood');
  faults.set({ delayMs: 12_000 });

  await page.goto('/');

  await expect(page.getByText(/Slow connection\. Showing data from/)).toBeVisible({ timeout: 30_000 });
  await expect(page.getByText('Flooded, 42 cm, rising')).toBeVisible();
});

test('a restart revalidates unchanged data with a 304', async ({ page, apiUrl }) => {
  await page.goto('/');
  await waitForStoredFloods(page);

  const [response] = await Promise.all([page.waitForResponse(`${apiUrl}/points?layer=flood`), page.reload()]);

  expect(response.status()).toBe(304);
});
