import { mapValues } from 'es-toolkit';
import { rowSchemas, type AnyRow, type Entity, type FieldValues, type Row } from './schemas/rows';

/** In dependency order: an entity references only the entities before it. */
export const ENTITIES = Object.keys(rowSchemas) as Entity[];

/** Each entity's key in a `GET /sync` response. */
export const SYNC_KEYS = {
  member: 'members',
  account: 'accounts',
  contact: 'contacts',
  jobsite: 'jobsites',
  task: 'tasks',
  attachment: 'attachments',
  activity: 'activities',
  taskComment: 'taskComments',
} as const satisfies Record<Entity, string>;

/** The entity that each foreign key in a payload references. */
export const REFERENCED_ENTITIES = {
  accountId: 'account',
  taskId: 'task',
  contactId: 'contact',
  jobsiteId: 'jobsite',
  ownerId: 'member',
  assigneeId: 'member',
} as const satisfies Record<string, Entity>;

export type ReferenceField = keyof typeof REFERENCED_ENTITIES;
export const REFERENCE_FIELDS = Object.keys(REFERENCED_ENTITIES) as ReferenceField[];

/** The foreign key along which a delete cascades. */
export const PARENT_FIELDS: Partial<Record<Entity, 'accountId' | 'taskId'>> = {
  contact: 'accountId',
  jobsite: 'accountId',
  task: 'accountId',
  attachment: 'accountId',
  activity: 'accountId',
  taskComment: 'taskId',
};

export function listChildEntities(parent: Entity): Entity[] {
  return ENTITIES.filter((entity) => {
    const parentField = PARENT_FIELDS[entity];
    return parentField !== undefined && REFERENCED_ENTITIES[parentField] === parent;
  });
}

/** Read access to one company's rows. The device and the server each implement it. */
export interface RowReader<R extends AnyRow = AnyRow> {
  /** Returns deleted rows too. */
  findRow(entity: Entity, id: string): R | undefined;
  /** Returns only rows that are not deleted. */
  listChildren(entity: Entity, parentId: string): readonly R[];
}

export function isDeleted(row: AnyRow): boolean {
  return row.deletedAt != null;
}

export function findLiveRow<E extends Entity>(
  reader: RowReader,
  entity: E,
  id: string | null | undefined,
): Row<E> | undefined {
  const row = id ? reader.findRow(entity, id) : undefined;
  return row && !isDeleted(row) ? (row as Row<E>) : undefined;
}

/** Lists the live rows that a delete of `id` cascades to, children before their parent. */
export function listDescendants<R extends AnyRow>(
  reader: RowReader<R>,
  parent: Entity,
  id: string,
): { entity: Entity; row: R }[] {
  return listChildEntities(parent).flatMap((entity) =>
    reader
      .listChildren(entity, id)
      .flatMap((row) => [...listDescendants(reader, entity, row.id), { entity, row }]),
  );
}

export function mapEntities<T>(createValue: (entity: Entity) => T): Record<Entity, T> {
  return mapValues(SYNC_KEYS, (_syncKey, entity) => createValue(entity));
}

export function getParentId(entity: Entity, row: FieldValues): string | undefined {
  const field = PARENT_FIELDS[entity];
  const parentId = field && row[field];
  return typeof parentId === 'string' ? parentId : undefined;
}

/** Lists the rows that the foreign keys in `values` reference. */
export function listReferences(values: FieldValues): { entity: Entity; id: string }[] {
  return REFERENCE_FIELDS.filter((field) => typeof values[field] === 'string').map((field) => ({
    entity: REFERENCED_ENTITIES[field],
    id: String(values[field]),
  }));
}
