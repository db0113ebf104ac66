import { createSecureStorageDouble, createStorageDouble } from '../../../__integration__/support/doubles/storage';
import { createSession } from '../../../__integration__/support/fixtures';
import { ApiError } from '../../services/api/ApiError';
import { createTokenStorage } from '../../services/api/tokenStorage';
import { loadSessionStore } from '../sessionStore';

const SESSION = createSession();

let storage;
let secureStorage;
let apiClient;

const loadStore = () =>
  loadSessionStore({
    storage,
    apiClient,
    tokenStorage: createTokenStorage(secureStorage),
    removeStaffData: async () => {},
  });

async function signIn() {
  const store = await loadStore();
  await store.getState().signIn('engineer', 'password');
  return store;
}

beforeEach(() => {
  storage = createStorageDouble();
  secureStorage = createSecureStorageDouble();
  apiClient = { createSession: jest.fn(async () => SESSION), revokeSession: jest.fn(async () => {}) };
});

it('restores the session and the Public view toggle at the next launch', async () => {
  (await signIn()).getState().setPublicView(true);

  expect((await loadStore()).getState()).toMatchObject({ user: SESSION.user, isPublicView: true });
});

it('writes only the tokens to secure storage', async () => {
  await signIn();

  const { accessToken, refreshToken } = SESSION;
  expect([...secureStorage.entries.values()].map((text) => JSON.parse(text))).toEqual([{ accessToken, refreshToken }]);
});

it('writes no token to unencrypted storage', async () => {
  await signIn();

  expect([...storage.entries.values()].join()).not.toMatch(/access-|refresh-/);
});

it('clears the tokens that iOS kept across a reinstall', async () => {
  await signIn();
  storage = createStorageDouble();

  await loadStore();

  expect(secureStorage.entries.size).toBe(0);
});

it('starts in public mode when secure storage is unreadable', async () => {
  await signIn();
  secureStorage.getItem = () => Promise.reject(new Error('Could not decrypt the value'));

  expect((await loadStore()).getState().user).toBeNull();
});

it('revokes the session at sign-out', async () => {
  await (await signIn()).getState().signOut();

  expect(apiClient.revokeSession).toHaveBeenCalledWith(SESSION.refreshToken);
});

it('signs out without a connection', async () => {
  apiClient.revokeSession.mockRejectedValue(new ApiError('network'));

  await (await signIn()).getState().signOut();

  expect([(await loadStore()).getState().user, secureStorage.entries.size]).toEqual([null, 0]);
});

it.each([
  ['invalid_credentials', 'wrongPassword'],
  ['no_staff_access', 'noStaffAccess'],
  ['throttled', 'throttled'],
  ['timeout', 'unreachable'],
  ['unavailable', 'unavailable'],
])('reports a sign-in that failed with %s as %s', async (code, expectedResult) => {
  apiClient.createSession.mockRejectedValue(new ApiError(code));

  expect(await (await loadStore()).getState().signIn('engineer', 'password')).toBe(expectedResult);
});
