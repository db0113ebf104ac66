import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';

import { useDevice } from '../../../hooks/useServices';
import { useNow } from '../../../hooks/useStores';
import { MINUTE_MS } from '../../../lib/time';
import type { WebViewHandle } from '../../../services/device/webView';
import { createPlaybackMonitor, type PlaybackPhase } from './playbackMonitor';
import playerPage from './playerPage.generated.json';
import type { PlayerCommand, PlayerEvent } from './protocol';

const RENEWAL_MARGIN_MS = 10 * MINUTE_MS;
const MAX_CONSECUTIVE_EXITS = 2;

interface StreamPlayerProps {
  /** The newest URL. Changing it does not restart playback. */
  url: string;
  /** When `url` expires, in epoch milliseconds. */
  expiresAt: number;
  /** Must have a stable identity. */
  onPhaseChange: (phase: PlaybackPhase) => void;
}

function postCommand(webView: WebViewHandle | null, command: PlayerCommand): void {
  webView?.postMessage(JSON.stringify(command));
}

/** Plays one stream for as long as it is mounted. */
export function StreamPlayer({ url, expiresAt, onPhaseChange }: StreamPlayerProps): ReactElement {
  const { WebView } = useDevice();
  const now = useNow();
  const monitor = useMemo(() => createPlaybackMonitor(onPhaseChange), [onPhaseChange]);
  const [mountCount, setMountCount] = useState(0);
  const webViewRef = useRef<WebViewHandle>(null);
  const exitCountRef = useRef(0);
  /** The expiry of the URL that the page holds, or null until the page is ready. */
  const pageExpiryRef = useRef<number | null>(null);

  useEffect(() => {
    monitor.start();
    return monitor.stop;
  }, [monitor, mountCount]);

  useEffect(() => {
    const pageExpiry = pageExpiryRef.current;
    if (pageExpiry === null || expiresAt <= pageExpiry || pageExpiry - now > RENEWAL_MARGIN_MS) return;
    pageExpiryRef.current = expiresAt;
    postCommand(webViewRef.current, { type: 'renew', url });
  }, [url, expiresAt, now]);

  function handleMessage(data: string): void {
    switch (data as PlayerEvent) {
      case 'ready':
        pageExpiryRef.current = expiresAt;
        return postCommand(webViewRef.current, { type: 'play', url });
      case 'progress':
        exitCountRef.current = 0;
        return monitor.recordProgress();
      case 'streamError':
        return onPhaseChange('failed');
      case 'decoderError':
        return onPhaseChange('blocked');
    }
  }

  function handleProcessExit(): void {
    exitCountRef.current += 1;
    pageExpiryRef.current = null;
    // Repeated exits mean that the phone lacks the memory for this player.
    if (exitCountRef.current > MAX_CONSECUTIVE_EXITS) onPhaseChange('blocked');
    else setMountCount((count) => count + 1);
  }

  return (
    <WebView
      key={mountCount}
      ref={webViewRef}
      html={playerPage.html}
      onMessage={handleMessage}
      onProcessExit={handleProcessExit}
    />
  );
}
