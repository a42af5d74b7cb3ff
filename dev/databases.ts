import { existsSync } from 'node:fs';
import { attemptAsync } from 'es-toolkit';
import pg from 'pg';
import { getRootCause } from '../server/http/logger';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/postgres';
const MISSING_DATABASE_CODE = '3D000';

if (existsSync('.env')) process.loadEnvFile('.env');
const serverUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;

function buildDatabaseUrl(databaseName: string): string {
  // `URL` cannot parse the form for a Unix socket, `postgres://user@/name?host=/path`.
  return serverUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${databaseName}`);
}

async function connectClient(connectionString: string): Promise<pg.Client> {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 5000 });
  await client.connect();
  return client;
}

async function connectToServer(): Promise<pg.Client> {
  const [error, client] = await attemptAsync(() =>
    connectClient(serverUrl).catch((cause: unknown) => {
      const isDatabaseMissing =
        cause instanceof pg.DatabaseError && cause.code === MISSING_DATABASE_CODE;
      if (!isDatabaseMissing) throw cause;
      return connectClient(buildDatabaseUrl('postgres'));
    }),
  );
  if (client) return client;
  throw new Error(
    `Cannot connect to PostgreSQL (${getRootCause(error).message}). Start it, or set DATABASE_URL in .env; see .env.example.`,
  );
}

async function queryServer(text: string, values: string[] = []): Promise<pg.QueryResult> {
  const client = await connectToServer();
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

export async function assertServerReachable(): Promise<void> {
  await queryServer('select 1');
}

/** Creates the database on `DATABASE_URL`'s server unless it exists, and returns its URL. */
export async function ensureDatabase(databaseName: string): Promise<string> {
  const { rowCount } = await queryServer('select from pg_database where datname = $1', [
    databaseName,
  ]);
  if (rowCount === 0) {
    await queryServer(
      `create database ${pg.escapeIdentifier(databaseName)} template template0 encoding 'UTF8'`,
    );
  }
  return buildDatabaseUrl(databaseName);
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await queryServer(`drop database if exists ${pg.escapeIdentifier(databaseName)} with (force)`);
}
