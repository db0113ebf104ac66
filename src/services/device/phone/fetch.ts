import { fetch } from 'expo/fetch';
import type { FetchFunction } from '..';

/** Uses expo/fetch because it streams response bodies, which the staff event stream needs. */
export const phoneFetch: FetchFunction = (request) => {
  // Both platforms keep an HTTP cache on disk, which the app can neither bound nor clear at sign-out.
  const headers = new Headers(request.headers);
  headers.set('Cache-Control', 'no-store');
  return fetch(request, { headers, credentials: 'omit' });
};
