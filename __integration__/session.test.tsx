import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createSession, createStaffUser } from './support/fixtures';
import { launchApp } from './support/launchApp';
import { createProblem, neverRespond, refuseConnection } from './support/serverDouble';

const FIRST_USER = createStaffUser();
const SECOND_USER = createStaffUser({ id: 'user-2', displayName: 'Night shift engineer' });
const SITE_NAME = 'Ban Pho junction';
const STAFF_HOME = {
  areaCodes: ['A1'],
  statusCheckedAt: new Date().toISOString(),
  deviceCounts: { total: 2, online: 1, offline: 0, fault: 1 },
  faultyDevices: [
    {
      id: 'controller-1',
      deviceType: 'equipment',
      name: 'router',
      status: 'fault',
      since: new Date().toISOString(),
      systemType: 'signal',
      siteId: 'site-1',
      siteName: 'แยกบ้านโพ',
      siteNameEn: SITE_NAME,
      roadNo: 'อย.2008',
      areaCode: 'A1',
    },
  ],
};

const rejectToken = createProblem(401, 'unauthorized');
const launchSignedIn = (routes = {}) =>
  launchApp({ signedInAs: FIRST_USER, routes: { '/staff/home': STAFF_HOME, ...routes } });
const listStoredText = ({ device }) => [...device.storage.entries, ...device.secureStorage.entries].join();

async function signOut() {
  fireEvent.press(await screen.findByRole('button', { name: 'Settings' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Sign out' }));
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await screen.findByText('Staff sign-in');
}

it('refreshes an expired token without a message', async () => {
  const renewedSession = createSession(FIRST_USER, 2);

  await launchSignedIn({
    '/auth/refresh': renewedSession,
    '/staff/home': ({ headers }) =>
      headers.get('Authorization') === `Bearer ${renewedSession.accessToken}` ? STAFF_HOME : rejectToken(),
  });

  expect(await screen.findByText(SITE_NAME)).toBeOnTheScreen();
  expect(screen.queryByText(/Your session has ended/)).not.toBeOnTheScreen();
});

it('returns to public mode with a banner when the server rejects the refresh', async () => {
  await launchSignedIn({ '/staff/home': rejectToken, '/auth/refresh': rejectToken });

  expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Near me' })).toBeOnTheScreen();
});

it('keeps the session and shows cached data when the refresh is lost', async () => {
  const app = await launchSignedIn();
  await screen.findByText(SITE_NAME);
  app.server.setRoutes({ '/staff/home': rejectToken, '/auth/refresh': refuseConnection });

  await app.restart();

  expect(await screen.findByText(/Can’t reach the server\. Showing data from/)).toBeOnTheScreen();
  expect(screen.getByText(SITE_NAME)).toBeOnTheScreen();
});

it('does not take a removed area back from a cached response', async () => {
  const app = await launchSignedIn();
  await screen.findByText(SITE_NAME);
  const renewedSession = createSession({ ...FIRST_USER, areaCodes: ['A2'] }, 2);
  app.server.setRoutes({ '/staff/home': neverRespond, '/alerts': rejectToken, '/auth/refresh': renewedSession });
  await app.restart();
  await screen.findByText(/Area A2/);
  app.device.connectivity.setOnline(false);

  await app.restart();
  await screen.findByText(/^No connection/);

  expect(screen.queryByText(SITE_NAME)).not.toBeOnTheScreen();
});

it('removes all staff data from the phone at an offline sign-out', async () => {
  const app = await launchSignedIn();
  await waitFor(() => expect(listStoredText(app)).toContain(SITE_NAME));
  app.device.connectivity.setOnline(false);

  await signOut();

  await waitFor(() => expect(listStoredText(app)).not.toMatch(new RegExp(`${SITE_NAME}|${FIRST_USER.id}`)));
});

it('does not store a response that arrives after sign-out', async () => {
  let deliverResponse;
  const response = new Promise((resolve) => (deliverResponse = resolve));
  const app = await launchSignedIn({ '/staff/home': () => response });
  await signOut();

  await act(async () => deliverResponse(STAFF_HOME));

  await app.restart();
  expect(listStoredText(app)).not.toContain(SITE_NAME);
});

it('shows a second user of the same area nothing of the first', async () => {
  const app = await launchSignedIn();
  await screen.findByText(SITE_NAME);
  await signOut();
  app.server.setRoutes({ '/auth/login': createSession(SECOND_USER), '/staff/home': neverRespond });

  fireEvent.press(screen.getByText('Staff sign-in'));
  fireEvent.changeText(await screen.findByLabelText('Username'), 'second');
  fireEvent.changeText(screen.getByLabelText('Password'), 'password');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  await screen.findByRole('tab', { name: 'Systems' });
  expect(screen.queryByText(SITE_NAME, { includeHiddenElements: true })).not.toBeOnTheScreen();
});
