import { expect, test } from './support/fixtures';

test.describe('The test harness', () => {
  test('points the preview at the server of the test', async ({ page, database, waitForPoint }) => {
    await database.query(`UPDATE points SET name_en = 'Renamed bridge' WHERE id = 'bang-ban-flood'`);
    await waitForPoint('bang-ban-flood', (point) => point?.nameEn === 'Renamed bridge');
    await page.goto('/points/bang-ban-flood');
    await expect(page.getByText('Renamed bridge')).toBeVisible();
  });

  test('records the requests of a sign-in', async ({ signIn, apiRequests }) => {
    await signIn('area1');
    expect(apiRequests().map(({ method, url }) => `${method} ${url.pathname}`)).toContain('POST /auth/login');
  });
});
