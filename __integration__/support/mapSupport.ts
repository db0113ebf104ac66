import { screen, waitFor } from '@testing-library/react-native';

import type { Point } from '../../src/services/api/types';
import type { DeviceDouble } from './doubles';

/** Returns the English names of those of `points` that are on the screen, in screen order. */
export function listRowNames(points: Point[]) {
  const pattern = new RegExp(`^(${points.map(({ nameEn }) => nameEn).join('|')})$`);
  return screen.queryAllByText(pattern).map(({ props }) => props.children);
}

/** Waits until the background download has written `point` to the device's storage. */
export async function waitForStoredFloods(device: DeviceDouble, point: Point) {
  await waitFor(() => expect(JSON.stringify([...device.storage.entries])).toContain(point.nameEn));
}
