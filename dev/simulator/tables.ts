import type { ClientBase } from 'pg';

export type Row = Record<string, unknown>;

const PRIMARY_KEYS = {
  roads: 'road_no',
  points: 'id',
  traffic_readings: 'point_id, hour_start',
  flood_readings: 'point_id, read_at',
  air_readings: 'point_id, measured_at',
  sign_readings: 'point_id, checked_at',
  sites: 'id',
  equipment: 'id',
  cameras: 'id',
  camera_alerts: 'id',
  site_stats: 'site_id, bucket_start, metric',
  accounts: 'id',
};

export type TableName = keyof typeof PRIMARY_KEYS;

const BATCH_ROW_COUNT = 20_000;

async function upsertBatch(client: ClientBase, table: TableName, rows: Row[]): Promise<void> {
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]);
  await client.query(
    `INSERT INTO ${table} (${columns.join(', ')})
     SELECT ${columns.join(', ')} FROM json_populate_recordset(NULL::${table}, $1)
     ON CONFLICT (${PRIMARY_KEYS[table]})
     DO UPDATE SET ${columns.map((column) => `${column} = excluded.${column}`).join(', ')}`,
    [JSON.stringify(rows)],
  );
}

/** Upserts the rows of each item in batches, so memory stays bounded. Every row must have the same columns. */
export async function upsertRows<Item>(
  client: ClientBase,
  table: TableName,
  items: Item[],
  createRows: (item: Item) => Row | Row[],
): Promise<void> {
  let batch: Row[] = [];
  for (const item of items) {
    batch.push(...[createRows(item)].flat());
    if (batch.length >= BATCH_ROW_COUNT) {
      await upsertBatch(client, table, batch);
      batch = [];
    }
  }
  await upsertBatch(client, table, batch);
}
