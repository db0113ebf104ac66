import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { Client, escapeIdentifier, Pool } from 'pg';

import { SetupError } from '../setupError';

const DEFAULT_DATABASE_NAME = 'kilopost_dev';
const MAINTENANCE_DATABASE_NAME = 'postgres';
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const CONNECT_TIMEOUT_MS = 10_000;
const UNKNOWN_DATABASE_CODE = '3D000';

// Not parsed with URL, which rejects the socket form `postgresql://user@/name?host=/directory`.
const DATABASE_URL_PATTERN = /^(postgres(?:ql)?:\/\/[^/?]*)\/?([^?]*)(.*)$/;

export interface TemporaryDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

/** Returns `DATABASE_URL`, or the address of `kilopost_dev` through the local server's socket. */
export function getDatabaseUrl(environment: Record<string, string | undefined> = process.env): string {
  const url = environment.DATABASE_URL;
  if (url && !DATABASE_URL_PATTERN.test(url)) {
    throw new SetupError('DATABASE_URL must have the form postgresql://user:password@host:5432/name.');
  }
  if (url) return url;
  const socketName = `.s.PGSQL.${environment.PGPORT || 5432}`;
  const host =
    SOCKET_DIRECTORIES.find((directory) => existsSync(`${directory}/${socketName}`)) ?? SOCKET_DIRECTORIES[0];
  return `postgresql:///${DEFAULT_DATABASE_NAME}?host=${host}&user=${encodeURIComponent(userInfo().username)}`;
}

export function replaceDatabaseName(url: string, name: string): string {
  return url.replace(DATABASE_URL_PATTERN, `$1/${name}$3`);
}

export async function withClient<Result>(url: string, run: (client: Client) => Promise<Result>): Promise<Result> {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  await client.connect();
  try {
    return await run(client);
  } finally {
    await client.end();
  }
}

export function createPool(url: string): Pool {
  const pool = new Pool({ connectionString: url, connectionTimeoutMillis: CONNECT_TIMEOUT_MS, max: 2 });
  // The pool replaces an idle connection that fails; without a listener, the failure would end the process.
  pool.on('error', () => {});
  return pool;
}

async function runMaintenanceStatement(url: string, statement: string): Promise<void> {
  await withClient(replaceDatabaseName(url, MAINTENANCE_DATABASE_NAME), (client) => client.query(statement));
}

/** Creates the database of `url` if it is missing. Rejects with a one-line message when PostgreSQL refuses. */
export async function ensureDatabase(url: string): Promise<void> {
  const name = decodeURIComponent(DATABASE_URL_PATTERN.exec(url)?.[2] ?? '');
  try {
    await withClient(url, (client) => client.query('SELECT')).catch((error: { code?: string }) => {
      if (error.code !== UNKNOWN_DATABASE_CODE) throw error;
      return runMaintenanceStatement(
        url,
        `CREATE DATABASE ${escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
      );
    });
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new SetupError(
      `Cannot use PostgreSQL database ${name} (${message || code}). Start PostgreSQL and create the role that ` +
        'the README names, or set DATABASE_URL in .env to postgresql://user:password@host:5432/name.',
    );
  }
}

/** Creates a uniquely named copy of `templateName` on the server of `serverUrl`. */
export async function createTemporaryDatabase(
  serverUrl: string,
  templateName = 'template0',
): Promise<TemporaryDatabase> {
  const name = `kilopost_temporary_${randomBytes(6).toString('hex')}`;
  await runMaintenanceStatement(
    serverUrl,
    `CREATE DATABASE ${name} TEMPLATE ${escapeIdentifier(templateName)} ENCODING 'UTF8'`,
  );
  return {
    name,
    url: replaceDatabaseName(serverUrl, name),
    drop: () => runMaintenanceStatement(serverUrl, `DROP DATABASE ${name} WITH (FORCE)`),
  };
}
