import { z } from 'zod';
import { fieldSchemas } from './fields';
import { idSchema, timestampSchema } from './primitives';

export const MEMBER_ROLES = ['manager', 'member'] as const;

/** The fields of every row. A tombstone has only these. */
export const rowHeaderSchema = z.object({
  id: idSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deletedAt: timestampSchema.nullish(),
  syncedAt: timestampSchema,
});

/** Ordered so that an entity references only the entities before it. */
export const rowSchemas = {
  member: rowHeaderSchema.extend({
    companyId: idSchema,
    authUserId: idSchema,
    displayName: z.string(),
    email: z.string(),
    role: z.enum(MEMBER_ROLES),
    active: z.boolean(),
    deactivatedAt: timestampSchema.nullish(),
  }),
  account: rowHeaderSchema.extend({
    ...fieldSchemas.account.shape,
    companyId: idSchema,
    convertedAt: timestampSchema.nullish(),
  }),
  contact: rowHeaderSchema.extend(fieldSchemas.contact.shape),
  jobsite: rowHeaderSchema.extend(fieldSchemas.jobsite.shape),
  task: rowHeaderSchema.extend({
    ...fieldSchemas.task.shape,
    companyId: idSchema,
    creatorId: idSchema,
    completedAt: timestampSchema.nullish(),
  }),
  attachment: rowHeaderSchema.extend({
    ...fieldSchemas.attachment.shape,
    accountId: idSchema,
    jobsiteId: idSchema.nullish(),
    mimeType: z.string(),
    sizeBytes: z.int(),
    storageKey: z.string(),
    uploadState: z.enum(['pending', 'uploading', 'uploaded', 'failed']),
    uploadedBy: idSchema,
  }),
  activity: rowHeaderSchema.extend({ ...fieldSchemas.activity.shape, authorId: idSchema }),
  taskComment: rowHeaderSchema.extend({ ...fieldSchemas.taskComment.shape, authorId: idSchema }),
};

export type Entity = keyof typeof rowSchemas;
export type RowHeader = z.output<typeof rowHeaderSchema>;
export type Row<E extends Entity> = RowHeader & z.output<(typeof rowSchemas)[E]>;

export type Member = Row<'member'>;
export type Account = Row<'account'>;
export type Contact = Row<'contact'>;
export type Jobsite = Row<'jobsite'>;
export type Task = Row<'task'>;
export type Attachment = Row<'attachment'>;
export type Activity = Row<'activity'>;
export type TaskComment = Row<'taskComment'>;

export type FieldValues = Record<string, unknown>;

/** A row or tombstone of any entity, for code that addresses fields by name. */
export type AnyRow = RowHeader & FieldValues;
export type RowsByEntity = Partial<Record<Entity, AnyRow[]>>;

export interface EntityRow {
  entity: Entity;
  row: AnyRow;
}
