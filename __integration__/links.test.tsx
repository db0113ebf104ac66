import { screen } from '@testing-library/react-native';
import { createFloodPoint, createPointRoutes, createStaffUser } from './support/fixtures';
import { launchApp } from './support/launchApp';
import { createStaffHome } from './support/staffFixtures';
import { pressButton } from './support/userActions';

const BRIDGE = createFloodPoint();
const CANAL = createFloodPoint({ id: 'canal', nameEn: 'Amphawa canal' });
const BRIDGE_URL = `kilopost://points/${BRIDGE.id}`;
const routes = { ...createPointRoutes([BRIDGE, CANAL]), '/staff/home': createStaffHome() };

const findHeading = (name: string) => screen.findByRole('heading', { name });

it('opens a link that the phone takes a second to deliver', async () => {
  await launchApp({ routes, url: new Promise((resolve) => setTimeout(resolve, 1000, BRIDGE_URL)) });

  expect(await findHeading('Bang Ban bridge')).toBeVisible();
});

it('replaces the open point when a link arrives', async () => {
  const app = await launchApp({ routes, url: BRIDGE_URL });
  await findHeading('Bang Ban bridge');

  await app.openLink(`kilopost://points/${CANAL.id}`);

  expect(await findHeading('Amphawa canal')).toBeVisible();
});

it('returns from a linked point to Staff Home in staff mode', async () => {
  await launchApp({ routes, url: BRIDGE_URL, signedInAs: createStaffUser() });
  await findHeading('Bang Ban bridge');

  await pressButton('Back');

  expect(await findHeading('All devices working')).toBeVisible();
});

it.each(['points/', 'points/%E0%B8', 'roads/a/b', 'SiteDetail?siteId=site-1', ''])(
  'opens Home for kilopost://%s',
  async (path) => {
    await launchApp({ routes, url: `kilopost://${path}` });

    expect(await findHeading('Pinned')).toBeVisible();
  },
);

it.each(['?fbclid=abc', '?pointId=canal&pointId=other'])('ignores the query %s', async (query) => {
  await launchApp({ routes, url: BRIDGE_URL + query });

  expect(await findHeading('Bang Ban bridge')).toBeVisible();
});
