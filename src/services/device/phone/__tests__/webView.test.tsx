import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { PhoneWebView } from '../webView';

const mockShouldStartLoad = jest.fn();

jest.mock('react-native-webview/lib/NativeRNCWebViewModule', () => ({
  __esModule: true,
  default: { shouldStartLoadWithLockIdentifier: (shouldStart: boolean) => mockShouldStartLoad(shouldStart) },
}));

function renderWebView() {
  const handlers = { onMessage: jest.fn(), onProcessExit: jest.fn() };
  render(<PhoneWebView html="<p>page</p>" {...handlers} />);
  const nativeView = screen.UNSAFE_root.find((node: { type: unknown }) => node.type === 'RNCWebView');
  return { nativeView, ...handlers };
}

it('video autoplays inline', () => {
  const { nativeView } = renderWebView();

  expect(nativeView.props).toMatchObject({ allowsInlineMediaPlayback: true, mediaPlaybackRequiresUserAction: false });
});

it('nothing is stored on disk', () => {
  const { nativeView } = renderWebView();

  expect(nativeView.props).toMatchObject({ incognito: true, cacheEnabled: false });
});

it.each([
  ['about:blank', true],
  ['https://kilopost.test/', false],
  ['tel:1146', false],
])('a navigation to %s is allowed: %s, and opens no other app', (url, isAllowed) => {
  const canOpenUrl = jest.spyOn(Linking, 'canOpenURL');
  const { nativeView } = renderWebView();

  fireEvent(nativeView, 'shouldStartLoadWithRequest', { nativeEvent: { url, lockIdentifier: 1 } });

  expect(mockShouldStartLoad).toHaveBeenLastCalledWith(isAllowed);
  expect(canOpenUrl).not.toHaveBeenCalled();
});

it('the exit of the content process is reported', () => {
  const { nativeView, onProcessExit } = renderWebView();

  fireEvent(nativeView, Platform.OS === 'ios' ? 'contentProcessDidTerminate' : 'renderProcessGone', {
    nativeEvent: {},
  });

  expect(onProcessExit).toHaveBeenCalledTimes(1);
});

it("the page's messages arrive as text", () => {
  const { nativeView, onMessage } = renderWebView();

  fireEvent(nativeView, 'message', { nativeEvent: { data: 'ready' } });

  expect(onMessage).toHaveBeenCalledWith('ready');
});
