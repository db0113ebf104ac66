import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createTemporaryDatabase, getDatabaseUrl, withClient } from '../stack/database';
import { listenOnPort } from '../stack/network';
import { startProcess, type Environment } from '../stack/processes';

async function findFreePort(): Promise<string> {
  const service = await listenOnPort(createServer(), 0);
  await service.close();
  return new URL(service.url).port;
}

async function runDev(environment: Environment): Promise<{ status: number | null; lines: string[] }> {
  const lines: string[] = [];
  const ports = {
    DEV_API_PORT: await findFreePort(),
    DEV_PREVIEW_PORT: await findFreePort(),
    DEV_CONTROL_PORT: await findFreePort(),
  };
  const { exitStatus } = await startProcess(process.execPath, ['--import', 'tsx', 'dev/runDev.ts', '--no-bundler'], {
    environment: { ...ports, ...environment },
    onLine: (line) => lines.push(line),
  });
  return { status: await exitStatus, lines };
}

it('names a busy port and its variable in one line', async () => {
  const service = await listenOnPort(createServer(), 0);
  const { port } = new URL(service.url);
  const result = await runDev({ DEV_PREVIEW_PORT: port }).finally(service.close);
  expect(result).toEqual({ status: 1, lines: [expect.stringMatching(`^Port ${port} .* set DEV_PREVIEW_PORT`)] });
});

it('says in one line what to set when PostgreSQL is not there', async () => {
  const emptyDirectory = mkdtempSync(path.join(tmpdir(), 'kilopost-socket-'));
  const result = await runDev({ DATABASE_URL: `postgresql:///kilopost_dev?host=${emptyDirectory}` });
  rmSync(emptyDirectory, { recursive: true });
  expect(result).toEqual({ status: 1, lines: [expect.stringMatching(/^Cannot use PostgreSQL .* set DATABASE_URL/)] });
});

it("does not migrate a database that holds another application's data", async () => {
  const database = await createTemporaryDatabase(getDatabaseUrl());
  try {
    await withClient(database.url, (client) => client.query('CREATE TABLE invoices AS SELECT 1 AS id'));
    await runDev({ DATABASE_URL: database.url });
    const { rows } = await withClient(database.url, (client) =>
      client.query(`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`),
    );
    expect(rows).toEqual([{ tablename: 'invoices' }]);
  } finally {
    await database.drop();
  }
});
