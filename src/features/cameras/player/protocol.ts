/** A message from the app to the player page, sent as JSON. */
export interface PlayerCommand {
  /** `renew` replaces an expiring URL of the stream that is playing. */
  type: 'play' | 'renew';
  url: string;
}

/** A message from the player page to the app. */
export type PlayerEvent = 'ready' | 'progress' | 'streamError' | 'decoderError';
