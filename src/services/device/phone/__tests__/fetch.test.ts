import { Headers as PhoneHeaders, Request as PhoneRequest } from 'whatwg-fetch';
import { createSecureStorageDouble } from '../../../../../__integration__/support/doubles/storage';
import { createSession } from '../../../../../__integration__/support/fixtures';
import { API_URL } from '../../../../../__integration__/support/serverDouble';
import { createApiClient } from '../../../api/apiClient';
import { createTokenStorage } from '../../../api/tokenStorage';
import { phoneFetch } from '../fetch';

// Only the native side is replaced. The JavaScript of expo/fetch runs, on React Native's own request classes.
Object.assign(globalThis, { Headers: PhoneHeaders, Request: PhoneRequest });
const startRequest = jest.spyOn(globalThis.expo.modules.ExpoFetchModule.NativeRequest.prototype, 'start');

/** Returns what reaches the native module. The request then fails. */
async function captureRequest(callApi) {
  const tokenStorage = createTokenStorage(createSecureStorageDouble());
  await tokenStorage.setTokens(createSession());
  startRequest.mockReset().mockRejectedValue(new Error('no network'));
  const apiClient = createApiClient({ baseUrl: API_URL, fetch: phoneFetch, tokenStorage });
  await expect(callApi(apiClient)).rejects.toMatchObject({ code: 'network' });
  const [url, { headers, method }, body] = startRequest.mock.lastCall;
  return { url, method, headers: Object.fromEntries(headers), body: body && Buffer.from(body).toString() };
}

const fetchSystems = (apiClient) => apiClient.fetchStaff((client, init) => client.GET('/systems', init));

it("keeps responses out of the platform's HTTP cache", async () => {
  expect((await captureRequest(fetchSystems)).headers['cache-control']).toBe('no-store');
});

it('sends the access token', async () => {
  expect((await captureRequest(fetchSystems)).headers.authorization).toBe(`Bearer ${createSession().accessToken}`);
});

it('sends a JSON body as UTF-8', async () => {
  const credentials = { username: 'สมชาย', password: 'secret' };

  const request = await captureRequest((apiClient) => apiClient.createSession(credentials));

  expect(request).toMatchObject({
    url: `${API_URL}/auth/login`,
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(credentials),
  });
});
