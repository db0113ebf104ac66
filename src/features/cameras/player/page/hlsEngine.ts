import { ErrorDetails, ErrorTypes, Events, Hls, type ErrorData } from 'hls.js/light';

import { startPlayback, type Engine, type PostEvent } from './engine';
import { createPlaylistTracker } from './playlistTracker';

/** Every relayed URI ends with the token of the playlist that listed it. */
function replaceToken(requestUrl: string, streamUrl: string): string {
  const url = new URL(requestUrl);
  const token = new URL(streamUrl).searchParams.get('token');
  if (token !== null && url.searchParams.has('token')) url.searchParams.set('token', token);
  return url.href;
}

/** hls.js also files a segment that it cannot parse under media errors, but that is the camera's failure. */
function isDecoderError({ type, details }: ErrorData): boolean {
  return type === ErrorTypes.MEDIA_ERROR && details !== ErrorDetails.FRAG_PARSING_ERROR;
}

export function startHlsEngine(video: HTMLVideoElement, url: string, postEvent: PostEvent): Engine {
  let currentUrl = url;
  const playlistTracker = createPlaylistTracker();
  const hls = new Hls({
    enableWorker: false,
    lowLatencyMode: false,
    // A small tile takes the smallest variant, which spares the field link and the phone's data plan.
    capLevelToPlayerSize: true,
    backBufferLength: 0,
    // Playback runs three segments behind the camera, and skips ahead when it falls six behind.
    liveSyncDurationCount: 3,
    liveMaxLatencyDurationCount: 6,
    xhrSetup: (request, requestUrl) => request.open('GET', replaceToken(requestUrl, currentUrl)),
  });

  hls.on(Events.MANIFEST_PARSED, () => startPlayback(video, postEvent));
  hls.on(Events.LEVEL_LOADED, (_event, { details }) =>
    playlistTracker.recordPlaylist(details.endSN, details.targetduration, performance.now()),
  );
  hls.on(Events.ERROR, (_event, error) => {
    if (error.fatal) postEvent(isDecoderError(error) ? 'decoderError' : 'streamError');
  });
  hls.attachMedia(video);
  hls.loadSource(url);

  return {
    renewUrl(renewedUrl) {
      currentUrl = renewedUrl;
    },
    isSourceAdvancing: () => playlistTracker.isAdvancing(performance.now()),
  };
}
