import createClient from 'openapi-fetch';
import type { FetchFunction } from '../device';
import { ApiError } from './ApiError';
import { createAuthorizedFetch, type SessionListeners } from './authorizedFetch';
import type { paths } from './schema';
import { REQUEST_TIMEOUT_MS, sendRequest, type HttpClient, type RequestFunction } from './sendRequest';
import type { TokenStorage } from './tokenStorage';
import type { LoginRequest, Session } from './types';

/** A response body with what is needed to revalidate and date it. This is the data of every query. */
export interface Payload<Value> {
  value: Value;
  etag: string | null;
  /** When the server last confirmed the value, in epoch milliseconds on the server's clock. */
  fetchedAt: number;
}

interface FetchOptions<Value> {
  signal?: AbortSignal;
  timeoutMs?: number;
  /** Makes the request conditional; a 304 returns this payload's value. */
  cachedPayload?: Payload<Value>;
}

export interface ApiClient {
  /** Sends no token, also during a session. */
  fetchPublic<Value>(request: RequestFunction<Value>, options?: FetchOptions<Value>): Promise<Payload<Value>>;
  fetchStaff<Value>(request: RequestFunction<Value>, options?: FetchOptions<Value>): Promise<Payload<Value>>;
  /** Has no timeout: the caller ends the stream through `signal`. */
  openStaffStream(path: '/staff/events', signal: AbortSignal): Promise<Response>;
  createSession(credentials: LoginRequest): Promise<Session>;
  revokeSession(refreshToken: string): Promise<void>;
}

interface ApiClientOptions extends SessionListeners {
  baseUrl: string;
  fetch: FetchFunction;
  tokenStorage: TokenStorage;
  /** Receives the server's current time, in epoch milliseconds, from each prompt, successful response. */
  onServerTime(serverTime: number): void;
}

function createHttpClient(baseUrl: string, fetch: FetchFunction): HttpClient {
  return createClient<paths>({ baseUrl, fetch, querySerializer: { array: { style: 'form', explode: false } } });
}

export function createApiClient({ baseUrl, fetch, onServerTime, ...sessionOptions }: ApiClientOptions): ApiClient {
  async function fetchPayload<Value>(
    client: HttpClient,
    request: RequestFunction<Value>,
    { cachedPayload, ...options }: FetchOptions<Value> = {},
  ): Promise<Payload<Value>> {
    const headers = cachedPayload?.etag ? { 'If-None-Match': cachedPayload.etag } : undefined;
    const sentAt = Date.now();
    const { data, response } = await sendRequest(client, request, { ...options, headers });
    const value = response.status === 304 ? cachedPayload?.value : data;
    if (value === undefined) throw new ApiError('unavailable', response.status);

    const responseDate = Date.parse(response.headers.get('Date') ?? '');
    // After a long download, or a suspension of the app during one, the Date header is no longer the current time.
    const isDateCurrent = Date.now() - sentAt <= REQUEST_TIMEOUT_MS;
    if (responseDate && isDateCurrent) onServerTime(responseDate + (Number(response.headers.get('Age')) || 0) * 1000);
    const etag = response.headers.get('ETag');
    return { value, etag, fetchedAt: responseDate || Date.now() };
  }

  const publicClient = createHttpClient(baseUrl, fetch);
  const requestSession = async (request: RequestFunction<Session>): Promise<Session> =>
    (await fetchPayload(publicClient, request)).value;
  const authorizedFetch = createAuthorizedFetch({
    ...sessionOptions,
    fetch,
    requestRefresh: (refreshToken) =>
      requestSession((client, init) => client.POST('/auth/refresh', { ...init, body: { refreshToken } })),
  });
  const staffClient = createHttpClient(baseUrl, authorizedFetch);

  return {
    fetchPublic: (request, options) => fetchPayload(publicClient, request, options),
    fetchStaff: (request, options) => fetchPayload(staffClient, request, options),
    openStaffStream: (path, signal) =>
      authorizedFetch(new Request(baseUrl + path, { signal, headers: { Accept: 'text/event-stream' } })),
    createSession: (body) => requestSession((client, init) => client.POST('/auth/login', { ...init, body })),
    async revokeSession(refreshToken) {
      await sendRequest(publicClient, (client, init) =>
        client.POST('/auth/logout', { ...init, body: { refreshToken } }),
      );
    },
  };
}
