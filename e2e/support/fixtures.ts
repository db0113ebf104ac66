import { expect, type ConsoleMessage } from '@playwright/test';

import { TEST_LOGINS, type TestLoginName } from '../../dev/testLogins';
import { createI18n } from '../../src/i18n';
import { backendTest } from './backendFixtures';
import { loadRunSettings } from './runSettings';

export { expect };

export interface RecordedRequest {
  method: string;
  url: URL;
  headers: Record<string, string>;
  body: string | null;
}

export interface AppFixtures {
  /** Every request that the browser has sent, in order. */
  requests: RecordedRequest[];
  /** Returns the requests so far that went to the API. */
  apiRequests: () => RecordedRequest[];
  /** Any other console error or uncaught exception fails the test. */
  allowConsoleError: (pattern: RegExp) => void;
  /** Signs in from Home through Settings, and after a successful sign-in waits for the data of Staff Home. */
  signIn: (loginName: TestLoginName) => Promise<void>;
}

/** Chromium logs every failed request. Those to the API are states that the app handles. */
function isFailedApiRequestLog(message: ConsoleMessage, apiUrl: string): boolean {
  return message.text().startsWith('Failed to load resource') && message.location().url.startsWith(`${apiUrl}/`);
}

export const test = backendTest.extend<AppFixtures>({
  // eslint-disable-next-line no-empty-pattern
  baseURL: ({}, provide) => provide(loadRunSettings().previewUrl),

  async context({ context, apiUrl }, provide) {
    await context.addInitScript((url) => Object.assign(window, { KILOPOST_API_URL: url }), apiUrl);
    await provide(context);
    // Closed before the server stops, so the app sees no failure.
    await Promise.all(context.pages().map((page) => page.close()));
  },

  requests: [
    async ({ context }, provide) => {
      const requests: RecordedRequest[] = [];
      context.on('request', (request) => {
        requests.push({
          method: request.method(),
          url: new URL(request.url()),
          headers: request.headers(),
          body: request.postData(),
        });
      });
      await provide(requests);
    },
    { auto: true },
  ],

  apiRequests: ({ requests, apiUrl }, provide) => provide(() => requests.filter(({ url }) => url.origin === apiUrl)),

  allowConsoleError: [
    async ({ context, apiUrl }, provide) => {
      const errors: string[] = [];
      const allowedPatterns: RegExp[] = [];
      context.on('weberror', (webError) => errors.push(webError.error().stack ?? webError.error().message));
      context.on('console', (message) => {
        if (message.type() !== 'error' || isFailedApiRequestLog(message, apiUrl)) return;
        errors.push(`${message.text()} (${message.location().url})`);
      });
      await provide((pattern) => allowedPatterns.push(pattern));
      const unexpectedErrors = errors.filter((error) => !allowedPatterns.some((pattern) => pattern.test(error)));
      expect(unexpectedErrors, 'browser console errors').toEqual([]);
    },
    { auto: true },
  ],

  signIn: ({ page, apiUrl, locale }, provide) =>
    provide(async (loginName) => {
      const { username, password } = TEST_LOGINS[loginName];
      const waitForApiResponse = (path: string) => page.waitForResponse(`${apiUrl}${path}`);
      const t = createI18n(locale?.startsWith('th') ? 'th' : 'en').t;
      await page.goto('/');
      await page.getByRole('button', { name: t('common.settings') }).click();
      await page.getByRole('button', { name: t('account.signInTitle') }).click();
      await page.getByLabel(t('account.username'), { exact: true }).fill(username);
      const passwordField = page.getByLabel(t('account.password'), { exact: true });
      await passwordField.fill(password);
      const homeResponse = waitForApiResponse('/staff/home');
      // A refused sign-in never requests Staff Home.
      homeResponse.catch(() => {});
      const [loginResponse] = await Promise.all([waitForApiResponse('/auth/login'), passwordField.press('Enter')]);
      if (loginResponse.ok()) await homeResponse;
    }),
});
