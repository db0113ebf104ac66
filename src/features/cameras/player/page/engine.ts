import type { PlayerEvent } from '../protocol';

/** Feeds one stream to the video element. */
export interface Engine {
  renewUrl(url: string): void;
  /** False while the camera adds no new video, even if buffered video is still playing. */
  isSourceAdvancing(): boolean;
}

export type PostEvent = (event: PlayerEvent) => void;

export function startPlayback(video: HTMLVideoElement, postEvent: PostEvent): void {
  video.play().catch((error: DOMException) => {
    // Low-power modes refuse autoplay. Other rejections also fire the element's error event.
    if (error.name === 'NotAllowedError') postEvent('decoderError');
  });
}

/** For iPhones without Media Source. Their player itself fails on a playlist that has stopped changing. */
export function startNativeEngine(video: HTMLVideoElement, url: string, postEvent: PostEvent): Engine {
  function loadUrl(streamUrl: string): void {
    video.src = streamUrl;
    startPlayback(video, postEvent);
  }

  loadUrl(url);
  return { renewUrl: loadUrl, isSourceAdvancing: () => true };
}
