// The entry point of the player page. This directory runs in the web view, not in the app.
import { Hls } from 'hls.js/light';

import type { PlayerCommand, PlayerEvent } from '../protocol';
import { startNativeEngine, type Engine } from './engine';
import { startHlsEngine } from './hlsEngine';
import { watchVideo } from './watchVideo';

declare const ReactNativeWebView: { postMessage(data: string): void };

const video = document.querySelector('video') as HTMLVideoElement;
let engine: Engine | undefined;

function postEvent(event: PlayerEvent): void {
  ReactNativeWebView.postMessage(event);
}

function handleCommand(message: Event): void {
  const { type, url }: PlayerCommand = JSON.parse((message as MessageEvent<string>).data);
  if (type === 'renew') {
    engine?.renewUrl(url);
  } else if (!engine) {
    engine = (Hls.isSupported() ? startHlsEngine : startNativeEngine)(video, url, postEvent);
    watchVideo(video, engine, postEvent);
  }
}

// react-native-webview dispatches messages on the window on iOS, and on the document on Android.
window.addEventListener('message', handleCommand);
document.addEventListener('message', handleCommand);

/** On Android the bridge can appear only after the page has loaded. */
function postReadyEvent(): void {
  if (typeof ReactNativeWebView === 'undefined') setTimeout(postReadyEvent, 50);
  else postEvent('ready');
}

postReadyEvent();
