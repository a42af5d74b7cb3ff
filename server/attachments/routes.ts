import { randomUUID } from 'node:crypto';
import { encodeChange, encodeRow, fieldSchemas, type Author, type Change } from '@lotline/core';
import { and, eq, isNull } from 'drizzle-orm';
import { Router } from 'express';
import { requireMember } from '../auth/authenticate';
import type { QueryRunner } from '../db/database';
import { attachments } from '../db/schema/records';
import { createNotFoundError, parseInput, parsePathId } from '../http/errors';
import { applyBatch } from '../sync/applyBatch';
import { writeAsMember } from '../sync/companyClock';
import type { SyncDependencies } from '../sync/routes';
import { createAttachment } from './createAttachment';
import type { FileStorage } from './fileStorage';
import { receiveUpload } from './receiveUpload';

export interface AttachmentDependencies extends SyncDependencies {
  storage: FileStorage;
}

// `dotfiles` allows a STORAGE_DIR whose path has a segment that starts with a dot.
const SEND_FILE_OPTIONS = { dotfiles: 'allow', cacheControl: false } as const;

async function getLiveAttachment(runner: QueryRunner, { companyId }: Author, pathId: string) {
  const [attachment] = await runner
    .select()
    .from(attachments)
    .where(
      and(
        eq(attachments.companyId, companyId),
        eq(attachments.id, parsePathId(pathId)),
        isNull(attachments.deletedAt),
      ),
    );
  if (!attachment) throw createNotFoundError();
  return attachment;
}

export function createAttachmentRouter({
  database,
  storage,
  startFilePurge,
}: AttachmentDependencies): Router {
  const router = Router();

  /** Applies the edit through the `/changes` pipeline, timed so that it wins. */
  function applyEdit(caller: Author, pathId: string, edit: Pick<Change, 'op' | 'payload'>) {
    return writeAsMember(database, caller, async (write) => {
      const { id: entityId } = await getLiveAttachment(write.transaction, caller, pathId);
      const createdAt = write.clock.getNextSyncedAt();
      const { results } = await applyBatch(write, [
        encodeChange({ ...edit, id: randomUUID(), entity: 'attachment', entityId, createdAt }),
      ]);
      return results[0]?.row;
    });
  }

  router.post('/attachments', async (request, response) => {
    const caller = requireMember(response);
    const temporaryKey = storage.createTemporaryKey();
    const { row, isNew } = await receiveUpload(request, response, storage, temporaryKey)
      .then((upload) =>
        writeAsMember(database, caller, (write) => createAttachment(write, storage, upload)),
      )
      .finally(() => storage.removeFiles(temporaryKey));
    response.status(isNew ? 201 : 200).json(encodeRow('attachment', row));
  });

  router.get('/attachments/:id/file', async (request, response) => {
    const { storageKey, fileName, mimeType } = await getLiveAttachment(
      database,
      requireMember(response),
      request.params.id,
    );
    // Express would otherwise keep only the text after the last slash.
    response.attachment(fileName.replace(/[/\\]/g, '-')).type(mimeType);
    response.sendFile(storage.getPath(storageKey, 'file'), SEND_FILE_OPTIONS);
  });

  router.get('/attachments/:id/thumbnail', async (request, response) => {
    const { storageKey } = await getLiveAttachment(
      database,
      requireMember(response),
      request.params.id,
    );
    response.type('jpeg').sendFile(storage.getPath(storageKey, 'thumbnail'), SEND_FILE_OPTIONS);
  });

  router.patch('/attachments/:id', async (request, response) => {
    const caller = requireMember(response);
    const payload = parseInput(fieldSchemas.attachment, request.body);
    response.json(await applyEdit(caller, request.params.id, { op: 'update', payload }));
  });

  router.delete('/attachments/:id', async (request, response) => {
    await applyEdit(requireMember(response), request.params.id, { op: 'delete', payload: {} });
    startFilePurge();
    response.sendStatus(204);
  });

  return router;
}
