import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Point } from '../../src/services/api/types';
import type { DeviceDouble } from './doubles';
import { createPoint } from './fixtures';

export function createSignalPoint(overrides: Partial<Point>, adaptive = true) {
  return createPoint({ layer: 'signal', status: 'ok', latestReading: { layer: 'signal', adaptive }, ...overrides });
}

export function createLightingPoint(overrides: Partial<Point>) {
  const latestReading = { layer: 'lighting', lampCount: 36, circuitCount: 2 } as const;
  return createPoint({ layer: 'lighting', status: 'ok', latestReading, ...overrides });
}

async function pressByRole(role: 'button' | 'radio' | 'tab', name: string | RegExp) {
  const element = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(element));
}

export const pressButton = (name: string | RegExp) => pressByRole('button', name);
export const pressFilter = (name: string) => pressByRole('radio', name);
export const pressTab = (name: string) => pressByRole('tab', name);

/** Returns the English names of those of `points` that are on the screen, in screen order. */
export function listRowNames(points: Point[]) {
  const pattern = new RegExp(`^(${points.map(({ nameEn }) => nameEn).join('|')})$`);
  return screen.queryAllByText(pattern).map(({ props }) => props.children);
}

/** Waits until the background download has written `point` to the device's storage. */
export async function waitForStoredFloods(device: DeviceDouble, point: Point) {
  await waitFor(() => expect(JSON.stringify([...device.storage.entries])).toContain(point.nameEn));
}
