import type { ProblemCode } from '../../src/services/api/types';

export const API_URL = 'https://api.kilopost.test';

export interface RecordedRequest {
  method: string;
  url: string;
  /** Decoded. */
  path: string;
  query: URLSearchParams;
  headers: Headers;
  body: Record<string, string> | undefined;
  signal: AbortSignal;
}

/** By path: a JSON value, a Response, or a function of the request that returns or resolves to either. */
export type Routes = Record<string, object | ((request: RecordedRequest) => unknown)>;

export function createProblem(status: number, code: ProblemCode) {
  return () => Response.json({ title: code, status, code }, { status });
}

/** A route that never answers. */
export function neverRespond() {
  return new Promise(() => undefined);
}

/** A route whose connection fails. */
export function refuseConnection() {
  throw new TypeError('Network request failed');
}

function rejectOnAbort(signal: AbortSignal) {
  return new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(new Error('Aborted'))));
}

/** Answers the app's fetch from `initialRoutes` and records each request. A path without a route is a 404. */
export function createServerDouble(initialRoutes: Routes = {}) {
  const routes = { ...initialRoutes };
  const requests: RecordedRequest[] = [];

  async function respond(request: RecordedRequest) {
    const route = routes[request.path] ?? createProblem(404, 'not_found');
    const result = typeof route === 'function' ? await route(request) : route;
    return result instanceof Response ? result : Response.json(result);
  }

  return {
    requests,
    listRequests: (path: string) => requests.filter((request) => request.path === path),
    setRoutes: (changes: Routes) => void Object.assign(routes, changes),
    async fetch(request: Request) {
      const { method, url, headers, signal } = request;
      const { pathname, searchParams: query } = new URL(url);
      const aborted = rejectOnAbort(signal);
      const body = method === 'POST' ? await request.json() : undefined;
      const recordedRequest = { method, url, path: decodeURIComponent(pathname), query, headers, body, signal };
      requests.push(recordedRequest);
      return Promise.race([respond(recordedRequest), aborted]) as Promise<Response>;
    },
  };
}

export type ServerDouble = ReturnType<typeof createServerDouble>;
