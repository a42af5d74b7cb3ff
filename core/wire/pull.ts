import { attempt, intersection, mapValues, zipObject } from 'es-toolkit';
import { z } from 'zod';
import { ENTITIES, mapEntities, SYNC_KEYS } from '../entities';
import { DEFAULT_PAGE_BYTES, MAX_PAGE_BYTES, MIN_PAGE_BYTES } from '../limits';
import { timestampSchema } from '../schemas/primitives';
import type { Entity } from '../schemas/rows';
import { ColumnBatch, type BatchesByEntity } from './columns';
import { anyRowSchema } from './sync';

/** Compressors and proxies know this type, and not `application/x-ndjson`. */
export const COLUMNAR_PAGE_TYPE = 'text/plain';
/** Ends the header of a columnar page, and each of its batches. */
export const SECTION_TERMINATOR = '\n\n';

/** A row's key is the hexadecimal digits of its parent's id, or else its own, and then of its id. */
export const ROW_KEY_LENGTH = 64;
const rowKeyPrefixSchema = z.hex().min(1).max(ROW_KEY_LENGTH).toLowerCase();

export const syncQuerySchema = z
  .object({
    since: timestampSchema.optional().describe('The `next` of the previous page.'),
    entities: z
      .string()
      .transform((text) => text.split(','))
      .pipe(z.array(z.enum(ENTITIES)))
      .transform((entities) => intersection(ENTITIES, entities))
      .default(ENTITIES)
      .describe('Comma-separated entity names. `next` then covers only those entities.'),
    format: z
      .enum(['rows', 'columns'])
      .default('rows')
      .describe('With `columns` the body is lines of JSON, which api.md describes.'),
    pageBytes: z.coerce
      .number()
      .int()
      .min(MIN_PAGE_BYTES)
      .max(MAX_PAGE_BYTES)
      .default(DEFAULT_PAGE_BYTES)
      .describe('The approximate uncompressed size of the values in a page.'),
    fromKey: rowKeyPrefixSchema
      .optional()
      .describe('The first row key of a range, or a prefix of it. Replaces `since`.'),
    toKey: rowKeyPrefixSchema
      .optional()
      .describe('The last row key of a range, or a prefix of it.'),
  })
  .refine(
    ({ since, fromKey, toKey }) => since === undefined || !(fromKey || toKey),
    'Send either since or a key range, not both',
  );

export const syncEnvelopeSchema = z.object({
  next: timestampSchema,
  hasMore: z.boolean(),
  nextKey: z.string().optional(),
  serverTime: timestampSchema,
  epoch: z.string(),
});

export interface SyncPage extends z.output<typeof syncEnvelopeSchema> {
  rows: BatchesByEntity;
  /** The text that each `ColumnBatch` in `rows` was created from. */
  batchTexts?: Partial<Record<Entity, string>>;
}

const plainPageSchema = syncEnvelopeSchema
  .extend({ rows: z.record(z.string(), z.array(anyRowSchema)) })
  .transform(({ rows, ...envelope }): SyncPage => ({
    ...envelope,
    rows: mapEntities((entity) => rows[SYNC_KEYS[entity]] ?? []),
  }));

const columnarHeaderSchema = syncEnvelopeSchema.extend({ entities: z.array(z.enum(ENTITIES)) });

/** The header comes first, then one batch for each of its `entities`. */
function parseColumnarPage(text: string): SyncPage {
  const [headerText = '', ...sections] = text.split(SECTION_TERMINATOR).slice(0, -1);
  const { entities, ...envelope } = columnarHeaderSchema.parse(JSON.parse(headerText));
  if (sections.length !== entities.length) throw new Error('The page is truncated');
  const batchTexts = zipObject(entities, sections);
  const rows = mapValues(batchTexts, (batchText) => new ColumnBatch(batchText));
  return { ...envelope, rows, batchTexts };
}

const columnarPageSchema = z.string().transform((text, context) => {
  const [error, page] = attempt<SyncPage, Error>(() => parseColumnarPage(text));
  if (error) context.addIssue(error.message);
  return page ?? z.NEVER;
});

/** Accepts both formats, because a server may ignore `format=columns`. */
export const syncResponseSchema = z.union([columnarPageSchema, plainPageSchema]);

export type SyncQuery = z.output<typeof syncQuerySchema>;
