import { fireEvent, screen } from '@testing-library/react-native';

import { MINUTE_MS } from '../src/lib/time';
import { createFloodPoint, createPointRoutes, createProvinceOverview, getTimeMinutesAgo } from './support/fixtures';
import { launchApp } from './support/launchApp';
import { createProblem, neverRespond } from './support/serverDouble';
import { advanceTime } from './support/userActions';

const floodedOverview = [createProvinceOverview({ floodedReadTimes: [getTimeMinutesAgo(5), getTimeMinutesAgo(9)] })];

it('tells a new user how to add a pin', async () => {
  await launchApp();

  expect(await screen.findByText('No pinned points yet. Search or use Near me.')).toBeVisible();
});

it('leads with nationwide floods without pins', async () => {
  await launchApp({ routes: { '/overview': floodedOverview } });

  expect(await screen.findByText('2 points flooded in Ayutthaya')).toBeVisible();
});

it('draws the pins before any response', async () => {
  await launchApp({ routes: { '/overview': neverRespond, '/points': neverRespond }, pins: [createFloodPoint()] });

  expect(screen.getByText('Flooded, 42 cm, rising')).toBeVisible();
});

it('marks a card and the headline stale as the clock advances', async () => {
  const point = createFloodPoint({}, { readAt: getTimeMinutesAgo(119) });
  await launchApp({ routes: createPointRoutes([point]), pins: [point] });
  await screen.findByText('อย.4005 is impassable');

  await advanceTime(2 * MINUTE_MS);

  expect(screen.getByText('อย.4005 was impassable')).toBeVisible();
  expect(screen.getByText(/^Last updated/)).toBeVisible();
});

it('opens the point that the headline names', async () => {
  const point = createFloodPoint();
  await launchApp({ routes: createPointRoutes([point]), pins: [point] });

  fireEvent.press(screen.getByText('อย.4005 is impassable'));

  expect(await screen.findByRole('heading', { name: 'Bang Ban bridge' })).toBeVisible();
});

it('loads the headline on Retry after a failure', async () => {
  const app = await launchApp({ routes: { '/overview': createProblem(503, 'unavailable') } });
  await screen.findByText('Temporarily unavailable (field network or power)');
  app.server.setRoutes({ '/overview': floodedOverview });

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('2 points flooded in Ayutthaya')).toBeVisible();
});

it.each(['Traffic', 'Flood', 'Air', 'Signs', 'Signals', 'Lighting'])(
  'opens the %s layer from its tile',
  async (name) => {
    await launchApp();

    fireEvent.press(screen.getByRole('button', { name }));

    expect(await screen.findByRole('radio', { name, checked: true })).toBeVisible();
  },
);
