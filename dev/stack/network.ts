import { once } from 'node:events';
import type { Server } from 'node:http';
import { createServer, type AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';

import { SetupError } from '../setupError';

export const LOOPBACK_ADDRESS = '127.0.0.1';
export const WILDCARD_ADDRESS = '0.0.0.0';

const POLL_INTERVAL_MS = 50;
const VIRTUAL_INTERFACE_PATTERN = /^(docker|br-|bridge|veth|virbr|vmnet|vboxnet|utun|tun|tap)/;

export interface HttpService {
  url: string;
  close(): Promise<void>;
}

/** Listens on `port`, or on a free one for 0. Closing also ends open connections. */
export async function listenOnPort(server: Server, port: number, host = LOOPBACK_ADDRESS): Promise<HttpService> {
  await once(server.listen(port, host), 'listening');
  return {
    url: `http://${LOOPBACK_ADDRESS}:${(server.address() as AddressInfo).port}`,
    async close() {
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await closed;
    },
  };
}

/** Returns the port in environment variable `name`, or `defaultPort`. Rejects when it is invalid or in use. */
export async function readFreePort(name: string, defaultPort: number): Promise<number> {
  const port = Number(process.env[name] || defaultPort);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new SetupError(`${name} must be a port from 1 to 65535, got ${process.env[name]}.`);
  }
  // macOS lets a wildcard listener and a loopback listener share a port, so both are tried.
  for (const host of [undefined, LOOPBACK_ADDRESS]) {
    const server = createServer();
    await once(server.listen(port, host), 'listening').catch((error: NodeJS.ErrnoException) => {
      throw new SetupError(
        `Port ${port} is not available (${error.code}). Stop the program that uses it, or set ${name} to another port.`,
      );
    });
    await once(server.close(), 'close');
  }
  return port;
}

/** Returns the address at which a phone on the same network reaches this computer. */
export function findNetworkAddress(interfaces = networkInterfaces()): string {
  const physicalAddresses = Object.entries(interfaces).flatMap(([name, addresses = []]) =>
    VIRTUAL_INTERFACE_PATTERN.test(name) ? [] : addresses,
  );
  return physicalAddresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? LOOPBACK_ADDRESS;
}

/** Resolves once `url` answers 200. */
export async function waitForUrl(url: string, timeoutMs: number): Promise<void> {
  const signal = AbortSignal.timeout(timeoutMs);
  while (!signal.aborted) {
    const response = await fetch(url, { signal }).catch(() => undefined);
    await response?.body?.cancel();
    if (response?.ok) return;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new SetupError(`${url} did not answer 200 within ${timeoutMs} ms.`);
}
