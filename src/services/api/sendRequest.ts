import type { Client } from 'openapi-fetch';
import { ApiError } from './ApiError';
import type { paths } from './schema';
import type { Problem } from './types';

export const REQUEST_TIMEOUT_MS = 10_000;

export type HttpClient = Client<paths>;

interface HttpResult<Value> {
  data?: Value;
  error?: Problem;
  response: Response;
}

/** Makes one call on the typed client. It must pass `init` on, which carries the timeout and the headers. */
export type RequestFunction<Value> = (
  client: HttpClient,
  init: { signal: AbortSignal; headers: Record<string, string> },
) => Promise<HttpResult<Value>>;

interface RequestOptions {
  signal?: AbortSignal;
  headers?: Record<string, string>;
  timeoutMs?: number;
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(new ApiError('timeout'))));
}

/** Runs `request` under a timeout that includes the body. Throws ApiError unless the status is 2xx or 304. */
export async function sendRequest<Value>(
  client: HttpClient,
  request: RequestFunction<Value>,
  { signal, headers = {}, timeoutMs = REQUEST_TIMEOUT_MS }: RequestOptions = {},
): Promise<HttpResult<Value>> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  signal?.addEventListener('abort', abortRequest);

  let result: HttpResult<Value>;
  try {
    // A request can outlast its signal: it may be waiting for a shared token refresh.
    result = await Promise.race([
      rejectOnAbort(controller.signal),
      request(client, { signal: controller.signal, headers }),
    ]);
  } catch (error) {
    throw error instanceof ApiError ? error : new ApiError('network');
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }

  const { response, error } = result;
  // A proxy's error page has no problem code.
  if (!response.ok && response.status !== 304) throw new ApiError(error?.code ?? 'unavailable', response.status);
  return result;
}
