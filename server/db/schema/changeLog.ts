import { OPERATIONS, type ChangeOutcome, type Entity, type FieldValues } from '@lotline/core';
import { foreignKey, index, json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { epochTimestamp } from './columns';
import { members } from './records';

/** Every received change and side effect. It answers replays and is the edit history. */
export const changeLog = pgTable(
  'change_log',
  {
    companyId: uuid('company_id').notNull(),
    id: uuid('id').notNull(),
    memberId: uuid('member_id').notNull(),
    outcome: json('outcome').$type<ChangeOutcome>().notNull(),
    // Null for a change that could not be parsed.
    entity: text('entity').$type<Entity>(),
    entityId: uuid('entity_id'),
    op: text('op', { enum: OPERATIONS }),
    payload: json('payload').$type<FieldValues>(),
    // Null unless the change modified a value.
    at: epochTimestamp('edited_at'),
    syncedAt: epochTimestamp('synced_at'),
    values: json('new_values').$type<FieldValues>(),
    replaced: json('replaced_values').$type<FieldValues>(),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.id] }),
    foreignKey({
      name: 'change_log_member_id_fk',
      columns: [table.companyId, table.memberId],
      foreignColumns: [members.companyId, members.id],
    }),
    index().on(table.entityId),
  ],
);
