import {
  createServer,
  request as sendRequest,
  STATUS_CODES,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import { pipeline } from 'node:stream';

import type { components } from '../src/services/api/schema';
import { listenOnPort, type HttpService } from './stack/network';

export const FAULT_STATUSES = [401, 403, 503] as const;
export type FaultStatus = (typeof FAULT_STATUSES)[number];

export interface Fault {
  /** Answers with this status instead of forwarding. As on the real server, public routes never get 401 or 403. */
  status?: FaultStatus;
  /** Holds each request for this long first. */
  delayMs?: number;
  /** Limits the fault to paths that start with this. */
  pathPrefix?: string;
  /** Ends the fault after this many affected requests. */
  requestCount?: number;
}

export interface FaultSwitches {
  /** Replaces the current fault. Responses that have started, such as event streams, continue. */
  set(fault: Fault): void;
  clear(): void;
}

export interface FaultProxy extends HttpService {
  faults: FaultSwitches;
}

function isAffected(request: IncomingMessage, fault: Fault): boolean {
  const path = request.url ?? '/';
  const hasCredentials = request.headers.authorization !== undefined || /^\/(auth|media)\//.test(path);
  if ((fault.status === 401 || fault.status === 403) && !hasCredentials) return false;
  return request.method !== 'OPTIONS' && path.startsWith(fault.pathPrefix ?? '/') && fault.requestCount !== 0;
}

function getProblemCode(status: FaultStatus, path: string | undefined): components['schemas']['ProblemCode'] {
  if (status === 503) return 'unavailable';
  if (path === '/auth/login') return status === 401 ? 'invalid_credentials' : 'no_staff_access';
  return status === 401 ? 'unauthorized' : 'outside_area';
}

function writeProblem(request: IncomingMessage, response: ServerResponse, status: FaultStatus): void {
  response.writeHead(status, {
    'Content-Type': 'application/problem+json',
    'Cache-Control': 'no-store',
    'Access-Control-Allow-Origin': '*',
  });
  response.end(JSON.stringify({ title: STATUS_CODES[status], status, code: getProblemCode(status, request.url) }));
}

function forwardRequest(request: IncomingMessage, response: ServerResponse, upstreamUrl: string): void {
  const { method, headers, url: path } = request;
  const upstreamRequest = sendRequest(upstreamUrl, { method, headers, path }, (upstreamResponse) => {
    // An event stream sends its headers long before its first event.
    response.writeHead(upstreamResponse.statusCode ?? 502, upstreamResponse.rawHeaders).flushHeaders();
    pipeline(upstreamResponse, response, () => {});
  });
  // To the app, a server that is down looks like a dropped connection.
  upstreamRequest.on('error', () => response.destroy());
  response.on('close', () => upstreamRequest.destroy());
  request.pipe(upstreamRequest);
}

/** Starts a streaming proxy for `upstreamUrl` that injects the fault that is set. */
export async function startFaultProxy(upstreamUrl: string, port = 0, host?: string): Promise<FaultProxy> {
  let fault: Fault = {};

  const server = createServer((request, response) => {
    if (!isAffected(request, fault)) return forwardRequest(request, response, upstreamUrl);
    const { status, delayMs, requestCount } = fault;
    if (requestCount !== undefined) fault = { ...fault, requestCount: requestCount - 1 };
    const timer = setTimeout(
      () => (status ? writeProblem(request, response, status) : forwardRequest(request, response, upstreamUrl)),
      delayMs,
    );
    response.on('close', () => clearTimeout(timer));
  });

  const faults: FaultSwitches = {
    set(nextFault) {
      fault = nextFault;
    },
    clear() {
      fault = {};
    },
  };
  return { ...(await listenOnPort(server, port, host)), faults };
}
