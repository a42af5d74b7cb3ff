import {
  getRowTitle,
  isDeleted,
  isFreeTextField,
  listReferences,
  type Change,
  type ChangeResult,
  type RowReader,
} from '@lotline/core';
import { pick, pickBy } from 'es-toolkit';
import type { Notice } from './storage/notices';

/** Finds the rejected create of a row that `change` targets or references. */
function findRejectedDependency(change: Change, notices: readonly Notice[]): Notice | undefined {
  const rowIds = [change.entityId, ...listReferences(change.payload).map(({ id }) => id)];
  return notices.find(
    (notice) =>
      notice.kind === 'rejected' &&
      notice.change.op === 'create' &&
      rowIds.includes(notice.change.entityId),
  );
}

/** A row without a title of its own takes the title of its account or task. */
export function findChangeTitle(reader: RowReader, change: Change): string | undefined {
  const values = { ...change.payload, ...reader.findRow(change.entity, change.entityId) };
  const [parent] = listReferences(values);
  return (
    getRowTitle(values) ||
    getRowTitle(parent && reader.findRow(parent.entity, parent.id)) ||
    undefined
  );
}

/** Returns what the author must be told about `result`. The ids are the same for a replay. */
export function buildNotices(
  reader: RowReader,
  existingNotices: readonly Notice[],
  change: Change,
  result: ChangeResult,
): Notice[] {
  if (result.status === 'ok' && !result.overwrote) return [];
  const rowTitle = findChangeTitle(reader, change);
  if (result.status === 'rejected') {
    const groupId = findRejectedDependency(change, existingNotices)?.groupId ?? change.id;
    return [
      { kind: 'rejected', id: change.id, groupId, change, rowTitle, message: result.message },
    ];
  }

  function buildComparison(
    kind: 'conflict' | 'overwrote',
    fields: string[],
    theirValues: Record<string, unknown>,
  ): Notice {
    const id = `${change.id}/${kind}`;
    const op = change.op === 'create' ? 'update' : change.op;
    return {
      kind,
      id,
      groupId: id,
      rowTitle,
      theirValues,
      change: { ...change, op, payload: pick(change.payload, fields) },
    };
  }

  const notices: Notice[] = [];
  if (result.status === 'conflict' && result.row) {
    const theirValues = pick(result.row, isDeleted(result.row) ? ['deletedAt'] : result.lost);
    notices.push(buildComparison('conflict', result.lost, theirValues));
  }
  const replacedTexts = pickBy(
    result.overwrote ?? {},
    (value, field) => Boolean(value) && isFreeTextField(change.entity, field),
  );
  const replacedFields = Object.keys(replacedTexts);
  if (replacedFields.length > 0)
    notices.push(buildComparison('overwrote', replacedFields, replacedTexts));
  return notices;
}
