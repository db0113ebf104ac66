import { act, fireEvent, screen } from '@testing-library/react-native';

import { createSession, createStaffUser } from './support/fixtures';
import { launchApp } from './support/launchApp';
import { createProblem, neverRespond, refuseConnection, type Routes } from './support/serverDouble';
import { createStaffHome } from './support/staffFixtures';
import { pressButton } from './support/userActions';

const STAFF_ROUTES = { '/staff/home': createStaffHome() };

async function openSignIn(loginRoute: Routes[string]) {
  const app = await launchApp({ routes: { ...STAFF_ROUTES, '/auth/login': loginRoute } });
  await pressButton('Settings');
  await pressButton(/Staff sign-in/);
  await screen.findByLabelText('Username');
  return app;
}

async function submitCredentials(username = 'somchai', password = 'secret') {
  fireEvent.changeText(screen.getByLabelText('Username'), username);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  await pressButton('Sign in');
}

async function setPublicView(isOn: boolean) {
  await pressButton('Settings');
  fireEvent(await screen.findByLabelText('Public view'), 'valueChange', isOn);
  await pressButton('Back');
}

describe('Sign-in', () => {
  it('opens Staff Home', async () => {
    await openSignIn(createSession());
    await submitCredentials();
    expect(await screen.findByText('All devices working')).toBeVisible();
  });

  it('trims the username but not the password', async () => {
    const app = await openSignIn(createSession());
    await submitCredentials(' somchai ', ' secret ');
    await screen.findByText('All devices working');
    expect(app.server.listRequests('/auth/login')[0]?.body).toEqual({ username: 'somchai', password: ' secret ' });
  });

  it('Acceptance check 7: Sign-in without staff role', async () => {
    await openSignIn(createProblem(403, 'no_staff_access'));
    await submitCredentials();
    expect(await screen.findByText('This account has no staff access.')).toBeVisible();

    await pressButton('Close');
    await pressButton('Back');
    expect(await screen.findByRole('tab', { name: 'Near me' })).toBeVisible();
    expect(screen.queryByRole('tab', { name: 'Systems' })).toBeNull();
  });

  it.each([
    { route: createProblem(401, 'invalid_credentials'), message: /Wrong username or password/ },
    { route: createProblem(429, 'throttled'), message: /Too many attempts/ },
    { route: createProblem(503, 'unavailable'), message: /Sign-in is temporarily unavailable/ },
    { route: refuseConnection, message: /Can’t reach the server/ },
  ])('says $message and keeps the typed text', async ({ route, message }) => {
    await openSignIn(route);
    await submitCredentials();
    expect(await screen.findByText(message)).toBeVisible();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('secret');
  });

  it('says that it needs a connection while offline', async () => {
    const app = await openSignIn(createSession());
    await act(async () => app.device.connectivity.setOnline(false));
    expect(screen.getByText(/You need to be online to sign in/)).toBeVisible();
  });

  it('names the empty fields and sends no request', async () => {
    const app = await openSignIn(createSession());
    await submitCredentials('  ', '');
    expect(screen.getByText('Enter your username.')).toBeVisible();
    expect(screen.getByText('Enter your password.')).toBeVisible();
    expect(app.server.listRequests('/auth/login')).toHaveLength(0);
  });

  it('sends one request when submitted twice', async () => {
    const app = await openSignIn(neverRespond);
    await submitCredentials();
    await act(async () => fireEvent(screen.getByLabelText('Password'), 'submitEditing'));
    expect(app.server.listRequests('/auth/login')).toHaveLength(1);
  });

  it('shows the password on request', async () => {
    await openSignIn(createSession());
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
    await pressButton('Show password');
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });
});

describe('Account settings', () => {
  it('Acceptance check 11: Public view toggle', async () => {
    const app = await launchApp({ signedInAs: createStaffUser(), routes: STAFF_ROUTES });

    await setPublicView(true);
    expect(await screen.findByRole('tab', { name: 'Near me' })).toBeVisible();
    expect(screen.queryByRole('tab', { name: 'Systems' })).toBeNull();

    await setPublicView(false);
    expect(await screen.findByRole('tab', { name: 'Systems' })).toBeVisible();
    expect(app.server.listRequests('/auth/login')).toHaveLength(0);
  });

  it('returns to public mode after a confirmed sign-out', async () => {
    await launchApp({ signedInAs: createStaffUser(), routes: STAFF_ROUTES });
    await pressButton('Settings');
    await pressButton('Sign out');
    await screen.findByText('Sign out?');
    fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)!);
    expect(await screen.findByRole('button', { name: /Staff sign-in/ })).toBeVisible();
  });
});
