import { screen } from '@testing-library/react-native';

import { formatTimestamp } from '../src/lib/time';
import { PIN_LIMIT } from '../src/stores/pinStore';
import { createFloodPoint, createPointRoutes } from './support/fixtures';
import { launchApp } from './support/launchApp';
import { createProblem } from './support/serverDouble';
import { pressButton } from './support/userActions';

const EMPTY_MESSAGE = 'No pinned points yet. Search or use Near me.';
const point = createFloodPoint();
const routes = createPointRoutes([point]);
const url = `kilopost://points/${point.id}`;

it('Acceptance check 1: Pin a point', async () => {
  await launchApp({ routes, url });

  await pressButton('Pin');
  await pressButton('Back');

  const readingTime = formatTimestamp(String(point.updatedAt), Date.now(), 'en');
  expect(await screen.findByText('Bang Ban bridge')).toBeVisible();
  expect(screen.getByText(`Read at ${readingTime}`)).toBeVisible();
});

it('plays a light haptic on pin', async () => {
  const app = await launchApp({ routes, url });

  await pressButton('Pin');

  expect(app.device.haptics.playLightImpact).toHaveBeenCalledTimes(1);
});

it('refuses a pin over the limit, with a message', async () => {
  const pins = Array.from({ length: PIN_LIMIT }, (_, index) => createFloodPoint({ id: `pinned-${index}` }));
  await launchApp({ routes: createPointRoutes([point, ...pins]), url, pins });

  await pressButton('Pin');

  expect(await screen.findByText('You can pin up to 50 points. Remove one to add another.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Unpin' })).toBeNull();
});

it('says when a pin could not be saved', async () => {
  const app = await launchApp({ routes, url });
  app.device.storage.limits.totalBytes = 0;

  await pressButton('Pin');

  expect(await screen.findByText(/Couldn’t save your pins/)).toBeOnTheScreen();
});

it('restores a removed pin on Undo', async () => {
  await launchApp({ routes, url, pins: [point] });
  await pressButton('Unpin');

  await pressButton('Undo');

  expect(await screen.findByRole('button', { name: 'Unpin' })).toBeVisible();
});

it('offers to remove a pin whose point has left the feed', async () => {
  await launchApp({ routes: createPointRoutes([]), pins: [point] });
  await screen.findByText('No longer available');

  await pressButton('Remove Bang Ban bridge');

  expect(await screen.findByText(EMPTY_MESSAGE)).toBeVisible();
});

it('keeps a pin and its reading under a banner after a server error', async () => {
  await launchApp({ routes: { '/points': createProblem(503, 'unavailable') }, pins: [point] });

  expect(await screen.findByText(/^Temporarily unavailable.*Showing data from/)).toBeVisible();
  expect(screen.getByText('Flooded, 42 cm, rising')).toBeVisible();
});

describe('Clear pins', () => {
  async function openConfirmation() {
    await launchApp({ routes, pins: [point] });
    await pressButton('Settings');
    await pressButton(/Clear pins/);
  }

  it('removes every pin after confirmation', async () => {
    await openConfirmation();

    await pressButton('Clear all');

    expect(await screen.findByText('No pinned points')).toBeVisible();
  });

  it('keeps the pins on Cancel', async () => {
    await openConfirmation();

    await pressButton('Cancel');

    expect(screen.getByText('1 pinned point')).toBeVisible();
  });
});
