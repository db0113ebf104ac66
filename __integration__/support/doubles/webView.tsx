import { useEffect, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { WebViewComponent, WebViewProps } from '../../../src/services/device/webView';

export interface WebViewPage {
  /** Everything that the app has posted to this page, oldest first. */
  receivedMessages: string[];
  /** Posts `data` from the page to the app. Call it inside `act`. */
  emitMessage(data: string): void;
  /** Simulates the exit of the content process. Call it inside `act`. */
  exitProcess(): void;
}

interface WebViewDouble {
  WebView: WebViewComponent;
  /** The pages that are mounted now, in mount order. */
  getPages(): WebViewPage[];
}

export function createWebViewDouble(): WebViewDouble {
  const pages = new Set<WebViewPage>();

  function WebView({ onMessage, onProcessExit, ref }: WebViewProps): ReactElement {
    const [receivedMessages] = useState<string[]>([]);
    const handlersRef = useRef({ onMessage, onProcessExit });

    useImperativeHandle(ref, () => ({ postMessage: (data) => receivedMessages.push(data) }), [receivedMessages]);
    useEffect(() => {
      handlersRef.current = { onMessage, onProcessExit };
    });
    useEffect(() => {
      const page: WebViewPage = {
        receivedMessages,
        emitMessage: (data) => handlersRef.current.onMessage(data),
        exitProcess: () => handlersRef.current.onProcessExit(),
      };
      pages.add(page);
      return () => void pages.delete(page);
    }, [receivedMessages]);

    return <View testID="web-view" />;
  }

  return { WebView, getPages: () => [...pages] };
}
