import path from 'node:path';

import { SetupError } from '../setupError';
import { LOOPBACK_ADDRESS, waitForUrl } from './network';
import { runCommand, startProcess, type RunningProcess } from './processes';

const READY_TIMEOUT_MS = 60_000;
const LISTENING_LOG_PATTERN = /"msg":"listening".*"address":"([^"]+)"/;

export interface ServerOptions {
  binaryPath: string;
  databaseUrl: string;
  tokenSecret: string;
  corsOrigins: string[];
  onLogLine: (line: string) => void;
}

export interface RunningServer extends RunningProcess {
  url: string;
}

/** Compiles the production binary into `outputDirectory`, and returns its path. */
export async function buildServer(outputDirectory: string): Promise<string> {
  const binaryPath = path.join(outputDirectory, 'kilopost');
  await runCommand('go', ['-C', 'server', 'build', '-buildvcs=false', '-o', binaryPath, './cmd/kilopost']);
  return binaryPath;
}

export function migrateDatabase(binaryPath: string, databaseUrl: string): Promise<void> {
  return runCommand(binaryPath, ['migrate'], { environment: { DATABASE_URL: databaseUrl } });
}

/** Runs `kilopost serve` on a free loopback port, and resolves once it is ready. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const startupLines: string[] = [];
  let isReady = false;
  let resolveAddress: (address: string) => void;
  const listeningAddress = new Promise<string>((resolve) => (resolveAddress = resolve));

  const server = await startProcess(options.binaryPath, ['serve'], {
    environment: {
      DATABASE_URL: options.databaseUrl,
      TOKEN_SECRET: options.tokenSecret,
      LISTEN_ADDRESS: `${LOOPBACK_ADDRESS}:0`,
      CORS_ORIGINS: options.corsOrigins.join(','),
      METRICS_ADDRESS: undefined,
      LOG_LEVEL: undefined,
    },
    onLine(line) {
      if (isReady) return options.onLogLine(line);
      startupLines.push(line);
      const address = LISTENING_LOG_PATTERN.exec(line)?.[1];
      if (address) resolveAddress(address);
    },
  });

  const address = await Promise.race([listeningAddress, server.exitStatus]);
  if (typeof address !== 'string') {
    throw new SetupError(`kilopost serve exited with status ${address}: ${startupLines.join('\n')}`);
  }
  const url = `http://${address}`;
  await waitForUrl(`${url}/readyz`, READY_TIMEOUT_MS).catch(async (error: Error) => {
    await server.stop();
    throw new SetupError(`${error.message} Last log line: ${startupLines.at(-1)}`);
  });
  isReady = true;
  return { ...server, url };
}
