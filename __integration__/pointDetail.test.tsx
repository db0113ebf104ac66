import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { formatTimestamp } from '../src/lib/time';
import type { Point } from '../src/services/api/types';
import { THEMES } from '../src/theme';
import { createFloodPoint, createPoint, createPointRoutes, getTimeMinutesAgo } from './support/fixtures';
import { launchApp } from './support/launchApp';
import {
  createAirPoint,
  createLightingPoint,
  createSignalPoint,
  createSignPoint,
  createTrafficPoint,
} from './support/layerFixtures';
import { createProblem, neverRespond, type Routes } from './support/serverDouble';

const UNAVAILABLE_MESSAGE = 'Temporarily unavailable (field network or power)';

/** History requests stay pending unless `routes` answers them. */
async function openPoint(point: Point, { routes, hotline }: { routes?: Routes; hotline?: string } = {}) {
  const app = await launchApp({
    url: `kilopost://points/${point.id}`,
    hotline,
    routes: { ...createPointRoutes([point]), [`/${point.layer}/${point.id}`]: neverRespond, ...routes },
  });
  await screen.findByRole('heading', { name: String(point.nameEn) });
  return app;
}

function formatReadingTime(point: Point) {
  return formatTimestamp(String(point.updatedAt), Date.now(), 'en');
}

describe('traffic', () => {
  it('Acceptance check 4: Traffic label', async () => {
    await openPoint(createTrafficPoint({}, { total: 950, usualPeakTotal: 1000 }));

    expect(screen.getByText('Heavy')).toBeVisible();
    expect(screen.getByText('0.95')).toBeVisible();
  });

  it('shows only the count without a usual peak', async () => {
    await openPoint(createTrafficPoint({}, { usualPeakTotal: 0, peakRatio: null, trafficLevel: null }));

    expect(screen.getByText('950')).toBeVisible();
    expect(screen.queryByText(/usual rush hour|Light|Moderate|Heavy/)).toBeNull();
  });

  it('shows the vehicle types with their shares', async () => {
    const point = createTrafficPoint();
    const detail = { ...point.latestReading, byType: { car: 760, motorcycle: 190 }, history: [] };
    await openPoint(point, { routes: { '/traffic/traffic-1': detail } });

    expect(await screen.findByText('Motorcycle')).toBeVisible();
    expect(screen.getByText('20%')).toBeVisible();
  });
});

describe('air', () => {
  it('Acceptance check 5: AQI source and time', async () => {
    const point = createAirPoint();
    await openPoint(point);

    expect(screen.getByText('78')).toBeVisible();
    expect(screen.getByText('Pratu Chai')).toBeVisible();
    expect(screen.getByText('Air4Thai')).toBeVisible();
    expect(screen.getByText(formatReadingTime(point), { exact: false })).toBeVisible();
  });

  it('gives no advice from a stale reading', async () => {
    await openPoint(createAirPoint({}, { aqi: 20, band: 'good', measuredAt: getTimeMinutesAgo(180) }));

    expect(screen.queryByText('A good time to be outdoors.')).toBeNull();
  });
});

describe('flood', () => {
  it('gives passability, level, depth and trend', async () => {
    await openPoint(createFloodPoint());

    expect(screen.getByText('Impassable')).toHaveStyle({ color: THEMES.light.tones.critical.foreground });
    expect(screen.getByText('Flooded, 42 cm')).toBeVisible();
    expect(screen.getByText('Up 6 cm an hour')).toBeVisible();
  });

  it('says when passability is not reported', async () => {
    await openPoint(createFloodPoint({}, { passable: null }));

    expect(screen.getByText('Not reported whether vehicles can pass.')).toBeVisible();
  });

  it('draws no water chart for a point that reports no depth', async () => {
    const point = createFloodPoint({}, { waterCm: null });
    const history = [{ readAt: point.updatedAt, level: 'flooded', waterCm: null }];

    await openPoint(point, { routes: { '/flood/flood-1': { ...point.latestReading, history } } });

    await waitFor(() => expect(screen.queryByText('Last 24 hours')).toBeNull());
  });

  it('Acceptance check 6: Stale reading', async () => {
    const point = createFloodPoint({}, { readAt: getTimeMinutesAgo(180) });
    await openPoint(point);

    expect(screen.getByText('Impassable')).toHaveStyle({ color: THEMES.light.colors.textSecondary });
    expect(screen.getByText(`Last updated ${formatReadingTime(point)}`, { exact: false })).toBeVisible();
  });
});

it.each([
  ['Working', createSignPoint({ working: true })],
  ['Not working', createSignPoint({ working: false })],
  ['Adaptive', createSignalPoint({}, true)],
  ['Not adaptive', createSignalPoint({}, false)],
  ['36 lamps', createLightingPoint()],
  [UNAVAILABLE_MESSAGE, createPoint()],
])('shows "%s"', async (expectedText, point) => {
  await openPoint(point);

  expect(screen.getByText(expectedText)).toBeVisible();
});

describe('failures', () => {
  it('keeps the reading when only the history fails', async () => {
    await openPoint(createFloodPoint(), { routes: { '/flood/flood-1': createProblem(503, 'unavailable') } });

    expect(await screen.findByText(UNAVAILABLE_MESSAGE)).toBeVisible();
    expect(screen.getByText('Impassable')).toBeVisible();
  });

  it('loads a missing point on Retry', async () => {
    const app = await launchApp({ url: 'kilopost://points/signal-1' });
    await screen.findByText(UNAVAILABLE_MESSAGE);
    app.server.setRoutes(createPointRoutes([createSignalPoint()]));

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('Adaptive')).toBeVisible();
  });
});

describe('actions', () => {
  it('shares the condition as text', async () => {
    const app = await openPoint(createFloodPoint());

    fireEvent.press(screen.getByRole('button', { name: 'Share' }));

    expect(app.device.share.shareText).toHaveBeenCalledWith(expect.stringContaining('Impassable'));
  });

  it('dials the configured hotline', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await openPoint(createFloodPoint(), { hotline: '02 000 0000' });

    fireEvent.press(screen.getByText('Call the road hotline'));

    expect(openUrl).toHaveBeenCalledWith('tel:020000000');
  });

  it('offers no hotline unless one is configured', async () => {
    await openPoint(createFloodPoint());

    expect(screen.queryByText('Call the road hotline')).toBeNull();
  });
});
