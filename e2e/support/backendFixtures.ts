import { expect, test as baseTest } from '@playwright/test';
import { randomBytes } from 'node:crypto';
import type { Pool } from 'pg';

import { startFaultProxy, type FaultProxy, type FaultSwitches } from '../../dev/faultProxy';
import { startCameraSimulator } from '../../dev/simulator/cameras/startCameraSimulator';
import { startSimulator, type Simulator } from '../../dev/simulator/simulator';
import { createPool, createTemporaryDatabase } from '../../dev/stack/database';
import { startServer, type RunningServer } from '../../dev/stack/server';
import type { Point } from '../../src/services/api/types';
import { loadRunSettings } from './runSettings';

export interface BackendFixtures {
  /** The address of this test's own copy of the seeded database. */
  databaseUrl: string;
  database: Pool;
  cameraSimulator: Awaited<ReturnType<typeof startCameraSimulator>>;
  /** Its clock stands still, so nothing changes unless the test starts a storm. */
  simulator: Simulator;
  server: RunningServer;
  faultProxy: FaultProxy;
  faults: FaultSwitches;
  /** The address that the app calls: the fault proxy's. */
  apiUrl: string;
  /** Waits until the server's snapshot shows a write. `isExpected` gets undefined for a point that is not served. */
  waitForPoint: (pointId: string, isExpected: (point: Point | undefined) => boolean) => Promise<void>;
}

export const backendTest = baseTest.extend<BackendFixtures>({
  // Playwright reads a fixture's dependencies from its first parameter, which must be a destructuring pattern.
  // eslint-disable-next-line no-empty-pattern
  async databaseUrl({}, provide) {
    const { databaseUrl, templateDatabaseName } = loadRunSettings();
    const database = await createTemporaryDatabase(databaseUrl, templateDatabaseName);
    await provide(database.url);
    await database.drop();
  },

  // eslint-disable-next-line no-empty-pattern
  async cameraSimulator({}, provide) {
    const cameraSimulator = await startCameraSimulator({ port: 0 });
    await provide(cameraSimulator);
    await cameraSimulator.close();
  },

  async simulator({ databaseUrl, cameraSimulator }, provide) {
    const pool = createPool(databaseUrl);
    const startedAtMs = Date.now();
    await provide(
      await startSimulator({
        pool,
        cameraBaseUrl: cameraSimulator.baseUrl,
        getNow: () => startedAtMs,
        hasMeasurements: false,
      }),
    );
    await pool.end();
  },

  // Depends on the simulator, whose start would overwrite the test's writes.
  async database({ databaseUrl, simulator: _simulator }, provide) {
    const pool = createPool(databaseUrl);
    await provide(pool);
    await pool.end();
  },

  async server({ databaseUrl, simulator: _simulator }, provide, testInfo) {
    const { serverBinaryPath, previewUrl } = loadRunSettings();
    const logLines: string[] = [];
    const server = await startServer({
      binaryPath: serverBinaryPath,
      databaseUrl,
      tokenSecret: randomBytes(32).toString('hex'),
      corsOrigins: [new URL(previewUrl).origin],
      onLogLine: (line) => logLines.push(line),
    });
    await provide(server);
    await server.stop();
    if (testInfo.status !== testInfo.expectedStatus) await testInfo.attach('server log', { body: logLines.join('\n') });
  },

  async faultProxy({ server }, provide) {
    const proxy = await startFaultProxy(server.url);
    await provide(proxy);
    await proxy.close();
  },

  faults: ({ faultProxy }, provide) => provide(faultProxy.faults),

  apiUrl: ({ faultProxy }, provide) => provide(faultProxy.url),

  waitForPoint: ({ server }, provide) =>
    provide(async (pointId, isExpected) => {
      await expect(async () => {
        const response = await fetch(`${server.url}/points?ids=${encodeURIComponent(pointId)}`);
        const [point] = (await response.json()) as Point[];
        expect(isExpected(point), `served point ${pointId}: ${JSON.stringify(point)}`).toBe(true);
      }).toPass({ intervals: [100], timeout: 15_000 });
    }),
});
