import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { startControlServer } from './controlServer';
import { startFaultProxy } from './faultProxy';
import { loadEnvironmentFile, runScript } from './runScript';
import { SetupError } from './setupError';
import { startCameraSimulator } from './simulator/cameras/startCameraSimulator';
import { assertNoForeignData } from './simulator/ownership';
import { startSimulator, type Simulator } from './simulator/simulator';
import { createPool, ensureDatabase, getDatabaseUrl, withClient } from './stack/database';
import { findNetworkAddress, LOOPBACK_ADDRESS, readFreePort, waitForUrl, WILDCARD_ADDRESS } from './stack/network';
import {
  EXPO_CLI_PATH,
  PROJECT_DIRECTORY,
  startProcess,
  stopAllProcesses,
  type Environment,
  type RunningProcess,
} from './stack/processes';
import { buildServer, migrateDatabase, startServer } from './stack/server';
import { TEST_LOGINS } from './testLogins';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build');
const SIMULATOR_INTERVAL_MS = 30_000;
const BUNDLER_TIMEOUT_MS = 180_000;

let isStopping = false;

async function stopAndExit(status: number): Promise<void> {
  if (isStopping) return;
  isStopping = true;
  await stopAllProcesses();
  process.exit(status);
}

/** Ends everything when `child` ends, so that a partly running stack is never mistaken for a working one. */
function watchProcess(name: string, child: RunningProcess): void {
  void child.exitStatus.then((status) => {
    if (!isStopping) console.error(`The ${name} exited with status ${status}.`);
    return stopAndExit(1);
  });
}

/** The generated secret is kept, so that a restart does not end the app's session. */
function loadTokenSecret(): string {
  if (process.env.TOKEN_SECRET) return process.env.TOKEN_SECRET;
  const filePath = path.join(OUTPUT_DIRECTORY, 'token-secret');
  if (!existsSync(filePath)) writeFileSync(filePath, randomBytes(32).toString('hex'), { mode: 0o600 });
  return readFileSync(filePath, 'utf8');
}

async function startSimulation(databaseUrl: string): Promise<Simulator> {
  const { baseUrl } = await startCameraSimulator({ port: 0 });
  const simulator = await startSimulator({ pool: createPool(databaseUrl), cameraBaseUrl: baseUrl });
  setInterval(() => {
    simulator.advance().catch((error: Error) => console.error(`[simulator] ${error.message}`));
  }, SIMULATOR_INTERVAL_MS);
  return simulator;
}

async function startBundler(
  name: string,
  port: number,
  expoArguments: string[],
  environment: Environment,
): Promise<void> {
  const bundler = await startProcess(
    process.execPath,
    [EXPO_CLI_PATH, 'start', ...expoArguments, '--port', String(port)],
    {
      environment: { EXPO_NO_TELEMETRY: '1', ...environment },
      hasOwnProcessGroup: true,
      onLine: (line) => line.trim() && console.log(`[${name}] ${line}`),
    },
  );
  watchProcess(name, bundler);
  await waitForUrl(`http://localhost:${port}/status`, BUNDLER_TIMEOUT_MS);
}

function parseFlags(): { hasSeed: boolean; hasBundler: boolean } {
  try {
    const { values } = parseArgs({ options: { 'no-seed': { type: 'boolean' }, 'no-bundler': { type: 'boolean' } } });
    return { hasSeed: !values['no-seed'], hasBundler: !values['no-bundler'] };
  } catch (error) {
    throw new SetupError(`${(error as Error).message}. The flags are --no-seed and --no-bundler.`);
  }
}

async function runDev(): Promise<void> {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void stopAndExit(0));
  loadEnvironmentFile();
  const { hasSeed, hasBundler } = parseFlags();
  const apiPort = await readFreePort('DEV_API_PORT', 8080);
  const bundlerPort = hasBundler ? await readFreePort('DEV_BUNDLER_PORT', 8081) : undefined;
  const previewPort = await readFreePort('DEV_PREVIEW_PORT', 8082);
  const controlPort = await readFreePort('DEV_CONTROL_PORT', 8083);
  const databaseUrl = getDatabaseUrl();
  await ensureDatabase(databaseUrl);
  // Checked before migrating, so that someone else's database is left as it was.
  if (hasSeed) await withClient(databaseUrl, assertNoForeignData);

  console.log('Building the server…');
  const binaryPath = await buildServer(OUTPUT_DIRECTORY);
  console.log('Preparing the database…');
  await migrateDatabase(binaryPath, databaseUrl);
  const simulator = hasSeed ? await startSimulation(databaseUrl) : undefined;

  const previewUrl = `http://localhost:${previewPort}`;
  const server = await startServer({
    binaryPath,
    databaseUrl,
    tokenSecret: loadTokenSecret(),
    corsOrigins: [previewUrl, `http://${LOOPBACK_ADDRESS}:${previewPort}`],
    onLogLine: (line) => line.includes('"level":"INFO"') || console.log(`[server] ${line}`),
  });
  watchProcess('server', server);
  const proxy = await startFaultProxy(server.url, apiPort, hasBundler ? WILDCARD_ADDRESS : LOOPBACK_ADDRESS);
  const controlServer = await startControlServer(controlPort, proxy.faults, simulator);

  const networkAddress = process.env.DEV_NETWORK_ADDRESS || findNetworkAddress();
  const phoneApiUrl = `http://${networkAddress}:${apiPort}`;
  await Promise.all([
    startBundler('preview', previewPort, ['dev/preview'], { EXPO_PUBLIC_API_URL: proxy.url }),
    bundlerPort &&
      startBundler('bundler', bundlerPort, ['--dev-client'], {
        EXPO_PUBLIC_API_URL: phoneApiUrl,
        REACT_NATIVE_PACKAGER_HOSTNAME: networkAddress,
      }),
  ]);

  const summaryLines = [
    `Preview        ${previewUrl}`,
    bundlerPort && `Phone bundler  http://${networkAddress}:${bundlerPort} (the app calls ${phoneApiUrl})`,
    `API            ${proxy.url}`,
    `Controls       ${controlServer.url} (see docs/development.md)`,
    hasSeed &&
      `Staff login    ${TEST_LOGINS.area1.username} / ${TEST_LOGINS.area1.password} (others: dev/testLogins.ts)`,
  ];
  console.log(`\nKilopost is running. Ctrl-C stops it.\n\n${summaryLines.filter(Boolean).join('\n')}\n`);
}

runScript(() =>
  runDev().catch((error: unknown) => {
    // A step that Ctrl-C interrupts is not a failure.
    if (!isStopping) throw error;
  }),
);
