import { z } from 'zod';
import { OPERATIONS } from '../changes/types';
import { ENTITIES } from '../entities';
import { idSchema, timestampSchema } from '../schemas/primitives';
import { rowHeaderSchema } from '../schemas/rows';
import { decodeTimestamps } from './encoding';

/** The error code with which `POST /changes` refuses an `epoch` that is not the server's. */
export const EPOCH_CHANGED_CODE = 'epoch_changed';
/** The error code of a 401 whose session a manager ended. */
export const DEACTIVATED_CODE = 'deactivated';

export const errorResponseSchema = z.object({ message: z.string(), code: z.string() });

const valuesSchema = z.record(z.string(), z.unknown()).transform(decodeTimestamps);
export const anyRowSchema = rowHeaderSchema.loose().transform(decodeTimestamps);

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

export type HistoryQuery = z.output<typeof historyQuerySchema>;
