import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { attachments } from '../db/schema/records';
import type { FileStorage } from './fileStorage';

/**
 * Removes the files of deleted attachments. A row is marked afterwards, so a crash loses no work.
 */
export async function purgeDeletedFiles(database: Database, storage: FileStorage): Promise<void> {
  const needsPurge = and(isNotNull(attachments.deletedAt), isNull(attachments.purgedAt));
  const rows = await database
    .select({ storageKey: attachments.storageKey })
    .from(attachments)
    .where(needsPurge);
  for (const { storageKey } of rows) {
    await storage.removeFiles(storageKey);
    await database
      .update(attachments)
      .set({ purgedAt: sql`now()` })
      .where(and(needsPurge, eq(attachments.storageKey, storageKey)));
  }
}
