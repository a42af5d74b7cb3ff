import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { dropDatabase, ensureDatabase } from '../../dev/databases';
import { connectDatabase } from '../../server/db/database';
import { waitUntil } from './waitUntil';

/** An empty database and an empty storage directory, which any number of servers can share. */
export async function createEnvironment() {
  const databaseName = `lotline_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = await ensureDatabase(databaseName);
  const storageDirectory = await mkdtemp(path.join(tmpdir(), 'lotline-test-'));
  const database = connectDatabase(databaseUrl);
  const queryRows = async (text, values = []) => (await database.$client.query(text, values)).rows;
  return {
    databaseUrl,
    storageDirectory,
    database,
    queryRows,
    async waitForBlockedQuery() {
      const text = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
      await waitUntil(async () => (await queryRows(text)).length > 0);
    },
    async destroyEnvironment() {
      await database.$client.end();
      await dropDatabase(databaseName);
      await rm(storageDirectory, { recursive: true, force: true });
    },
  };
}
