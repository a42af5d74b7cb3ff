import assert from 'node:assert/strict';
import { decodeTimestamps, ENTITIES, SYNC_KEYS } from '@lotline/core';
import { countBy, isNil, omit, omitBy, pick, pickBy, sortBy } from 'es-toolkit';
import { isMarker } from './edits';

const normalizeRows = (rows) => sortBy(rows, ['id']).map((row) => omitBy(row, isNil));

/** Reads a company's rows through the protocol's plain form, as `{ entity, row }` by id. */
export async function fetchServerRows(client) {
  const { rows } = await client.pullRows();
  return new Map(
    ENTITIES.flatMap((entity) =>
      (rows[SYNC_KEYS[entity]] ?? []).map((row) => [
        row.id,
        { entity, row: decodeTimestamps(row) },
      ]),
    ),
  );
}

function listLiveRows(serverRows, entity) {
  return [...serverRows.values()]
    .filter((item) => item.entity === entity && !item.row.deletedAt)
    .map(({ row }) => row);
}

export function assertDeviceEqualsServer(device, serverRows) {
  assert.deepEqual(device.state.queue, [], 'A queue did not drain');
  for (const entity of ENTITIES) {
    const deviceRows = device.state.replica.listRows(entity);
    assert.deepEqual(
      normalizeRows(deviceRows),
      normalizeRows(listLiveRows(serverRows, entity)),
      `A device’s ${entity} rows differ from the server’s`,
    );
  }
}

function listOwnSaves(saveLog, device) {
  return [...saveLog.savesById.values()].filter(
    (save) => save.device === device && save.user === device.user,
  );
}

/** Holds at every step, not only after the faults stop. */
export function assertDeletesStayHidden(saveLog, device) {
  for (const { op, entity, entityId, result } of listOwnSaves(saveLog, device)) {
    if (op !== 'delete' || result?.status !== 'ok') continue;
    const row = device.state.replica.findRow(entity, entityId);
    assert.ok(
      !row || row.deletedAt,
      `A deleted ${entity} reappeared on the device that deleted it`,
    );
  }
}

/** Each save reached the server, and whatever did not apply is shown to its author alone. */
export function assertSavesAreAccountedFor(saveLog, device) {
  const saves = listOwnSaves(saveLog, device);
  const { notices } = device.state;
  assert.ok(
    notices.every(({ change }) => saves.some(({ id }) => id === change.id)),
    'A device shows another member’s notice',
  );

  for (const { id, payload, result, seenNotice, isInterrupted } of saves) {
    if (isInterrupted && !result) continue;
    assert.ok(result, 'A saved change never reached the server');
    if (result.status === 'ok') continue;
    const notice =
      seenNotice ?? notices.find(({ kind, change }) => change.id === id && kind === result.status);
    assert.ok(notice, `A change with the result "${result.status}" is not shown to its author`);
    const unappliedValues = result.lost ? pick(payload, result.lost) : payload;
    assert.deepEqual(
      pickBy(notice.change.payload, isMarker),
      pickBy(unappliedValues, isMarker),
      'A notice lacks the author’s text',
    );
  }
}

/**
 * Replays the save log's applied changes into a model, and compares the server's rows and history.
 */
export function assertServerMatchesSaveLog(saves, serverRows, historyValues) {
  const expectedRows = new Map();
  const expectedMarkers = [];
  for (const { op, entityId, payload, result, user } of saves) {
    if (result.status === 'rejected') continue;
    if (op === 'create' && !expectedRows.has(entityId))
      expectedRows.set(entityId, { values: {}, authorId: user.member.id });
    const expected = expectedRows.get(entityId);
    if (op === 'delete' && result.status === 'ok') expected.isDeleted = true;
    for (const [field, value] of Object.entries(omit(payload, result.lost ?? []))) {
      if (isMarker(value) && expected.values[field] !== value) expectedMarkers.push(value);
      expected.values[field] = value;
    }
  }
  assert.deepEqual(
    historyValues.filter(isMarker).toSorted(),
    expectedMarkers.toSorted(),
    'A text was not written exactly once',
  );
  assert.equal(
    serverRows.size - listLiveRows(serverRows, 'member').length,
    expectedRows.size,
    'The server has rows that nobody saved',
  );

  const isDeleted = (expected) =>
    expected !== undefined &&
    (expected.isDeleted ||
      isDeleted(expectedRows.get(expected.values.accountId ?? expected.values.taskId)));
  for (const [id, expected] of expectedRows) {
    const { row } = serverRows.get(id);
    assert.equal(
      Boolean(row.deletedAt),
      isDeleted(expected),
      'A row’s deleted state differs from the save log’s',
    );
    if (row.deletedAt) continue;
    assert.deepEqual(
      pickBy(row, isMarker),
      pickBy(expected.values, isMarker),
      'A row’s text is not that of its last applied change',
    );
    assert.equal(
      row.authorId ?? row.creatorId ?? expected.authorId,
      expected.authorId,
      'A row has the wrong author',
    );
  }
}

/** States the product's rules again, independently of `core/`. */
export function assertRulesHold(serverRows) {
  const findRow = (id) => serverRows.get(id)?.row;
  for (const { row } of serverRows.values()) {
    for (const id of [row.accountId, row.taskId, row.ownerId, row.assigneeId].filter(Boolean)) {
      assert.equal(
        findRow(id)?.deletedAt,
        null,
        'A row references a deleted row or another company’s',
      );
    }
    for (const id of [row.contactId, row.jobsiteId].filter(Boolean)) {
      assert.ok(
        findRow(id).deletedAt || findRow(id).accountId === row.accountId,
        'A row names another account’s contact or jobsite',
      );
    }
  }
  for (const { type, status, convertedAt } of listLiveRows(serverRows, 'account')) {
    assert.equal(
      type === 'customer',
      ['active', 'inactive'].includes(status),
      `A ${type} has the status "${status}"`,
    );
    assert.ok(type === 'customer' || !convertedAt, 'A converted customer became a lead again');
  }
  for (const { status, completedAt } of listLiveRows(serverRows, 'task')) {
    assert.equal(
      status === 'done',
      Boolean(completedAt),
      'A task’s completedAt contradicts its status',
    );
  }
  const contacts = listLiveRows(serverRows, 'contact');
  assert.ok(
    contacts.every(({ phone, mobile, email }) => phone || mobile || email),
    'A contact has no phone or email',
  );
  const primaryCounts = countBy(
    contacts.filter(({ isPrimary }) => isPrimary),
    ({ accountId }) => accountId,
  );
  assert.ok(
    Object.values(primaryCounts).every((count) => count === 1),
    'An account has two primary contacts',
  );
}
