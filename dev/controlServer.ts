import { createServer } from 'node:http';

import { FAULT_STATUSES, type Fault, type FaultSwitches } from './faultProxy';
import type { Simulator } from './simulator/simulator';
import { listenOnPort, type HttpService } from './stack/network';

const MAX_INTEGER = 2 ** 31 - 1;

function parseInteger(name: string, value: string): number {
  if (!/^\d+$/.test(value) || Number(value) > MAX_INTEGER) {
    throw new RangeError(`${name} must be an integer from 0 to ${MAX_INTEGER}, got "${value}"`);
  }
  return Number(value);
}

function parseFault(parameters: URLSearchParams): Fault {
  const fault: Fault = {};
  for (const [name, value] of parameters) {
    if (name === 'delayMs' || name === 'requestCount') {
      fault[name] = parseInteger(name, value);
    } else if (name === 'pathPrefix') {
      if (!value.startsWith('/')) throw new RangeError(`pathPrefix must start with a slash, got "${value}"`);
      fault.pathPrefix = value;
    } else if (name === 'status') {
      fault.status = FAULT_STATUSES.find((status) => String(status) === value);
      if (!fault.status) throw new RangeError(`status must be one of ${FAULT_STATUSES.join(', ')}, got "${value}"`);
    } else {
      throw new RangeError(`parameter must be status, delayMs, pathPrefix or requestCount, got "${name}"`);
    }
  }
  return fault;
}

/** Starts the loopback HTTP interface to the fault switches and, when the simulator runs, the storm. */
export function startControlServer(
  port: number,
  faults: FaultSwitches,
  simulator?: Pick<Simulator, 'startStorm' | 'endStorm'>,
): Promise<HttpService> {
  const routes: Record<string, (parameters: URLSearchParams) => void | Promise<void>> = {
    'PUT /faults': (parameters) => faults.set(parseFault(parameters)),
    'DELETE /faults': () => faults.clear(),
    ...(simulator && { 'PUT /storm': () => simulator.startStorm(), 'DELETE /storm': () => simulator.endStorm() }),
  };

  const server = createServer(async (request, response) => {
    const [path, query] = (request.url ?? '').split('?');
    const handleRequest = routes[`${request.method} ${path}`];
    response.setHeader('Content-Type', 'text/plain; charset=utf-8');
    if (!handleRequest) return response.writeHead(404).end(`Routes: ${Object.keys(routes).join(', ')}\n`);
    try {
      await handleRequest(new URLSearchParams(query));
      return response.writeHead(204).end();
    } catch (error) {
      return response.writeHead(error instanceof RangeError ? 400 : 500).end(`${(error as Error).message}\n`);
    }
  });
  return listenOnPort(server, port);
}
