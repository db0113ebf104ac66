import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { Pool } from 'pg';

import {
  createPool,
  createTemporaryDatabase,
  getDatabaseUrl,
  withClient,
  type TemporaryDatabase,
} from '../../stack/database';
import { PROJECT_DIRECTORY } from '../../stack/processes';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../curves';
import type { Inventory } from '../model';
import { assertNoForeignData } from '../ownership';
import { SEED_INVENTORY } from '../seed';
import { startSimulator, type Simulator } from '../simulator';

const MIGRATIONS_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server/migrations');
const SEEDED_AT_MS = Date.parse('2025-10-15T11:05:00Z');

const SMALL_INVENTORY: Inventory = {
  roads: SEED_INVENTORY.roads,
  points: SEED_INVENTORY.points.filter((point) => point.road.roadNo === 'อย.4005'),
  sites: SEED_INVENTORY.sites.map((site) => (site.id === 'bang-ban-bridge' ? site : { ...site, metrics: [] })),
};

let database: TemporaryDatabase;
let pool: Pool;
let nowMs: number;

async function applyMigrations(): Promise<void> {
  const fileNames = readdirSync(MIGRATIONS_DIRECTORY).filter((name) => name.endsWith('.up.sql'));
  for (const fileName of fileNames.sort())
    await pool.query(readFileSync(path.join(MIGRATIONS_DIRECTORY, fileName), 'utf8'));
}

function startTestSimulator(cameraBaseUrl = 'http://127.0.0.1:1'): Promise<Simulator> {
  return startSimulator({ pool, cameraBaseUrl, inventory: SMALL_INVENTORY, getNow: () => nowMs });
}

async function queryValue<Value>(sql: string): Promise<Value> {
  const { rows } = await pool.query<[Value]>({ text: sql, rowMode: 'array' });
  return rows[0]?.[0] as Value;
}

async function getLastFloodTime(pointId: string): Promise<number> {
  return (await queryValue<Date>(`SELECT max(read_at) FROM flood_readings WHERE point_id = '${pointId}'`)).getTime();
}

function countOfflineCameras(): Promise<number> {
  return queryValue('SELECT count(*)::integer FROM cameras WHERE NOT online');
}

beforeEach(async () => {
  nowMs = SEEDED_AT_MS;
  database = await createTemporaryDatabase(getDatabaseUrl());
  pool = createPool(database.url);
  await applyMigrations();
});

afterEach(async () => {
  await pool.end();
  await database.drop();
});

describe('readings', () => {
  it('keeps writing as time passes', async () => {
    const simulator = await startTestSimulator();
    nowMs += 15 * MINUTE_MS;
    await simulator.advance();
    expect(await getLastFloodTime('bang-ban-flood')).toBe(nowMs);
  });

  it('fills the gap after a restart', async () => {
    await startTestSimulator();
    nowMs += 3 * DAY_MS;
    await startTestSimulator();
    const hourCount = await queryValue(
      `SELECT count(*)::integer FROM traffic_readings WHERE hour_start >= '2025-10-15T11:00:00Z'`,
    );
    expect(hourCount).toBe(72);
  });

  it('leaves a stale point stale after a restart', async () => {
    await startTestSimulator();
    nowMs += DAY_MS;
    await startTestSimulator();
    expect(await getLastFloodTime('lat-chit-flood')).toBe(SEEDED_AT_MS - 3 * HOUR_MS);
  });

  it('writes 30 days of statistics', async () => {
    await startTestSimulator();
    const firstBucketStart = await queryValue<Date>('SELECT min(bucket_start) FROM site_stats');
    expect(firstBucketStart).toEqual(new Date('2025-09-15T11:00:00Z'));
  });
});

describe('devices', () => {
  it('takes 40 more cameras offline in a storm', async () => {
    const simulator = await startTestSimulator();
    const countBefore = await countOfflineCameras();
    await simulator.startStorm();
    expect(await countOfflineCameras()).toBe(countBefore + 40);
  });

  it('restores the cameras when the storm ends', async () => {
    const simulator = await startTestSimulator();
    const countBefore = await countOfflineCameras();
    await simulator.startStorm();
    await simulator.endStorm();
    expect(await countOfflineCameras()).toBe(countBefore);
  });

  it("keeps a developer's edit of a device", async () => {
    const simulator = await startTestSimulator();
    await pool.query(`UPDATE equipment SET status = 'fault' WHERE id = 'wat-kamphaeng-router'`);
    await simulator.advance();
    expect(await queryValue(`SELECT status FROM equipment WHERE id = 'wat-kamphaeng-router'`)).toBe('fault');
  });

  it('adds to the write log when no device has changed', async () => {
    const simulator = await startTestSimulator();
    await pool.query('DELETE FROM device_status_writes');
    await simulator.advance();
    expect(await queryValue('SELECT count(*)::integer FROM device_status_writes')).toBe(1);
  });

  it('points the cameras at the new camera simulator after a restart', async () => {
    await startTestSimulator();
    await startTestSimulator('http://127.0.0.1:2');
    expect(await queryValue(`SELECT bool_and(stream_url LIKE 'http://127.0.0.1:2/%') FROM cameras`)).toBe(true);
  });

  it('keeps the password hashes after a restart', async () => {
    const listHashes = () => queryValue('SELECT array_agg(password_hash ORDER BY id) FROM accounts');
    await startTestSimulator();
    const hashesBefore = await listHashes();
    await startTestSimulator();
    expect(await listHashes()).toEqual(hashesBefore);
  });
});

describe('foreign data', () => {
  const insertRoad = `INSERT INTO roads (road_no, name) VALUES ('นบ.1001', 'Imported road')`;

  it('refuses a database that it has not seeded and that holds a row', async () => {
    await pool.query(insertRoad);
    await expect(startTestSimulator()).rejects.toThrow('holds data that the simulator did not write (table roads)');
  });

  it('writes nothing to a database that it refuses', async () => {
    await pool.query(insertRoad);
    await startTestSimulator().catch(() => {});
    expect(await queryValue('SELECT count(*)::integer FROM accounts')).toBe(0);
  });

  it('refuses its own database once a row was added', async () => {
    await startTestSimulator();
    await pool.query(insertRoad);
    await expect(startTestSimulator()).rejects.toThrow('table roads, road_no นบ.1001');
  });

  it("refuses another application's tables", async () => {
    await pool.query('CREATE TABLE "Invoices" AS SELECT 1 AS id');
    await expect(withClient(database.url, assertNoForeignData)).rejects.toThrow('table Invoices');
  });
});
