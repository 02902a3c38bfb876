import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import pg from 'pg';

import { databaseEnvironmentSchema, parseEnvironment } from '../src/config/environment.ts';
import { applyMigrations } from '../src/database/applyMigrations.ts';

// Debian's and Homebrew's directories, where the OS user signs in without a password.
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const CONNECTION_TIMEOUT_MS = 5_000;

/** Returns DATABASE_URL, or else `nearside_dev` on the local server as the current OS user. */
function getDevDatabaseUrl(): string {
  if (process.env.DATABASE_URL) {
    return parseEnvironment(databaseEnvironmentSchema, process.env).DATABASE_URL;
  }
  const url = new URL('postgresql://localhost/nearside_dev');
  url.username = userInfo().username;
  const socketDirectory = SOCKET_DIRECTORIES.find((path) => existsSync(`${path}/.s.PGSQL.5432`));
  if (socketDirectory) url.searchParams.set('host', socketDirectory);
  return url.href;
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

/** Runs a statement in the server's `postgres` database, from which others can be managed. */
export async function runMaintenanceQuery(text: string, values?: unknown[]) {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(getDevDatabaseUrl(), 'postgres'),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((cause: unknown) => {
    throw new Error(
      `Cannot reach PostgreSQL as role "${client.user}". Start it and create that role with CREATEDB, or set DATABASE_URL.`,
      { cause },
    );
  });
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

/** Creates the development database if it is missing, migrates it, and returns its URL. */
export async function prepareDevDatabase(): Promise<string> {
  const url = getDevDatabaseUrl();
  const name = decodeURIComponent(new URL(url).pathname.slice(1));
  const existing = await runMaintenanceQuery('SELECT FROM pg_database WHERE datname = $1', [name]);
  if (existing.rowCount === 0) {
    await runMaintenanceQuery(`CREATE DATABASE ${pg.escapeIdentifier(name)}`);
  }
  await applyMigrations(url);
  return url;
}

export interface TemporaryDatabase {
  name: string;
  url: string;
  drop: () => Promise<void>;
}

export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `nearside_test_${randomBytes(8).toString('hex')}`;
  const url = replaceDatabaseName(getDevDatabaseUrl(), name);
  async function drop(): Promise<void> {
    await runMaintenanceQuery(`DROP DATABASE IF EXISTS ${name}`);
  }

  await runMaintenanceQuery(`CREATE DATABASE ${name}`);
  await applyMigrations(url).catch(async (error: unknown) => {
    await drop();
    throw error;
  });
  return { name, url, drop };
}
