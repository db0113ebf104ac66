export interface AppConfig {
  /** Base URL of the server, without a trailing slash. */
  apiUrl: string;
  /** Telephone number of the road hotline, or null when the build has none. */
  hotline: string | null;
  version: string;
}
