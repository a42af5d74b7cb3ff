import { z } from 'zod';
import { OPERATIONS } from '../changes/types';
import { ENTITIES, SYNC_KEYS } from '../entities';
import { DEFAULT_PAGE_BYTES, MAX_LOOKAHEAD_PAGES, MAX_PAGE_BYTES, MIN_PAGE_BYTES } from '../limits';
import { idSchema, timestampSchema } from '../schemas/primitives';
import { rowHeaderSchema, type RowsByEntity } from '../schemas/rows';
import { decodeColumns } from './columns';
import { decodeTimestamps } from './encoding';

/** The error code with which `POST /changes` refuses an `epoch` that is not the server's. */
export const EPOCH_CHANGED_CODE = 'epoch_changed';
/** The error code of a 401 whose session a manager ended. */
export const DEACTIVATED_CODE = 'deactivated';

export const errorResponseSchema = z.object({ message: z.string(), code: z.string() });

export const syncQuerySchema = z.object({
  since: timestampSchema.optional().describe('The `next` of the previous page.'),
  entities: z
    .string()
    .transform((text) => text.split(','))
    .pipe(z.array(z.enum(ENTITIES)))
    .optional()
    .describe('Comma-separated entity names. `next` then covers only those entities.'),
  format: z.enum(['rows', 'columns']).default('rows'),
  pageBytes: z.coerce
    .number()
    .int()
    .min(MIN_PAGE_BYTES)
    .max(MAX_PAGE_BYTES)
    .default(DEFAULT_PAGE_BYTES)
    .describe('The approximate uncompressed size of the values in a page.'),
  lookahead: z.coerce
    .number()
    .int()
    .min(0)
    .max(MAX_LOOKAHEAD_PAGES)
    .default(0)
    .describe('How many cursors after `next` to list in `upcoming`.'),
});

const valuesSchema = z.record(z.string(), z.unknown()).transform(decodeTimestamps);
const anyRowSchema = rowHeaderSchema.loose().transform(decodeTimestamps);
// `z.array` would copy every cell of the page.
const columnSchema = z.custom<unknown[]>(Array.isArray);

export const syncEnvelopeSchema = z.object({
  next: timestampSchema,
  hasMore: z.boolean(),
  upcoming: z.array(timestampSchema).optional(),
  serverTime: timestampSchema,
  epoch: z.string(),
});

/** Accepts both formats, because a server may ignore `format=columns`. */
export const syncResponseSchema = syncEnvelopeSchema
  .extend({
    rows: z.record(z.string(), z.array(anyRowSchema)),
    columns: z
      .record(z.string(), z.record(z.string(), columnSchema).transform(decodeColumns))
      .optional(),
  })
  .transform(({ rows: plainRows, columns, ...envelope }) => {
    const rows: RowsByEntity = {};
    for (const entity of ENTITIES) {
      const entityRows = columns?.[SYNC_KEYS[entity]] ?? plainRows[SYNC_KEYS[entity]];
      if (entityRows) rows[entity] = entityRows;
    }
    return { ...envelope, rows };
  });

export const changesRequestSchema = z.object({
  // Each change is parsed separately, so that an invalid one does not fail the request.
  changes: z.array(z.unknown(), 'Send the changes as a list'),
  epoch: z.string().optional(),
});

const appliedResultSchema = z.object({
  id: z.string(),
  row: anyRowSchema,
  overwrote: valuesSchema.optional(),
});

export const changesResponseSchema = z.object({
  results: z.array(
    z.discriminatedUnion('status', [
      appliedResultSchema.extend({ status: z.literal('ok') }),
      appliedResultSchema.extend({ status: z.literal('conflict'), lost: z.array(z.string()) }),
      z.object({ id: z.string(), status: z.literal('rejected'), message: z.string() }),
    ]),
  ),
  epoch: z.string().optional(),
});

export const historyQuerySchema = z.object({
  entity: z.enum(ENTITIES),
  id: idSchema,
  before: timestampSchema.optional().describe('The `next` of the previous page.'),
});

export const historyResponseSchema = z.object({
  entries: z.array(
    z.object({
      memberId: idSchema,
      at: timestampSchema,
      op: z.enum(OPERATIONS),
      values: valuesSchema,
      replaced: valuesSchema,
    }),
  ),
  next: z.string().optional(),
});

export type SyncQuery = z.output<typeof syncQuerySchema>;
export type SyncPage = z.output<typeof syncResponseSchema>;
export type HistoryQuery = z.output<typeof historyQuerySchema>;
