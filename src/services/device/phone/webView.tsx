import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { WebView, type WebViewNavigation } from 'react-native-webview';

import type { WebViewProps } from '../webView';

const INLINE_DOCUMENT_URL = 'about:blank';

// The library opens a URL outside originWhitelist in the browser, so every URL must reach isInlineDocument.
const ALL_ORIGINS = ['*'];

function isInlineDocument(request: WebViewNavigation): boolean {
  return request.url === INLINE_DOCUMENT_URL;
}

export function PhoneWebView({ html, onMessage, onProcessExit, ref }: WebViewProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  useImperativeHandle(ref, () => ({ postMessage: (data) => webViewRef.current?.postMessage(data) }), []);

  return (
    <WebView
      ref={webViewRef}
      source={{ html }}
      style={styles.webView}
      onMessage={(event) => onMessage(event.nativeEvent.data)}
      onContentProcessDidTerminate={onProcessExit}
      onRenderProcessGone={onProcessExit}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={isInlineDocument}
      setSupportMultipleWindows={false}
      allowsInlineMediaPlayback
      mediaPlaybackRequiresUserAction={false}
      allowsPictureInPictureMediaPlayback={false}
      allowsLinkPreview={false}
      incognito
      cacheEnabled={false}
      scrollEnabled={false}
      automaticallyAdjustContentInsets={false}
    />
  );
}

const styles = StyleSheet.create({
  webView: { flex: 1, backgroundColor: 'transparent' },
});
