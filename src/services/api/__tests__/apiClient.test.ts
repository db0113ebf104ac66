import { createSecureStorageDouble } from '../../../../__integration__/support/doubles/storage';
import { createSession } from '../../../../__integration__/support/fixtures';
import {
  API_URL,
  createProblem,
  createServerDouble,
  neverRespond,
  refuseConnection,
} from '../../../../__integration__/support/serverDouble';
import { HOUR_MS } from '../../../lib/time';
import { createApiClient } from '../apiClient';
import { REQUEST_TIMEOUT_MS } from '../sendRequest';
import { createTokenStorage } from '../tokenStorage';

const FIRST_SESSION = createSession(undefined, 1);
const SECOND_SESSION = createSession(undefined, 2);

const requestOverview = (client, init) => client.GET('/overview', init);
const requestSystems = (client, init) => client.GET('/systems', init);

function acceptSecondSessionOnly({ headers }) {
  const isAccepted = headers.get('Authorization') === `Bearer ${SECOND_SESSION.accessToken}`;
  return isAccepted ? [] : createProblem(401, 'unauthorized')();
}

async function createSignedInClient(routes) {
  const server = createServerDouble({ '/systems': acceptSecondSessionOnly, ...routes });
  const tokenStorage = createTokenStorage(createSecureStorageDouble());
  await tokenStorage.setTokens(FIRST_SESSION);
  const listeners = { onServerTime: jest.fn(), onSessionRefreshed: jest.fn(), onSessionExpired: jest.fn() };
  const apiClient = createApiClient({ baseUrl: API_URL, fetch: server.fetch, tokenStorage, ...listeners });
  return { apiClient, server, tokenStorage, ...listeners };
}

describe('public requests', () => {
  it('carry no token during a session', async () => {
    const { apiClient, server } = await createSignedInClient({ '/overview': [] });

    await apiClient.fetchPublic(requestOverview);

    expect(server.requests[0].headers.has('Authorization')).toBe(false);
  });

  it('send a list parameter separated by commas', async () => {
    const { apiClient, server } = await createSignedInClient({ '/points': [] });

    await apiClient.fetchPublic((client, init) =>
      client.GET('/points', { ...init, params: { query: { ids: ['a', 'b'] } } }),
    );

    expect(server.requests[0].url).toBe(`${API_URL}/points?ids=a,b`);
  });

  it('return the cached value on a 304 for its ETag', async () => {
    const { apiClient } = await createSignedInClient({
      '/overview': ({ headers }) =>
        headers.get('If-None-Match') === '"v1"' ? new Response(null, { status: 304 }) : [],
    });
    const cachedPayload = { value: ['cached'], etag: '"v1"', fetchedAt: 0 };

    const payload = await apiClient.fetchPublic(requestOverview, { cachedPayload });

    expect(payload.value).toBe(cachedPayload.value);
  });

  it('report the server time as Date plus Age', async () => {
    const headers = { Date: 'Sun, 10 Jan 2027 10:00:00 GMT', Age: '20' };
    const { apiClient, onServerTime } = await createSignedInClient({ '/overview': Response.json([], { headers }) });

    await apiClient.fetchPublic(requestOverview);

    expect(onServerTime).toHaveBeenCalledWith(Date.parse('2027-01-10T10:00:20Z'));
  });

  it('report no server time when the app was suspended before it read the response', async () => {
    const { apiClient, onServerTime } = await createSignedInClient({
      '/overview'() {
        const headers = { Date: new Date().toUTCString() };
        jest.setSystemTime(Date.now() + 3 * HOUR_MS);
        return Response.json([], { headers });
      },
    });

    await apiClient.fetchPublic(requestOverview);

    expect(onServerTime).not.toHaveBeenCalled();
  });

  it('time out at 10 seconds', async () => {
    const { apiClient } = await createSignedInClient({ '/overview': neverRespond });

    const failure = apiClient.fetchPublic(requestOverview).catch((error) => error);
    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

    expect(await failure).toMatchObject({ code: 'timeout' });
  });

  it.each([
    ['a failed connection', refuseConnection, 'network'],
    ['a problem response', createProblem(404, 'no_reading'), 'no_reading'],
    ["a proxy's error page", () => new Response('<h1>Not found</h1>', { status: 404 }), 'unavailable'],
    ['an empty success', () => new Response(''), 'unavailable'],
  ])('fail with a code after %s', async (_description, route, code) => {
    const { apiClient } = await createSignedInClient({ '/overview': route });

    await expect(apiClient.fetchPublic(requestOverview)).rejects.toMatchObject({ code });
  });
});

describe('staff requests', () => {
  it('share one refresh between ten concurrent 401s', async () => {
    const { apiClient, server } = await createSignedInClient({ '/auth/refresh': SECOND_SESSION });

    await Promise.all(Array.from({ length: 10 }, () => apiClient.fetchStaff(requestSystems)));

    expect(server.listRequests('/auth/refresh')).toHaveLength(1);
  });

  it('do not refresh again for a 401 that arrives after the refresh', async () => {
    let releaseLateResponse;
    const lateResponse = new Promise((resolve) => (releaseLateResponse = resolve));
    const { apiClient, server } = await createSignedInClient({
      '/auth/refresh': SECOND_SESSION,
      '/alerts': (request) => lateResponse.then(() => acceptSecondSessionOnly(request)),
    });
    const lateRequest = apiClient.fetchStaff((client, init) => client.GET('/alerts', init));
    await apiClient.fetchStaff(requestSystems);

    releaseLateResponse();
    await lateRequest;

    expect(server.listRequests('/auth/refresh')).toHaveLength(1);
  });

  it('end the session when the server rejects the refresh', async () => {
    const { apiClient, onSessionExpired } = await createSignedInClient({
      '/auth/refresh': createProblem(401, 'unauthorized'),
    });

    await expect(apiClient.fetchStaff(requestSystems)).rejects.toMatchObject({ code: 'unauthorized' });

    expect(onSessionExpired).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['is lost', refuseConnection],
    ['gets a 503', createProblem(503, 'unavailable')],
  ])('keep the session when the refresh %s', async (_description, route) => {
    const { apiClient, onSessionExpired } = await createSignedInClient({ '/auth/refresh': route });

    await expect(apiClient.fetchStaff(requestSystems)).rejects.toThrow();

    expect(onSessionExpired).not.toHaveBeenCalled();
  });

  it('succeed with the same refresh token after a refresh timed out', async () => {
    const { apiClient, server } = await createSignedInClient({ '/auth/refresh': neverRespond });
    const failure = apiClient.fetchStaff(requestSystems).catch((error) => error);
    await jest.advanceTimersByTimeAsync(2 * REQUEST_TIMEOUT_MS);
    await failure;
    server.setRoutes({ '/auth/refresh': SECOND_SESSION });

    await apiClient.fetchStaff(requestSystems);

    const sentTokens = server.listRequests('/auth/refresh').map(({ body }) => body.refreshToken);
    expect(sentTokens).toEqual([FIRST_SESSION.refreshToken, FIRST_SESSION.refreshToken]);
  });

  it('discard a refresh that completes after sign-out', async () => {
    const { apiClient, server, tokenStorage } = await createSignedInClient({});
    server.setRoutes({ '/auth/refresh': () => tokenStorage.setTokens(null).then(() => SECOND_SESSION) });

    await expect(apiClient.fetchStaff(requestSystems)).rejects.toMatchObject({ code: 'unauthorized' });

    expect(await tokenStorage.loadTokens()).toBeNull();
  });
});

it('times out a staff request at 10 seconds, its token refresh included', async () => {
  const { apiClient } = await createSignedInClient({
    '/systems': () => new Promise((resolve) => setTimeout(() => resolve(createProblem(401, 'unauthorized')()), 9000)),
    '/auth/refresh': neverRespond,
  });
  const onFailure = jest.fn();

  apiClient.fetchStaff(requestSystems).catch(onFailure);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(onFailure).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
});
