import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { createProvinceOverview, createStaffUser } from './support/fixtures';
import { launchApp } from './support/launchApp';
import { createProblem, type RecordedRequest, type Routes } from './support/serverDouble';
import {
  createEquipment,
  createMetricSeries,
  createSite,
  createSiteDetail,
  createSiteStats,
  createStaffHome,
} from './support/staffFixtures';
import { pressButton, pressRadio, pressTab, typeSearchText } from './support/userActions';

const SITES = [
  createSite(),
  createSite({ id: 'site-2', name: 'Sena market', roadNo: 'อย.3011', status: 'faulty' }),
  createSite({ id: 'site-3', name: 'Pa Mok underpass', roadNo: 'อท.2034', province: 'TH-15' }),
];

async function openSystems(routes: Routes = {}) {
  const app = await launchApp({
    signedInAs: createStaffUser(),
    routes: {
      '/overview': [createProvinceOverview(), createProvinceOverview({ code: 'TH-15', nameEn: 'Ang Thong' })],
      '/staff/home': createStaffHome(),
      '/systems': [{ systemType: 'counting', total: 3, online: 2, faulty: 1 }],
      '/sites': SITES,
      '/sites/site-1': createSiteDetail(),
      '/sites/site-1/stats': createSiteStats([]),
      ...routes,
    },
  });
  await pressTab('Systems');
  return app;
}

async function openSiteList(routes?: Routes) {
  const app = await openSystems(routes);
  await pressButton(/Traffic counting/);
  await screen.findByText('Bang Ban bridge');
  return app;
}

async function openSiteDetail(routes?: Routes) {
  const app = await openSiteList(routes);
  await pressButton(/Bang Ban bridge/);
  return app;
}

function listSiteNames() {
  return screen.queryAllByText(/^(Bang Ban|Sena|Pa Mok|Mae Rim) /).map((text) => text.props.children);
}

describe('Systems', () => {
  it('shows the total, online and faulty counts of a type', async () => {
    await openSystems();
    expect(await screen.findByRole('button', { name: /Traffic counting/ })).toHaveTextContent(/2 of 3 online1 faulty/);
  });

  it('searches the sites of every type on the server', async () => {
    await openSystems({
      '/sites': ({ query }: RecordedRequest) =>
        query.get('q') === 'road name' && !query.has('type') ? [SITES[2]] : SITES,
    });
    typeSearchText('road name');
    await waitFor(() => expect(listSiteNames()).toEqual(['Pa Mok underpass']));
  });
});

describe('Site list', () => {
  it('requests the chosen type', async () => {
    const app = await openSiteList();
    expect(app.server.listRequests('/sites').map(({ query }) => query.get('type'))).toEqual(['counting']);
  });

  it('lists faulty sites first', async () => {
    await openSiteList();
    expect(listSiteNames()).toEqual(['Sena market', 'Bang Ban bridge', 'Pa Mok underpass']);
  });

  it('drops a site of another area', async () => {
    await openSiteList({
      '/sites': [createSite(), createSite({ id: 'site-4', name: 'Mae Rim junction', areaCode: 'A2' })],
    });
    expect(listSiteNames()).toEqual(['Bang Ban bridge']);
  });

  it('filters by status', async () => {
    await openSiteList();
    await pressRadio('Faulty (1)');
    expect(listSiteNames()).toEqual(['Sena market']);
  });

  it.each([
    { menu: 'All roads', option: /อย.3011/, expected: 'Sena market' },
    { menu: 'All provinces', option: /Ang Thong/, expected: 'Pa Mok underpass' },
  ])('filters from the menu $menu', async ({ menu, option, expected }) => {
    await openSiteList();
    await pressButton(menu);
    await pressRadio(option);
    expect(listSiteNames()).toEqual([expected]);
  });

  it('searches the cached list while offline, ignoring spaces and dots', async () => {
    const app = await openSiteList();
    await act(async () => app.device.connectivity.setOnline(false));
    typeSearchText('อย 3011');
    await waitFor(() => expect(listSiteNames()).toEqual(['Sena market']));
  });

  it('stores no search response, which would evict the lists', async () => {
    const match = createSite({ name: 'Mae Rim junction' });
    const app = await openSiteList({ '/sites': ({ query }: RecordedRequest) => (query.has('q') ? [match] : SITES) });

    typeSearchText('road name');
    await screen.findByText(match.name);

    expect([...app.device.storage.entries.values()].join()).not.toContain(match.name);
  });

  it('offers to clear filters that match nothing', async () => {
    await openSiteList({ '/sites': [createSite()] });
    await pressRadio('Faulty (0)');
    await pressButton('Clear filters');
    expect(listSiteNames()).toEqual(['Bang Ban bridge']);
  });
});

describe('Site Detail', () => {
  it('translates a known equipment kind and shows any other as written', async () => {
    const equipment = [createEquipment({ kind: 'powerSupply' }), createEquipment({ kind: 'Solar charger' })];
    await openSiteDetail({ '/sites/site-1': createSiteDetail({ equipment }) });
    expect(await screen.findByText('Power supply')).toBeVisible();
    expect(screen.getByText('Solar charger')).toBeVisible();
  });

  it('says when everything at the site is down', async () => {
    const equipment = [createEquipment({ status: 'offline' }), createEquipment({ kind: 'circuit', status: 'fault' })];
    await openSiteDetail({ '/sites/site-1': createSiteDetail({ equipment }) });
    expect(await screen.findByText('Everything at this site is down')).toBeVisible();
  });

  it('loads the statistics of the chosen period', async () => {
    await openSiteDetail({
      '/sites/site-1/stats': ({ query }: RecordedRequest) =>
        createSiteStats([createMetricSeries(query.get('range') === '7d' ? [4000, 5000] : [400, 500])]),
    });
    await screen.findByText('900 vehicles');
    await pressRadio('7 days');
    expect(await screen.findByText('9,000 vehicles')).toBeVisible();
  });

  it('draws an unknown metric', async () => {
    const series = createMetricSeries([3.25, 4], { metric: 'axleSpacingM', unit: null, aggregation: 'average' });
    await openSiteDetail({ '/sites/site-1/stats': createSiteStats([series]) });
    expect(await screen.findByRole('img', { name: /Axle spacing m.*Lowest: 3.25/ })).toBeVisible();
  });

  it('keeps the devices when only the statistics fail', async () => {
    await openSiteDetail({ '/sites/site-1/stats': createProblem(503, 'unavailable') });
    expect(await screen.findByRole('button', { name: 'Retry' })).toBeVisible();
    expect(screen.getByText('Router')).toBeVisible();
  });

  it('hands the coordinates to the maps app of the phone', async () => {
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await openSiteDetail();
    fireEvent.press(await screen.findByText('Open in Maps'));
    expect(openURL).toHaveBeenCalledWith(
      Platform.select({
        ios: 'maps://?ll=14.37,100.48&q=Bang%20Ban%20bridge',
        android: 'geo:14.37,100.48?q=14.37,100.48(Bang%20Ban%20bridge)',
      }),
    );
  });

  it.each([
    { cause: 'the server refuses', route: createProblem(403, 'outside_area') },
    { cause: 'the server sends', route: createSiteDetail({ areaCode: 'A2' }) },
  ])('shows no device when $cause a site of another area', async ({ route }) => {
    await openSiteDetail({ '/sites/site-1': route });
    expect(await screen.findByText('This site is outside your area')).toBeVisible();
    expect(screen.queryByText('Router')).toBeNull();
  });

  it('drops statistics of another area', async () => {
    await openSiteDetail({ '/sites/site-1/stats': createSiteStats([createMetricSeries([400])], { areaCode: 'A2' }) });
    await screen.findByText('This site is outside your area');
    expect(screen.queryByText('400 vehicles')).toBeNull();
  });
});
