import {
  changesRequestSchema,
  COLUMNAR_PAGE_TYPE,
  EPOCH_CHANGED_CODE,
  historyQuerySchema,
  MAX_CHANGES_PER_REQUEST,
  syncQuerySchema,
} from '@lotline/core';
import { Router } from 'express';
import { requireMember } from '../auth/authenticate';
import type { Database } from '../db/database';
import { HttpError, parseInput } from '../http/errors';
import { applyBatch } from './applyBatch';
import { writeAsMember } from './companyClock';
import { encodeColumnarPage, encodePlainPage } from './encodePage';
import { readHistory } from './history';
import { createPageReader } from './readPage';

export interface SyncDependencies {
  database: Database;
  /** Starts removing the files of deleted attachments. Called after the commit. */
  startFilePurge: () => void;
}

export function createSyncRouter({ database, startFilePurge }: SyncDependencies): Router {
  const router = Router();
  const readPage = createPageReader(database);

  router.get('/sync', async (request, response) => {
    const { companyId } = requireMember(response);
    const query = parseInput(syncQuerySchema, request.query);
    const page = await readPage(companyId, query);
    if (query.format === 'rows') response.json(encodePlainPage(page));
    else response.type(COLUMNAR_PAGE_TYPE).send(encodeColumnarPage(page));
  });

  router.post('/changes', async (request, response) => {
    const caller = requireMember(response);
    const input = parseInput(changesRequestSchema, request.body);
    if (input.changes.length > MAX_CHANGES_PER_REQUEST) {
      throw new HttpError(
        413,
        'too_large',
        `Send at most ${MAX_CHANGES_PER_REQUEST} changes at a time`,
      );
    }

    const { results, epoch, hasDeletedFiles } = await writeAsMember(
      database,
      caller,
      async (write) => {
        const { epoch } = write.clock;
        if (input.epoch !== undefined && input.epoch !== epoch) {
          throw new HttpError(409, EPOCH_CHANGED_CODE, 'The server was restored from a backup');
        }
        return { epoch, ...(await applyBatch(write, input.changes)) };
      },
    );
    if (hasDeletedFiles) startFilePurge();
    response.json({ results, epoch });
  });

  router.get('/history', async (request, response) => {
    const { companyId } = requireMember(response);
    response.json(
      await readHistory(database, companyId, parseInput(historyQuerySchema, request.query)),
    );
  });

  return router;
}
