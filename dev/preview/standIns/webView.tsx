import { useEffect, useImperativeHandle, useMemo, useRef, type CSSProperties, type ReactElement } from 'react';

import type { WebViewProps } from '../../../src/services/device/webView';

const BRIDGE_SCRIPT =
  '<script>window.ReactNativeWebView = { postMessage: (data) => parent.postMessage(data, "*") };</script>';

const FRAME_STYLE: CSSProperties = { position: 'absolute', width: '100%', height: '100%', border: 0 };

/** Runs the page in a sandboxed frame, whose origin is opaque like that of the phone's web view. */
export function PreviewWebView({ html, onMessage, ref }: WebViewProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const bridgedHtml = useMemo(() => html.replace('<head>', `<head>${BRIDGE_SCRIPT}`), [html]);

  useImperativeHandle(
    ref,
    () => ({ postMessage: (data) => frameRef.current?.contentWindow?.postMessage(data, '*') }),
    [],
  );

  useEffect(() => {
    function forwardMessage(event: MessageEvent<string>): void {
      if (event.source === frameRef.current?.contentWindow) onMessage(event.data);
    }
    window.addEventListener('message', forwardMessage);
    return () => window.removeEventListener('message', forwardMessage);
  }, [onMessage]);

  return (
    <iframe
      ref={frameRef}
      title="Web view"
      srcDoc={bridgedHtml}
      sandbox="allow-scripts"
      allow="autoplay *"
      tabIndex={-1}
      style={FRAME_STYLE}
    />
  );
}
