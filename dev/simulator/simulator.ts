import type { ClientBase, Pool } from 'pg';

import { writeDevices } from './deviceWriter';
import { writeInventory } from './inventoryWriter';
import type { Inventory, Outage, Period } from './model';
import { createStormOutages, listOutages } from './outages';
import { assertNoForeignData, loadProgress, recordWrittenKeys, saveProgress } from './ownership';
import { createReadingRows, READING_TABLES } from './readings';
import { SEED_INVENTORY } from './seed';
import { createSiteStatRows } from './siteStats';
import { upsertRows } from './tables';

export interface SimulatorOptions {
  /** Connects to a migrated database. */
  pool: Pool;
  cameraBaseUrl: string;
  inventory?: Inventory;
  getNow?: () => number;
  /** With false, readings and statistics stay as they are, and only device statuses are written. */
  hasMeasurements?: boolean;
}

export interface Simulator {
  /** Writes the readings and device changes since the last write. */
  advance(): Promise<void>;
  /** Takes 40 cameras of one area offline. */
  startStorm(): Promise<void>;
  endStorm(): Promise<void>;
}

async function runTransaction<Result>(pool: Pool, run: (client: ClientBase) => Promise<Result>): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    // Serializes writers, so that a storm and a periodic write cannot deadlock.
    await client.query(`SELECT pg_advisory_xact_lock(hashtext('simulator'))`);
    const result = await run(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // Closing the connection rolls the transaction back.
    client.release(true);
    throw error;
  }
}

/** Writes the readings and statistics of `period`. */
export async function writeMeasurements(client: ClientBase, inventory: Inventory, period: Period): Promise<void> {
  for (const [layer, table] of Object.entries(READING_TABLES)) {
    const points = inventory.points.filter((point) => point.layer === layer);
    await upsertRows(client, table, points, (point) => createReadingRows(point, period));
  }
  await upsertRows(client, 'site_stats', inventory.sites, (site) => createSiteStatRows(site, period));
}

/**
 * Seeds an empty database, or catches up on one that it seeded earlier; it rejects any other.
 * Readings continue from the first seeding. Outages are timed from this call, so every start has recent ones.
 */
export async function startSimulator({
  pool,
  cameraBaseUrl,
  inventory = SEED_INVENTORY,
  getNow = Date.now,
  hasMeasurements = true,
}: SimulatorOptions): Promise<Simulator> {
  const startedAtMs = getNow();
  let stormOutages = new Map<string, Outage>();
  let previousOutages: Map<string, Outage> | undefined;

  async function writeUntil(client: ClientBase, nowMs: number): Promise<void> {
    const { seededAtMs, writtenUntilMs } = (await loadProgress(client)) ?? {
      seededAtMs: nowMs,
      writtenUntilMs: -Infinity,
    };
    if (hasMeasurements) {
      await writeMeasurements(client, inventory, { seededAtMs, fromMs: writtenUntilMs, toMs: nowMs });
      await saveProgress(client, { seededAtMs, writtenUntilMs: nowMs });
    }
    const outages = new Map([...listOutages(inventory.sites, nowMs - startedAtMs), ...stormOutages]);
    await writeDevices(client, inventory.sites, {
      originMs: startedAtMs,
      nowMs,
      cameraBaseUrl,
      outages,
      previousOutages,
    });
    previousOutages = outages;
  }

  function advance(): Promise<void> {
    return runTransaction(pool, (client) => writeUntil(client, getNow()));
  }

  await runTransaction(pool, async (client) => {
    await assertNoForeignData(client);
    await writeInventory(client, inventory);
    await writeUntil(client, startedAtMs);
    await recordWrittenKeys(client);
  });

  return {
    advance,
    startStorm() {
      stormOutages = createStormOutages(inventory.sites, getNow() - startedAtMs);
      return advance();
    },
    endStorm() {
      stormOutages = new Map();
      return advance();
    },
  };
}
