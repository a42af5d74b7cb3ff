import { ENTITIES } from '@lotline/core';
import { z } from 'zod';
import { storedChangeSchema, storedValuesSchema } from './changeQueue';
import { DurableList } from './durableList';
import type { ScopedStorage } from './scopedStorage';

// Notices with the same `groupId` are shown as one entry under Needs attention.
const noticeKeySchema = z.object({ id: z.string(), groupId: z.string() });

const changeNoticeSchema = noticeKeySchema.extend({
  change: storedChangeSchema,
  /** The row's name when the notice was created. The row may since have been deleted. */
  rowTitle: z.string().optional(),
});

const noticeSchema = z.discriminatedUnion('kind', [
  /** `change.payload` holds only the fields that lost. */
  changeNoticeSchema.extend({ kind: z.literal('conflict'), theirValues: storedValuesSchema }),
  /** `change.payload` holds only the fields that replaced `theirValues`. */
  changeNoticeSchema.extend({ kind: z.literal('overwrote'), theirValues: storedValuesSchema }),
  changeNoticeSchema.extend({ kind: z.literal('rejected'), message: z.string() }),
  /** This device's copy of a row that a restored server lacks or has in another version. */
  noticeKeySchema.extend({
    kind: z.literal('restored'),
    entity: z.enum(ENTITIES),
    values: storedValuesSchema,
  }),
]);

export type Notice = z.output<typeof noticeSchema>;
export type NoticeOfKind<Kind extends Notice['kind']> = Extract<Notice, { kind: Kind }>;

export function createNoticeList(storage: ScopedStorage): DurableList<Notice> {
  return new DurableList(storage, 'notices/', noticeSchema);
}
