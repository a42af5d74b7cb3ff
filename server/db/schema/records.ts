import {
  ACCOUNT_STATUSES,
  ACCOUNT_TYPES,
  ACTIVITY_KINDS,
  MEMBER_ROLES,
  TASK_PRIORITIES,
  type Address,
} from '@lotline/core';
import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  json,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { logins } from './auth';
import { epochTimestamp } from './columns';
import { defineSyncedKeys, syncedColumns, versionedColumns } from './syncedTable';

export const members = pgTable(
  'members',
  {
    ...syncedColumns,
    authUserId: uuid('auth_user_id')
      .notNull()
      .references(() => logins.id),
    displayName: text('display_name').notNull(),
    email: text('email').notNull(),
    role: text('role', { enum: MEMBER_ROLES }).notNull(),
    active: boolean('active').notNull(),
    deactivatedAt: epochTimestamp('deactivated_at'),
  },
  (table) => [
    ...defineSyncedKeys('members', table),
    uniqueIndex().on(table.authUserId, table.companyId),
    uniqueIndex('members_one_active_per_login')
      .on(table.authUserId)
      .where(sql`${table.active}`),
  ],
);

export const accounts = pgTable(
  'accounts',
  {
    ...versionedColumns,
    name: text('name').notNull(),
    type: text('type', { enum: ACCOUNT_TYPES }).notNull(),
    status: text('status', { enum: ACCOUNT_STATUSES }).notNull(),
    source: text('source'),
    notes: text('notes'),
    address: json('address').$type<Address>(),
    ownerId: uuid('owner_id').notNull(),
    convertedAt: epochTimestamp('converted_at'),
  },
  (table) => defineSyncedKeys('accounts', table, [[table.ownerId, members]]),
);

export const contacts = pgTable(
  'contacts',
  {
    ...versionedColumns,
    accountId: uuid('account_id').notNull(),
    firstName: text('first_name').notNull(),
    lastName: text('last_name'),
    role: text('role'),
    phone: text('phone'),
    mobile: text('mobile'),
    email: text('email'),
    isPrimary: boolean('is_primary').notNull(),
  },
  (table) => [
    ...defineSyncedKeys('contacts', table, [[table.accountId, accounts]]),
    index().on(table.companyId, table.accountId, table.id),
  ],
);

export const jobsites = pgTable(
  'jobsites',
  {
    ...versionedColumns,
    accountId: uuid('account_id').notNull(),
    label: text('label').notNull(),
    address: json('address').$type<Address>(),
    accessNotes: text('access_notes'),
    areaSqm: doublePrecision('area_sqm'),
  },
  (table) => [
    ...defineSyncedKeys('jobsites', table, [[table.accountId, accounts]]),
    index().on(table.companyId, table.accountId, table.id),
  ],
);

export const tasks = pgTable(
  'tasks',
  {
    ...versionedColumns,
    accountId: uuid('account_id'),
    jobsiteId: uuid('jobsite_id'),
    title: text('title').notNull(),
    description: text('description'),
    dueAt: epochTimestamp('due_at'),
    priority: text('priority', { enum: TASK_PRIORITIES }).notNull(),
    assigneeId: uuid('assignee_id').notNull(),
    creatorId: uuid('creator_id').notNull(),
    status: text('status').notNull(),
    completedAt: epochTimestamp('completed_at'),
  },
  (table) => [
    ...defineSyncedKeys('tasks', table, [
      [table.accountId, accounts],
      [table.jobsiteId, jobsites],
      [table.assigneeId, members],
      [table.creatorId, members],
    ]),
    index().on(table.accountId),
    index('tasks_row_key').on(
      table.companyId,
      sql`coalesce(${table.accountId}, ${table.id})`,
      table.id,
    ),
  ],
);

export const attachments = pgTable(
  'attachments',
  {
    ...versionedColumns,
    accountId: uuid('account_id').notNull(),
    jobsiteId: uuid('jobsite_id'),
    fileName: text('file_name').notNull(),
    mimeType: text('mime_type').notNull(),
    sizeBytes: integer('size_bytes').notNull(),
    storageKey: text('storage_key').notNull(),
    uploadState: text('upload_state').notNull(),
    uploadedBy: uuid('uploaded_by').notNull(),
    /** When the files of this deleted row were removed from storage. */
    purgedAt: epochTimestamp('purged_at'),
  },
  (table) => [
    ...defineSyncedKeys('attachments', table, [
      [table.accountId, accounts],
      [table.jobsiteId, jobsites],
      [table.uploadedBy, members],
    ]),
    index().on(table.companyId, table.accountId, table.id),
    index('attachments_to_purge')
      .on(table.storageKey)
      .where(sql`${table.deletedAt} is not null and ${table.purgedAt} is null`),
  ],
);

export const activities = pgTable(
  'activities',
  {
    ...versionedColumns,
    accountId: uuid('account_id').notNull(),
    contactId: uuid('contact_id'),
    jobsiteId: uuid('jobsite_id'),
    kind: text('kind', { enum: ACTIVITY_KINDS }).notNull(),
    occurredAt: epochTimestamp('occurred_at').notNull(),
    body: text('body').notNull(),
    authorId: uuid('author_id').notNull(),
  },
  (table) => [
    ...defineSyncedKeys('activities', table, [
      [table.accountId, accounts],
      [table.contactId, contacts],
      [table.jobsiteId, jobsites],
      [table.authorId, members],
    ]),
    index().on(table.companyId, table.accountId, table.id),
  ],
);

export const taskComments = pgTable(
  'task_comments',
  {
    ...versionedColumns,
    taskId: uuid('task_id').notNull(),
    body: text('body').notNull(),
    authorId: uuid('author_id').notNull(),
  },
  (table) => [
    ...defineSyncedKeys('task_comments', table, [
      [table.taskId, tasks],
      [table.authorId, members],
    ]),
    index().on(table.companyId, table.taskId, table.id),
  ],
);
