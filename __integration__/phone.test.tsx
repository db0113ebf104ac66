import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Keyboard, KeyboardAvoidingView, Platform, View } from 'react-native';
import { createFloodPoint, createPointRoutes } from './support/fixtures';
import { launchApp } from './support/launchApp';
import { pressButton, pressTab } from './support/userActions';

const point = createFloodPoint();
const routes = { ...createPointRoutes([point]), '/search': { roads: [], provinces: [], places: [point] } };

describe('the keyboard', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  it('shortens the screen on Android only, where no scroll view adjusts to it', async () => {
    await launchApp();
    await pressTab('Search');
    const screenView = screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1).findByType(View);
    fireEvent(screenView, 'layout', { persist: jest.fn(), nativeEvent: { layout: { y: 0, height: 800 } } });

    const eventName = Platform.OS === 'android' ? 'keyboardDidShow' : 'keyboardWillShow';
    await act(async () => DeviceEventEmitter.emit(eventName, { endCoordinates: { screenY: 500 } }));

    expect(screenView.children[0]).toHaveStyle({ paddingBottom: Platform.OS === 'android' ? 300 : 0 });
  });

  it('closes when a search result opens', async () => {
    await launchApp({ routes });
    await pressTab('Search');
    fireEvent.changeText(screen.getByRole('searchbox'), 'bang');
    dismissKeyboard.mockClear();

    await pressButton(/Bang Ban bridge/);

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it('closes when a marker opens its card', async () => {
    await launchApp({ routes });
    await pressTab('Map');
    dismissKeyboard.mockClear();

    await pressButton('Bang Ban bridge, Impassable');

    expect(dismissKeyboard).toHaveBeenCalled();
  });
});

it('announces a lost connection once, whatever the number of tabs that were opened', async () => {
  const { device } = await launchApp({ routes });
  await pressTab('Map');
  await screen.findByRole('button', { name: 'Bang Ban bridge, Impassable' });
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

  await act(async () => device.connectivity.setOnline(false));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledTimes(1);
});
