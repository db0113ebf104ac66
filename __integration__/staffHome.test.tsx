import { act, screen, waitFor } from '@testing-library/react-native';

import type { StaffHome } from '../src/services/api/types';
import { createStaffUser, getTimeMinutesAgo } from './support/fixtures';
import { launchApp } from './support/launchApp';
import { createProblem, type Routes } from './support/serverDouble';
import {
  createEventRoute,
  createFaultyDevice,
  createOfflineCamera,
  createSiteDetail,
  createStaffHome,
} from './support/staffFixtures';
import { pressButton } from './support/userActions';

function openStaffHome(home: StaffHome, routes: Routes = {}) {
  return launchApp({ signedInAs: createStaffUser(), routes: { '/staff/home': home, ...routes } });
}

const OTHER_AREA_DEVICE = createFaultyDevice({ id: 'equipment-2', siteNameEn: 'Mae Rim junction', areaCode: 'A2' });

describe('Staff Home', () => {
  it('Acceptance check 8: Staff area filter', async () => {
    await openStaffHome(createStaffHome([createFaultyDevice(), OTHER_AREA_DEVICE]));
    expect(await screen.findByText('Bang Ban bridge')).toBeVisible();
    expect(screen.getByText('1 device not working')).toBeVisible();
    expect(screen.queryByText(/Mae Rim/)).toBeNull();
  });

  it('lists an area that was added to the account after sign-in', async () => {
    await openStaffHome(createStaffHome([OTHER_AREA_DEVICE], { areaCodes: ['A1', 'A2'] }));
    expect(await screen.findByText('Mae Rim junction')).toBeVisible();
  });

  it('opens Site Detail from a faulty device', async () => {
    await openStaffHome(createStaffHome([createFaultyDevice()]), { '/sites/site-1': createSiteDetail() });
    await pressButton(/Router · 3 h/);
    expect(await screen.findByText('Site information')).toBeVisible();
  });

  it('shows five cameras that just went offline, and every offline camera behind See all', async () => {
    await openStaffHome(createStaffHome([5, 10, 15, 20, 25, 30, 90].map((minutes) => createOfflineCamera(minutes))));
    expect(await screen.findAllByText('อย.4005 · North')).toHaveLength(5);

    await pressButton('See all 6');
    await screen.findByText('Earlier');
    expect(screen.getAllByText('อย.4005 · North')).toHaveLength(7);
  });

  it('renders only the first rows of 300 faults', async () => {
    const devices = Array.from({ length: 300 }, (_, index) => createFaultyDevice({ id: `equipment-${index}` }));
    await openStaffHome(createStaffHome(devices));
    await screen.findByText('300 devices not working');
    expect(screen.getAllByText('Bang Ban bridge').length).toBeLessThan(50);
  });

  it('tells an account without areas so', async () => {
    const deviceCounts = { total: 0, online: 0, offline: 0, fault: 0 };
    await openStaffHome(createStaffHome([], { areaCodes: [], deviceCounts }));
    expect(await screen.findByText('No area assigned')).toBeVisible();
  });

  it('warns, and gives no all-clear, when no status was written for 2 hours', async () => {
    await openStaffHome(createStaffHome([], { statusCheckedAt: getTimeMinutesAgo(121) }));
    expect(await screen.findByText(/Device status was last updated/)).toBeVisible();
    expect(screen.queryByText('All devices working')).toBeNull();
  });

  it('keeps the list under a banner while offline', async () => {
    const app = await openStaffHome(createStaffHome([createFaultyDevice()]));
    await screen.findByText('Bang Ban bridge');
    await act(async () => app.device.connectivity.setOnline(false));
    expect(await screen.findByText(/No connection. Showing data from/)).toBeVisible();
    expect(screen.getByText('Bang Ban bridge')).toBeVisible();
  });

  it('loads on Retry after a failure without cached data', async () => {
    const app = await openStaffHome(createStaffHome(), { '/staff/home': createProblem(503, 'unavailable') });
    await screen.findByText('Temporarily unavailable (field network or power)');
    app.server.setRoutes({ '/staff/home': createStaffHome() });
    await pressButton('Retry');
    expect(await screen.findByText('All devices working')).toBeVisible();
  });
});

describe('Live updates', () => {
  it('shows a change that the event stream reports', async () => {
    const events = createEventRoute();
    const app = await openStaffHome(createStaffHome(), { '/staff/events': events.route });
    await screen.findByText('All devices working');

    app.server.setRoutes({ '/staff/home': createStaffHome([createFaultyDevice()]) });
    events.sendChange('equipment');
    expect(await screen.findByText('1 device not working')).toBeVisible();
  });

  it('closes the stream in the background and opens another on return', async () => {
    const app = await openStaffHome(createStaffHome());
    const listAbortedFlags = () => app.server.listRequests('/staff/events').map(({ signal }) => signal.aborted);
    await waitFor(() => expect(listAbortedFlags()).toEqual([false]));

    await app.setAppState('background');
    expect(listAbortedFlags()).toEqual([true]);
    await app.setAppState('active');
    await waitFor(() => expect(listAbortedFlags()).toEqual([true, false]));
  });
});
