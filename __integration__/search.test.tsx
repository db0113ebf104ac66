import { fireEvent, screen } from '@testing-library/react-native';

import type { Road, SearchResults } from '../src/services/api/types';
import { createFloodPoint, createPointRoutes } from './support/fixtures';
import { launchApp } from './support/launchApp';
import { createProblem, type Routes } from './support/serverDouble';
import { typeSearchText } from './support/userActions';

const point = createFloodPoint();
const road: Road = { roadNo: 'อย.4005', name: 'บางบาล -\nผักไห่', nameEn: null, provinces: ['TH-14'], pointCount: 1 };
const results: SearchResults = {
  roads: [road],
  provinces: [{ code: 'TH-10', name: 'กรุงเทพมหานคร', nameEn: 'Bangkok' }],
  places: [point],
};

async function openSearch(searchRoute: Routes[string] = results) {
  const app = await launchApp({ routes: { ...createPointRoutes([point]), '/search': searchRoute } });
  fireEvent.press(screen.getByRole('button', { name: 'Road, province or place' }));
  await screen.findByRole('searchbox');
  return app;
}

it('asks for a second character', async () => {
  await openSearch();

  typeSearchText('b');

  expect(await screen.findByText(/Type 2 or more characters/)).toBeVisible();
});

it('sends one request for a burst of typing', async () => {
  const app = await openSearch();

  ['b', 'ba', 'ban', 'bang'].forEach(typeSearchText);
  await screen.findByText('Bangkok');

  expect(app.server.listRequests('/search').map(({ query }) => query.get('q'))).toEqual(['bang']);
});

it('groups results as Roads, Provinces and Places', async () => {
  await openSearch();

  typeSearchText('bang');
  await screen.findByText('Bangkok');

  expect(screen.getAllByRole('heading').map((heading) => heading.props.children)).toEqual([
    'Search',
    'Roads',
    'Provinces',
    'Places',
  ]);
});

it.each([
  ['road', 'บางบาล - ผักไห่', 'อย.4005'],
  ['place', 'Bang Ban bridge', 'Bang Ban bridge'],
])('opens a %s', async (_kind, rowText, expectedTitle) => {
  await openSearch();
  typeSearchText('bang');

  fireEvent.press(await screen.findByText(rowText));

  expect(await screen.findByRole('heading', { name: expectedTitle })).toBeVisible();
});

it('shows the rest of a long group on request', async () => {
  const roads = Array.from({ length: 7 }, (_, index) => ({ ...road, roadNo: `อย.400${index}` }));
  await openSearch({ ...results, roads });
  typeSearchText('400');

  fireEvent.press(await screen.findByRole('button', { name: 'Show all 7' }));

  expect(screen.getByText('อย.4006 · Ayutthaya')).toBeVisible();
});

it('says when nothing matches', async () => {
  await openSearch({ roads: [], provinces: [], places: [] });

  typeSearchText('zzz');

  expect(await screen.findByText('Nothing found for “zzz”')).toBeVisible();
});

it('shows a failure, not an empty result, after a server error', async () => {
  await openSearch(createProblem(503, 'unavailable'));

  typeSearchText('zzz');

  expect(await screen.findByText('Temporarily unavailable (field network or power)')).toBeVisible();
});
