import { screen } from '@testing-library/react-native';

import type { CameraAlert } from '../src/services/api/types';
import { createStaffUser } from './support/fixtures';
import { launchApp } from './support/launchApp';
import { createAlert, createSiteDetail, createStaffHome } from './support/staffFixtures';
import { pressButton, pressByRole, pressRadio, pressTab } from './support/userActions';

const ALERTS = [
  createAlert({ cameraId: 'camera-1', siteNameEn: 'Sena', severity: 3 }),
  createAlert({ cameraId: 'camera-2', siteNameEn: 'Pa Mok', severity: 3, acknowledgedOnWeb: true, roadNo: 'อท.2034' }),
  createAlert({ cameraId: 'camera-3', siteNameEn: 'Lat Chit', severity: 1 }),
];

async function openAlerts(alerts: CameraAlert[]) {
  await launchApp({
    signedInAs: createStaffUser(),
    routes: { '/staff/home': createStaffHome(), '/alerts': alerts, '/sites/site-1': createSiteDetail() },
  });
  await pressTab(/Alerts/);
}

function findAlertCards() {
  return screen.findAllByRole('button', { name: /^Offline/ });
}

describe('Alerts', () => {
  it('Acceptance check 10: Alert order', async () => {
    await openAlerts(ALERTS);
    const [first, second, third] = await findAlertCards();
    expect(first).toHaveTextContent(/Sena.*High.*Not acknowledged/);
    expect(second).toHaveTextContent(/Pa Mok.*High.*Acknowledged/);
    expect(third).toHaveTextContent(/Lat Chit.*Low/);
  });

  it('drops an alert of another area from the list and from the count on the tab', async () => {
    await openAlerts([...ALERTS, createAlert({ cameraId: 'camera-4', areaCode: 'A2' })]);
    expect(await findAlertCards()).toHaveLength(3);
    expect(screen.getByRole('tab', { name: 'Alerts, 3' })).toBeVisible();
  });

  it('opens Site Detail', async () => {
    await openAlerts([createAlert()]);
    await pressButton(/Offline 41 min/);
    expect(await screen.findByText('Site information')).toBeVisible();
  });

  it('filters to unacknowledged alerts', async () => {
    await openAlerts(ALERTS);
    await pressByRole('checkbox', 'Not acknowledged (2)');
    expect(await findAlertCards()).toHaveLength(2);
    expect(screen.queryByText('Pa Mok')).toBeNull();
  });

  it('filters by road', async () => {
    await openAlerts(ALERTS);
    await pressButton('All roads');
    await pressRadio(/อท.2034/);
    expect(await findAlertCards()).toHaveLength(1);
    expect(screen.getByText('Pa Mok')).toBeVisible();
  });

  it('says when everything at a site is down', async () => {
    await openAlerts([createAlert({ siteFaultyDeviceCount: 4 }), createAlert({ cameraId: 'camera-2' })]);
    expect(await screen.findAllByText('Everything at this site is down')).toHaveLength(1);
  });

  it('says when no camera is offline', async () => {
    await openAlerts([]);
    expect(await screen.findByText('No cameras offline')).toBeVisible();
  });
});
