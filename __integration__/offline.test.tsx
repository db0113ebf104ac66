import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { REFRESH_INTERVAL_MS, RETRY_INTERVAL_MS } from '../src/app/queryClient';
import { formatClockTime, HOUR_MS, MINUTE_MS } from '../src/lib/time';
import { REQUEST_TIMEOUT_MS } from '../src/services/api/sendRequest';
import { createFloodPoint, createPointRoutes } from './support/fixtures';
import { launchApp } from './support/launchApp';
import { createProblem, neverRespond, refuseConnection } from './support/serverDouble';
import { advanceTime } from './support/userActions';

const LAUNCH_TIME = Date.now();
const PINNED_VALUE = 'Flooded, 42 cm, rising';

const listFloodRequests = (server) => server.listRequests('/points').filter(({ url }) => url.endsWith('?layer=flood'));

const point = createFloodPoint();

/** Launches online with `point` pinned, and lets every response reach the storage. */
async function launchWithPin() {
  const app = await launchApp({ routes: createPointRoutes([point]), pins: [point] });
  await advanceTime(1000);
  return app;
}

async function restartOffline(app, url?: string) {
  app.device.connectivity.setOnline(false);
  await app.restart(url);
}

async function searchFor(text) {
  fireEvent.press(screen.getByRole('tab', { name: 'Search' }));
  fireEvent.changeText(await screen.findByPlaceholderText('Road, province or place'), text);
}

describe('a cold start without a network', () => {
  it("shows the pins under a banner with the data's time", async () => {
    await restartOffline(await launchWithPin());

    expect(await screen.findByText(PINNED_VALUE)).toBeOnTheScreen();
    expect(screen.getByText('No connection. Showing data from 18:00.')).toBeOnTheScreen();
  });

  it('shows the detail of a pin that was never opened', async () => {
    await restartOffline(await launchWithPin(), `kilopost://points/${point.id}`);

    expect(await screen.findByText(new RegExp(`Read at ${formatClockTime(point.updatedAt)}`))).toBeOnTheScreen();
  });

  it('shows the floods of a road that was never opened', async () => {
    const app = await launchApp({ routes: createPointRoutes([point]) });
    await advanceTime(1000);

    await restartOffline(app, `kilopost://roads/${encodeURIComponent(point.roadNo)}`);

    expect(await screen.findByText('Impassable at km 12+500')).toBeOnTheScreen();
  });

  it('finds a stored flood point in Search', async () => {
    const app = await launchApp({ routes: createPointRoutes([point]) });
    await advanceTime(1000);
    await restartOffline(app);

    await searchFor('bang ban');

    expect(await screen.findByText('Bang Ban bridge')).toBeOnTheScreen();
  });

  it('shows the pins when every other stored entry is damaged', async () => {
    const app = await launchWithPin();
    const { entries } = app.device.storage;
    [...entries.keys()].filter((key) => /^(response|floods)/.test(key)).forEach((key) => entries.set(key, '{"cut'));

    await restartOffline(app);

    expect(await screen.findByText(PINNED_VALUE)).toBeOnTheScreen();
  });

  it('recovers when the network returns without a report from the phone', async () => {
    const app = await launchWithPin();
    await restartOffline(app);
    await screen.findByText(/^No connection/);

    app.device.connectivity.reconnectSilently();
    await advanceTime(RETRY_INTERVAL_MS + 1000);

    expect(screen.queryByText(/^No connection/)).not.toBeOnTheScreen();
  });

  it('recovers when the network returns', async () => {
    const app = await launchWithPin();
    await restartOffline(app);
    app.server.setRoutes(createPointRoutes([createFloodPoint({}, { waterCm: 55 })]));

    app.device.connectivity.setOnline(true);

    expect(await screen.findByText('Flooded, 55 cm, rising')).toBeOnTheScreen();
    expect(screen.queryByText(/Showing data from/)).not.toBeOnTheScreen();
  });
});

describe('a point that floods after it was cached as normal', () => {
  const roadUrl = `kilopost://roads/${encodeURIComponent(point.roadNo)}`;

  async function launchBeforeFlood() {
    const dryPoint = createFloodPoint({}, { level: 'normal', passable: true, waterCm: 0 });
    const app = await launchApp({ routes: createPointRoutes([dryPoint]), pins: [dryPoint] });
    await advanceTime(1000);
    app.server.setRoutes(createPointRoutes([point]));
    return app;
  }

  it("shows on its road offline, when only the pins' request has seen the flood", async () => {
    const app = await launchBeforeFlood();
    await advanceTime(REFRESH_INTERVAL_MS);

    await restartOffline(app, roadUrl);

    expect(await screen.findByText('Impassable at km 12+500')).toBeOnTheScreen();
  });

  it('shows on its pin offline, when only the national layer has seen the flood', async () => {
    const app = await launchBeforeFlood();
    fireEvent.press(screen.getByRole('tab', { name: 'Search' }));
    await advanceTime(5 * MINUTE_MS);

    await restartOffline(app);

    expect(await screen.findByText(PINNED_VALUE)).toBeOnTheScreen();
  });
});

describe('a failing server', () => {
  it.each([
    ['is slow', neverRespond, 'Slow connection.'],
    ['is unreachable', refuseConnection, 'Can’t reach the server.'],
    ['answers 503', createProblem(503, 'unavailable'), 'Temporarily unavailable (field network or power).'],
  ])('that %s leaves the pins under a banner', async (_description, route, expectedCause) => {
    const app = await launchWithPin();
    app.server.setRoutes({ '/points': route });

    await advanceTime(REFRESH_INTERVAL_MS + REQUEST_TIMEOUT_MS);

    expect(screen.getByText(`${expectedCause} Showing data from 18:00.`)).toBeOnTheScreen();
    expect(screen.getByText(PINNED_VALUE)).toBeOnTheScreen();
  });

  it('is retried without a user action', async () => {
    const app = await launchApp({ routes: { '/points': refuseConnection }, pins: [point] });
    await screen.findByText(/Can’t reach the server/);
    app.server.setRoutes(createPointRoutes([point]));

    await advanceTime(RETRY_INTERVAL_MS + 1000);

    expect(screen.queryByText(/Can’t reach the server/)).not.toBeOnTheScreen();
  });

  it('that needs 20 seconds for the national layer still updates an open flood map', async () => {
    const app = await launchApp();
    await advanceTime(REFRESH_INTERVAL_MS);
    app.server.setRoutes({ '/points': () => new Promise((resolve) => setTimeout(resolve, 20_000, [point])) });

    fireEvent.press(screen.getByRole('tab', { name: 'Map' }));
    await advanceTime(2 * MINUTE_MS);

    expect(screen.getByRole('button', { name: 'Bang Ban bridge, Impassable' })).toBeOnTheScreen();
  });

  it('does not delay Home, which draws from storage before any response', async () => {
    await launchApp({ routes: { '/points': neverRespond, '/overview': neverRespond }, pins: [point] });

    expect(screen.getByText(PINNED_VALUE)).toBeOnTheScreen();
  });

  it('lets Search show cached matches before the request times out', async () => {
    await launchApp({ routes: { ...createPointRoutes([point]), '/search': neverRespond } });

    await searchFor('bang ban');

    expect(await screen.findByText('Bang Ban bridge')).toBeOnTheScreen();
  });
});

describe('requests', () => {
  it('for Home are the overview and one list of pins, before the national flood layer', async () => {
    const app = await launchApp({ routes: { '/points': neverRespond }, pins: [point] });

    await advanceTime(1000);

    expect(app.server.requests.map(({ url }) => url.replace(/^.*test/, '')).sort()).toEqual([
      '/overview',
      `/points?ids=${point.id}`,
    ]);
  });

  it('revalidate the stored floods every 5 minutes', async () => {
    const app = await launchWithPin();

    await advanceTime(5 * MINUTE_MS);

    expect(listFloodRequests(app.server)).toHaveLength(2);
  });

  it('stop in the background', async () => {
    const app = await launchWithPin();
    await app.setAppState('background');
    const requestCount = app.server.requests.length;

    await advanceTime(10 * MINUTE_MS);

    expect(app.server.requests).toHaveLength(requestCount);
  });

  it('revalidate the stored floods on return to the foreground', async () => {
    const app = await launchWithPin();
    await app.setAppState('background');

    await app.setAppState('active');

    await waitFor(() => expect(listFloodRequests(app.server)).toHaveLength(2));
  });
});

describe('staleness', () => {
  it('follows the clock while the phone is offline', async () => {
    const app = await launchWithPin();
    app.device.connectivity.setOnline(false);
    await app.setAppState('background');
    jest.setSystemTime(LAUNCH_TIME + 3 * HOUR_MS);

    await app.setAppState('active');

    expect(await screen.findAllByText(/Last updated 17:50/)).not.toHaveLength(0);
  });

  it("follows the server's clock when the phone's is 3 hours behind", async () => {
    const headers = { Date: new Date(LAUNCH_TIME + 3 * HOUR_MS).toUTCString() };
    const routes = { '/points': () => Response.json([point], { headers }) };

    await launchApp({ routes, pins: [point] });

    expect(await screen.findAllByText(/Last updated 17:50/)).not.toHaveLength(0);
  });
});
