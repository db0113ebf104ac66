import { renderHook, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { useIsMotionReduced } from '../useIsMotionReduced';

it('gives a component that mounts later the setting in its first render', async () => {
  const readSetting = jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(true);
  const firstComponent = renderHook(useIsMotionReduced);
  await waitFor(() => expect(firstComponent.result.current).toBe(true));
  readSetting.mockReturnValue(new Promise(() => undefined));

  const laterComponent = renderHook(useIsMotionReduced);

  expect(laterComponent.result.current).toBe(true);
});
