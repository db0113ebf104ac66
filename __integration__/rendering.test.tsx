import { fireEvent, screen } from '@testing-library/react-native';
import { describePoint } from '../src/features/points/describePoint';
import { createDeviceDouble } from './support/doubles';
import { createFloodPoint, createPointRoutes } from './support/fixtures';
import { launchApp } from './support/launchApp';
import { advanceTime, pressButton, pressTab } from './support/userActions';

// A point's row or card calls describePoint once per render, so its calls count those renders.
jest.mock('../src/features/points/describePoint', () => {
  const actualModule = jest.requireActual('../src/features/points/describePoint');
  return { ...actualModule, describePoint: jest.fn(actualModule.describePoint) };
});

const NATIONAL_FLOOD_COUNT = 2000;
const NORMAL = { level: 'normal', passable: true, waterCm: 0 } as const;

function createFloodLayer() {
  return Array.from({ length: NATIONAL_FLOOD_COUNT }, (_, index) => {
    const id = `flood-${String(index).padStart(4, '0')}`;
    const location = {
      roadNo: `อย.${4000 + Math.floor(index / 50)}`,
      kilometer: index % 50,
      lat: 14.37 + index / 10_000,
    };
    return createFloodPoint({ id, nameEn: `Gauge ${id}`, ...location }, NORMAL);
  });
}

/** Answers the national layer later than other requests, as a phone receives it. */
function createRoutes(points) {
  const routes = createPointRoutes(points);
  return {
    '/roads/อย.4000': { roadNo: 'อย.4000', name: null, nameEn: null, provinces: ['TH-14'], pointCount: 50 },
    async '/points'(request) {
      if (request.url.endsWith('?layer=flood')) await new Promise((resolve) => setTimeout(resolve, 200));
      return routes['/points'](request);
    },
  };
}

const listRenderedIds = () => [...new Set(describePoint.mock.calls.map(([point]) => point.id))];

/** Refreshes the screen without a clock tick, which would render every age again. */
async function refreshWithChangedPoint(app, points, changedIndex) {
  const changedPoints = points.with(changedIndex, {
    ...points[changedIndex],
    latestReading: { ...points[changedIndex].latestReading, waterCm: 3 },
  });
  await advanceTime(1000);
  app.server.setRoutes(createRoutes(changedPoints));
  describePoint.mockClear();
  app.device.connectivity.setOnline(false);
  app.device.connectivity.setOnline(true);
  await advanceTime(100);
  await advanceTime(1000);
}

const points = createFloodLayer();

describe('a refresh that changes one point', () => {
  it('renders one card of Home with 50 pins', async () => {
    const app = await launchApp({ routes: createRoutes(points), pins: points.slice(0, 50) });
    const [shownName] = screen.getAllByText(/^Gauge /).map((node) => node.props.children);
    const changedIndex = points.findIndex((point) => point.nameEn === shownName);

    await refreshWithChangedPoint(app, points, changedIndex);

    expect(listRenderedIds()).toEqual([points[changedIndex].id]);
  });

  it('renders one row of a road', async () => {
    const app = await launchApp({ routes: createRoutes(points), url: `kilopost://roads/${encodeURI('อย.4000')}` });

    await refreshWithChangedPoint(app, points, 3);

    expect(listRenderedIds()).toEqual([points[3].id]);
  });

  it('renders one row of the national list', async () => {
    const app = await launchApp({ routes: createRoutes(points) });
    await pressTab('Map');
    await pressButton('List');

    await refreshWithChangedPoint(app, points, 3);

    expect(listRenderedIds()).toEqual([points[3].id]);
  });

  it('renders one row of Near me', async () => {
    const device = createDeviceDouble();
    device.location.setPermission('granted');
    device.location.setPosition(points[0]);
    const app = await launchApp({ device, routes: createRoutes(points) });
    await pressTab('Near me');

    await refreshWithChangedPoint(app, points, 3);

    expect(listRenderedIds()).toEqual([points[3].id]);
  });
});

it('renders no result row for a keystroke in Search', async () => {
  await launchApp({ routes: { '/search': { roads: [], provinces: [], places: points.slice(0, 40) } } });
  await pressTab('Search');
  const field = screen.getByPlaceholderText('Road, province or place');
  fireEvent.changeText(field, 'gau');
  await screen.findByText(points[0].nameEn);
  describePoint.mockClear();

  fireEvent.changeText(field, 'gaug');

  expect(listRenderedIds()).toEqual([]);
});
