import { randomUUID } from 'node:crypto';
import { findReferenceViolation, updateFieldVersions, type AnyRow } from '@lotline/core';
import { HttpError } from '../http/errors';
import type { CompanyWrite } from '../sync/companyClock';
import { upsertRows } from '../sync/entityTables';
import { loadWorkingSet } from '../sync/loadWorkingSet';
import type { FileStorage } from './fileStorage';
import type { ReceivedUpload } from './receiveUpload';

/** Idempotent for a given `id`: a retry returns the stored row and keeps the stored file. */
export async function createAttachment(
  write: CompanyWrite,
  storage: FileStorage,
  { id = randomUUID(), temporaryKey, variants, ...fields }: ReceivedUpload,
): Promise<{ row: AnyRow; isNew: boolean }> {
  const { transaction, clock, author } = write;
  const reader = await loadWorkingSet(write, [
    { entity: 'attachment', entityId: id, op: 'create', payload: fields },
  ]);
  const storedRow = reader.findRow('attachment', id);
  if (storedRow) return { row: storedRow, isNew: false };

  const syncedAt = clock.allocateSyncedAt();
  const row = {
    ...fields,
    id,
    storageKey: `${author.companyId}/${id}`,
    uploadState: 'uploaded',
    uploadedBy: author.id,
    createdAt: syncedAt,
    updatedAt: syncedAt,
    syncedAt,
    fieldVersions: updateFieldVersions(undefined, [], {
      time: syncedAt,
      memberId: author.id,
      syncedAt,
    }),
  };
  const violation = findReferenceViolation(row, undefined, { reader, author });
  if (violation) throw new HttpError(404, 'not_found', violation.message);

  await upsertRows(transaction, author.companyId, 'attachment', [row]);
  // Moved before the commit, so that a committed row always has its file.
  await storage.moveFiles(temporaryKey, row.storageKey, variants);
  return { row, isNew: true };
}
