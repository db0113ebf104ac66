import { startControlServer } from '../controlServer';
import type { HttpService } from '../stack/network';

const faults = { set: jest.fn(), clear: jest.fn() };
const simulator = { startStorm: jest.fn(), endStorm: jest.fn() };

let server: HttpService;

function sendRequest(method: string, path: string): Promise<Response> {
  return fetch(server.url + path, { method });
}

beforeEach(async () => {
  jest.clearAllMocks();
  server = await startControlServer(0, faults, simulator);
});

afterEach(() => server.close());

it('sets the fault that the query describes', async () => {
  await sendRequest('PUT', '/faults?status=503&delayMs=250&pathPrefix=/points&requestCount=2');
  expect(faults.set).toHaveBeenCalledWith({ status: 503, delayMs: 250, pathPrefix: '/points', requestCount: 2 });
});

it.each([
  ['DELETE', '/faults', faults.clear],
  ['PUT', '/storm', simulator.startStorm],
  ['DELETE', '/storm', simulator.endStorm],
])('acts on %s %s', async (method, path, action) => {
  await sendRequest(method, path);
  expect(action).toHaveBeenCalledTimes(1);
});

it.each([
  ['status=500', 'status must be one of 401, 403, 503, got "500"'],
  ['delayMs=-1', 'delayMs must be an integer from 0 to 2147483647, got "-1"'],
  ['pathPrefix=points', 'pathPrefix must start with a slash, got "points"'],
  ['delay=5', 'parameter must be status, delayMs, pathPrefix or requestCount, got "delay"'],
])('rejects %s', async (query, message) => {
  const response = await sendRequest('PUT', `/faults?${query}`);
  expect([response.status, await response.text()]).toEqual([400, `${message}\n`]);
});

it('lists its routes for an unknown one', async () => {
  expect(await (await sendRequest('GET', '/')).text()).toContain('PUT /storm');
});
