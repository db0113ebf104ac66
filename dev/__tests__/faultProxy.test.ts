import { once } from 'node:events';
import { createServer, type RequestListener, type ServerResponse } from 'node:http';

import { startFaultProxy, type FaultProxy } from '../faultProxy';
import { listenOnPort, type HttpService } from '../stack/network';

const withToken = { headers: { Authorization: 'Bearer token' } };

let handleUpstreamRequest: RequestListener;
let upstream: HttpService;
let proxy: FaultProxy;

async function getStatus(path: string, options?: RequestInit): Promise<number> {
  return (await fetch(proxy.url + path, options)).status;
}

/** Opens a response that the upstream server never ends. */
async function openStream(): Promise<{ upstreamResponse: ServerResponse; reader: ReadableStreamDefaultReader }> {
  let upstreamResponse!: ServerResponse;
  handleUpstreamRequest = (_, response) => {
    upstreamResponse = response;
    response.flushHeaders();
  };
  const response = await fetch(`${proxy.url}/staff/events`);
  return { upstreamResponse, reader: response.body!.getReader() };
}

beforeEach(async () => {
  handleUpstreamRequest = (_, response) => response.end();
  upstream = await listenOnPort(
    createServer((request, response) => handleUpstreamRequest(request, response)),
    0,
  );
  proxy = await startFaultProxy(upstream.url);
});

afterEach(async () => {
  await proxy.close();
  await upstream.close();
});

describe('forwarding', () => {
  it('passes the method, path and body on', async () => {
    handleUpstreamRequest = (request, response) => {
      response.write(`${request.method} ${request.url} `);
      request.pipe(response);
    };
    const response = await fetch(`${proxy.url}/auth/login?a=1`, { method: 'POST', body: 'credentials' });
    expect(await response.text()).toBe('POST /auth/login?a=1 credentials');
  });

  it('passes the status and headers back', async () => {
    handleUpstreamRequest = (_, response) => response.writeHead(404, { ETag: '"v1"' }).end();
    const response = await fetch(proxy.url);
    expect([response.status, response.headers.get('ETag')]).toEqual([404, '"v1"']);
  });

  it('delivers an event while the response is open', async () => {
    const { upstreamResponse, reader } = await openStream();
    upstreamResponse.write('event: change');
    expect(Buffer.from((await reader.read()).value).toString()).toBe('event: change');
  });

  it('closes the upstream stream when the client leaves', async () => {
    const { upstreamResponse, reader } = await openStream();
    await Promise.all([once(upstreamResponse, 'close'), reader.cancel()]);
    expect(upstreamResponse.destroyed).toBe(true);
  });

  it('drops the connection when the upstream server does', async () => {
    handleUpstreamRequest = (request) => request.socket.destroy();
    await expect(fetch(proxy.url)).rejects.toThrow('fetch failed');
  });
});

describe('faults', () => {
  it.each([
    [401, '/alerts', 'unauthorized'],
    [401, '/auth/login', 'invalid_credentials'],
    [403, '/sites/a', 'outside_area'],
    [403, '/auth/login', 'no_staff_access'],
    [503, '/points', 'unavailable'],
  ] as const)('answers %i on %s with code %s', async (status, path, code) => {
    proxy.faults.set({ status });
    const response = await fetch(proxy.url + path, withToken);
    expect([response.status, await response.json()]).toEqual([status, expect.objectContaining({ status, code })]);
  });

  it('gives a public route no 401', async () => {
    proxy.faults.set({ status: 401 });
    expect(await getStatus('/points')).toBe(200);
  });

  it('lets a CORS preflight through', async () => {
    proxy.faults.set({ status: 503 });
    expect(await getStatus('/alerts', { method: 'OPTIONS' })).toBe(200);
  });

  it('affects only paths with pathPrefix', async () => {
    proxy.faults.set({ status: 503, pathPrefix: '/flood' });
    expect([await getStatus('/flood/a'), await getStatus('/points')]).toEqual([503, 200]);
  });

  it('ends after requestCount requests', async () => {
    proxy.faults.set({ status: 503, requestCount: 1 });
    expect([await getStatus('/points'), await getStatus('/points')]).toEqual([503, 200]);
  });

  it('ends when cleared', async () => {
    proxy.faults.set({ status: 503 });
    proxy.faults.clear();
    expect(await getStatus('/points')).toBe(200);
  });

  it('holds a request until delayMs has passed', async () => {
    proxy.faults.set({ delayMs: 60_000 });
    await expect(fetch(proxy.url, { signal: AbortSignal.timeout(200) })).rejects.toMatchObject({
      name: 'TimeoutError',
    });
  });
});
