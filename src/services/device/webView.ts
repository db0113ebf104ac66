import type { ComponentType, Ref } from 'react';

export interface WebViewHandle {
  /** Delivers `data` to the page as a `message` event. */
  postMessage(data: string): void;
}

export interface WebViewProps {
  /** The complete document. The web view navigates nowhere else. */
  html: string;
  /** Receives what the page passes to `window.ReactNativeWebView.postMessage`. */
  onMessage(data: string): void;
  /** Reports that the content process has exited. The view is blank until it is remounted. */
  onProcessExit(): void;
  ref?: Ref<WebViewHandle>;
}

/** A non-interactive web view that fills its parent and autoplays inline video. */
export type WebViewComponent = ComponentType<WebViewProps>;
