import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

const UNAVAILABLE_MESSAGE = 'Temporarily unavailable (field network or power)';
const EMPTY_MESSAGE = 'No pinned points yet. Search or use Near me.';
const SECONDARY_TEXT_COLOR = 'rgb(86, 96, 116)';

const clockFormat = new Intl.DateTimeFormat('en-GB', { timeZone: 'Asia/Bangkok', timeStyle: 'short' });

/** The clock time in Thailand of the reading that the server holds for `pointId`. */
async function fetchReadingTime(apiUrl: string, pointId: string): Promise<string> {
  const response = await fetch(`${apiUrl}/points/${pointId}`);
  const { updatedAt } = (await response.json()) as { updatedAt: string };
  return clockFormat.format(new Date(updatedAt));
}

async function pinPoint(page: Page, pointId: string): Promise<void> {
  await page.goto(`/points/${pointId}`);
  await page.getByRole('button', { name: 'Pin', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Unpin' })).toBeVisible();
}

// Times are shown at UTC+7 wherever the phone is.
test.use({ timezoneId: 'America/Los_Angeles' });

test('Acceptance check 1: Pin a point', async ({ page, apiUrl }) => {
  await page.goto('/');
  await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();
  await page.getByRole('button', { name: 'Road, province or place' }).click();
  await page.getByRole('searchbox').fill('bang ban bridge');
  await page.getByRole('button', { name: /^Bang Ban bridge/ }).click();

  await page.getByRole('button', { name: 'Pin', exact: true }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Home' }).click();

  const readingTime = await fetchReadingTime(apiUrl, 'bang-ban-flood');
  await expect(page.getByRole('button', { name: /^Bang Ban bridge/ })).toContainText(
    new RegExp(`Read at .*${readingTime}`),
  );
});

test('Acceptance check 4: Traffic label', async ({ page }) => {
  await page.goto('/points/wat-kamphaeng-traffic');

  await expect(page.getByText('Heavy', { exact: true })).toBeVisible();
  await expect(page.getByText('0.95', { exact: true })).toBeVisible();
});

test('Acceptance check 5: AQI source and time', async ({ page, apiUrl }) => {
  await page.goto('/points/sena-air');

  const readingTime = await fetchReadingTime(apiUrl, 'sena-air');
  await expect(page.getByText('78', { exact: true })).toBeInViewport();
  await expect(page.getByText('Pratu Chai, Ayutthaya')).toBeInViewport();
  await expect(page.getByText('Air4Thai', { exact: true })).toBeInViewport();
  await expect(page.getByText('Measured').locator('..')).toContainText(readingTime);
});

test('Acceptance check 6: Stale reading', async ({ page, apiUrl }) => {
  await page.goto('/points/lat-chit-flood');

  const readingTime = await fetchReadingTime(apiUrl, 'lat-chit-flood');
  await expect(page.getByText('Normal', { exact: true })).toHaveCSS('color', SECONDARY_TEXT_COLOR);
  await expect(page.getByText(new RegExp(`^Last updated .*${readingTime} · 3\\sh`))).toBeVisible();
});

test('a point without a reading is temporarily unavailable', async ({ page }) => {
  await page.goto('/points/hua-wiang-flood');

  await expect(page.getByRole('heading', { name: 'Hua Wiang canal' })).toBeVisible();
  await expect(page.getByText(UNAVAILABLE_MESSAGE)).toBeVisible();
});

test('a failed history leaves the reading on screen', async ({ page, faults }) => {
  faults.set({ status: 503, pathPrefix: '/flood' });

  await page.goto('/points/bang-ban-flood');

  await expect(page.getByText(UNAVAILABLE_MESSAGE)).toBeVisible();
  await expect(page.getByText('Impassable', { exact: true })).toBeVisible();
});

test('a pin whose point is removed is no longer available', async ({ page, database, waitForPoint }) => {
  await pinPoint(page, 'bang-ban-flood');
  await database.query(`UPDATE points SET removed_at = now() WHERE id = 'bang-ban-flood'`);
  await waitForPoint('bang-ban-flood', (point) => point === undefined);

  await page.goto('/');

  await expect(page.getByText('No longer available')).toBeVisible();
});

test('Undo restores a removed pin', async ({ page }) => {
  await pinPoint(page, 'bang-ban-flood');
  await page.getByRole('button', { name: 'Unpin' }).click();

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(page.getByRole('button', { name: 'Unpin' })).toBeVisible();
});

test('Settings clears the pins after confirmation', async ({ page }) => {
  await pinPoint(page, 'bang-ban-flood');
  await page.goto('/');
  await page.getByRole('button', { name: 'Settings' }).click();

  await page.getByRole('button', { name: 'Clear pins' }).click();
  await page.getByRole('button', { name: 'Clear all' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();
});

test('Search lists each road numbered 4005 with its province', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('tab', { name: 'Search' }).click();

  await page.getByRole('searchbox').fill('4005');

  await expect(page.getByRole('button', { name: /^อย\.4005 · .*Ayutthaya/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^นน\.4005 · Nan/ })).toBeVisible();
});

test.describe('on a Thai phone', () => {
  test.use({ locale: 'th-TH' });

  test('Point Detail is in Thai', async ({ page }) => {
    await page.goto('/points/bang-ban-flood');

    await expect(page.getByRole('heading', { name: 'สะพานบางบาล' })).toBeVisible();
    await expect(page.getByText('ผ่านไม่ได้', { exact: true })).toBeVisible();
  });
});
