import { screen, waitFor } from '@testing-library/react-native';

import type { Site } from '../src/services/api/types';
import { createStaffUser } from './support/fixtures';
import { isInRegion } from './support/isInRegion';
import { launchApp } from './support/launchApp';
import type { RecordedRequest } from './support/serverDouble';
import { createSite, createSiteDetail, createStaffHome } from './support/staffFixtures';
import { pressButton, pressRadio, pressTab, typeSearchText } from './support/userActions';

const BANG_BAN = createSite();
const PHAK_HAI = createSite({ id: 'site-2', name: 'Phak Hai', systemType: 'lighting', lat: 14.46, lng: 100.34 });
const LOPBURI = createSite({ id: 'site-3', name: 'Lopburi', roadNo: 'ลบ.3011', lat: 15.3, lng: 100.9 });
const NAN = createSite({ id: 'site-4', name: 'Nan', roadNo: 'นน.4005', areaCode: 'A2', lat: 18.8, lng: 100.8 });

async function openInstallationMap(sites: Site[]) {
  const { device } = await launchApp({
    signedInAs: createStaffUser(),
    routes: {
      '/staff/home': createStaffHome(),
      '/sites/site-1': createSiteDetail(),
      '/sites': ({ query }: RecordedRequest) =>
        sites
          .filter((site) => query.get('scope') === 'all' || site.areaCode === 'A1')
          .filter((site) => site.roadNo.includes(query.get('q') ?? '')),
    },
  });
  await pressTab('Map');
  await screen.findByTestId('map');
  return {
    listSitesInView: () => sites.filter((site) => isInRegion(site, device.map.getRegion())),
  };
}

describe('Installation Map', () => {
  it('opens on the sites of the user’s areas', async () => {
    const { listSitesInView } = await openInstallationMap([BANG_BAN, LOPBURI, NAN]);
    expect(listSitesInView()).toEqual([BANG_BAN, LOPBURI]);
  });

  it('Acceptance check 12: Road search on the map', async () => {
    const { listSitesInView } = await openInstallationMap([BANG_BAN, PHAK_HAI, LOPBURI]);
    typeSearchText('4005');
    await waitFor(() => expect(listSitesInView()).toEqual([BANG_BAN, PHAK_HAI]));
  });

  it('fits every matching road, then the chosen one', async () => {
    const { listSitesInView } = await openInstallationMap([BANG_BAN, NAN]);
    typeSearchText('4005');
    await waitFor(() => expect(listSitesInView()).toEqual([BANG_BAN, NAN]));
    await pressButton('All 2 matching roads');
    await pressRadio(/นน.4005/);
    expect(listSitesInView()).toEqual([NAN]);
  });

  it('says when no site matches', async () => {
    await openInstallationMap([BANG_BAN]);
    typeSearchText('9999');
    expect(await screen.findByText(/No sites match “9999”/)).toBeVisible();
  });

  it('filters by system type', async () => {
    await openInstallationMap([BANG_BAN, PHAK_HAI]);
    await pressRadio('Street lighting');
    expect(screen.getByRole('button', { name: 'Phak Hai · Street lighting · Online' })).toBeVisible();
    expect(screen.queryByRole('button', { name: /Bang Ban bridge/ })).toBeNull();
  });

  it('opens Site Detail from the card of a site', async () => {
    await openInstallationMap([BANG_BAN]);
    await pressButton(/Bang Ban bridge/);
    await pressButton('Details');
    expect(await screen.findByText('Site information')).toBeVisible();
  });

  it('shows the card of a site in another area without a way to its details', async () => {
    await openInstallationMap([NAN]);
    await pressButton(/^Nan/);
    expect(screen.getByText(/This site is outside your area/)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Details' })).toBeNull();
  });
});
