import { escapeIdentifier, type ClientBase } from 'pg';

import { SetupError } from '../setupError';

/** The key column of each table whose rows the simulator records as its own. Readings belong to their point or site. */
const OWNED_TABLES = { roads: 'road_no', points: 'id', sites: 'id', equipment: 'id', cameras: 'id', accounts: 'id' };
const TABLES_FILLED_BY_MIGRATIONS = ['provinces', 'schema_migrations'];

export interface SimulatorProgress {
  seededAtMs: number;
  writtenUntilMs: number;
}

async function hasSimulatorSchema(client: ClientBase): Promise<boolean> {
  const { rowCount } = await client.query(`SELECT FROM pg_namespace WHERE nspname = 'simulator'`);
  return rowCount === 1;
}

async function findNonEmptyTable(client: ClientBase): Promise<string | undefined> {
  const { rows: tables } = await client.query<{ schemaname: string; tablename: string }>(
    `SELECT schemaname, tablename FROM pg_tables
     WHERE schemaname NOT IN ('pg_catalog', 'information_schema') AND tablename <> ALL($1) ORDER BY tablename`,
    [TABLES_FILLED_BY_MIGRATIONS],
  );
  for (const { schemaname, tablename } of tables) {
    const { rowCount } = await client.query(
      `SELECT FROM ${escapeIdentifier(schemaname)}.${escapeIdentifier(tablename)} LIMIT 1`,
    );
    if (rowCount) return `table ${tablename}`;
  }
  return undefined;
}

async function findUnrecordedRow(client: ClientBase): Promise<string | undefined> {
  for (const [table, keyColumn] of Object.entries(OWNED_TABLES)) {
    const { rows } = await client.query<{ key: string }>(
      `SELECT ${keyColumn} AS key FROM ${table}
       EXCEPT SELECT key FROM simulator.written_keys WHERE table_name = $1 LIMIT 1`,
      [table],
    );
    if (rows[0]) return `table ${table}, ${keyColumn} ${rows[0].key}`;
  }
  return undefined;
}

/** Rejects when the database holds a row that the simulator did not write. It works before migration, and only reads. */
export async function assertNoForeignData(client: ClientBase): Promise<void> {
  const foreignData = (await hasSimulatorSchema(client))
    ? await findUnrecordedRow(client)
    : await findNonEmptyTable(client);
  if (foreignData === undefined) return;
  const { rows } = await client.query<{ name: string }>('SELECT current_database() AS name');
  throw new SetupError(
    `Database ${rows[0]?.name} holds data that the simulator did not write (${foreignData}). ` +
      'Set DATABASE_URL to an empty database, or run `npm run dev -- --no-seed`.',
  );
}

/** Records every present row as the simulator's. Call it in the transaction that checked and then wrote them. */
export async function recordWrittenKeys(client: ClientBase): Promise<void> {
  for (const [table, keyColumn] of Object.entries(OWNED_TABLES)) {
    await client.query(
      `INSERT INTO simulator.written_keys SELECT $1, ${keyColumn} FROM ${table} ON CONFLICT DO NOTHING`,
      [table],
    );
  }
}

/** Creates the simulator's own schema if needed. Returns undefined for a database that it has not seeded. */
export async function loadProgress(client: ClientBase): Promise<SimulatorProgress | undefined> {
  await client.query(`
    CREATE SCHEMA IF NOT EXISTS simulator;
    CREATE TABLE IF NOT EXISTS simulator.written_keys (table_name text, key text, PRIMARY KEY (table_name, key));
    CREATE TABLE IF NOT EXISTS simulator.progress (seeded_at timestamptz PRIMARY KEY, written_until timestamptz NOT NULL)`);
  const { rows } = await client.query<{ seeded_at: Date; written_until: Date }>('TABLE simulator.progress');
  return rows[0] && { seededAtMs: rows[0].seeded_at.getTime(), writtenUntilMs: rows[0].written_until.getTime() };
}

export async function saveProgress(client: ClientBase, progress: SimulatorProgress): Promise<void> {
  await client.query(
    `INSERT INTO simulator.progress VALUES ($1, $2)
     ON CONFLICT (seeded_at) DO UPDATE SET written_until = excluded.written_until`,
    [new Date(progress.seededAtMs), new Date(progress.writtenUntilMs)],
  );
}
