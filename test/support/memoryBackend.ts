import { randomUUID } from 'node:crypto';
import {
  applyChange,
  decodeTimestamps,
  encodeChange,
  encodeRow,
  ENTITIES,
  EPOCH_CHANGED_CODE,
  getParentId,
  packId,
  parseChange,
  ROW_KEY_LENGTH,
} from '@lotline/core';
import { noop, sortBy } from 'es-toolkit';
import { ResponseError } from '@/services/api/errors';
import { CompanyClock } from '../../server/sync/companyClock';
import { WorkingSet } from '../../server/sync/workingSet';

const ESTIMATED_ROW_BYTES = 300;

const toPublicRow = (entity, row) => decodeTimestamps(encodeRow(entity, row));
const getRowKey = ({ entity, row }) => packId((getParentId(entity, row) ?? row.id) + row.id);

/** One company's backend in memory. It applies changes with the same rules as the server. */
export class MemoryBackend {
  /**
   * The delay and failure switches. Each is awaited with `{ method, ...arguments }`, and may throw.
   */
  beforeRequest = noop;
  beforeResponse = noop;
  /** The conflict switch: this member makes a later edit of every text that a device updates. */
  conflictingMember = undefined;
  supportsKeyRanges = true;

  companyId = randomUUID();
  clock = new CompanyClock('', 0, 0);
  epoch = randomUUID();
  rows = new WorkingSet(this.clock);
  outcomesByChangeId = new Map();

  addMember(role = 'member') {
    const syncedAt = this.rows.getNextSyncedAt();
    const member = {
      id: randomUUID(),
      companyId: this.companyId,
      displayName: role,
      role,
      active: true,
      createdAt: 0,
      updatedAt: 0,
      syncedAt,
    };
    this.rows.putRow('member', member);
    return member;
  }

  applyChange(member, change) {
    this.clock.databaseTime = Date.now();
    if (!this.outcomesByChangeId.has(change.id)) {
      const parsed = parseChange(encodeChange(change));
      const rejection = { status: 'rejected', message: parsed.violations?.[0].message };
      this.outcomesByChangeId.set(
        change.id,
        parsed.change ? applyChange(this.rows, parsed.change, member).outcome : rejection,
      );
    }
    const outcome = this.outcomesByChangeId.get(change.id);
    return {
      id: change.id,
      ...outcome,
      row: outcome.status === 'rejected' ? undefined : this.findRow(change.entity, change.entityId),
    };
  }

  /** Applies a change from outside the devices under test, as the latest edit. */
  writeRow(member, op, entity, entityId, payload = {}) {
    return this.applyChange(member, {
      id: randomUUID(),
      op,
      entity,
      entityId,
      payload,
      createdAt: Date.now() + 3_600_000,
    }).row;
  }

  findRow(entity, id) {
    const row = this.rows.findRow(entity, id);
    return row && toPublicRow(entity, row);
  }

  listLiveRows(entity) {
    return this.rows
      .listRows(entity)
      .filter((row) => !row.deletedAt)
      .map((row) => toPublicRow(entity, row));
  }

  /** Returns a function that restores the backup under a new epoch. */
  createBackup() {
    const entityRows = this.listEntityRows(ENTITIES);
    const outcomesByChangeId = new Map(this.outcomesByChangeId);
    return () => {
      Object.assign(this, {
        outcomesByChangeId,
        epoch: randomUUID(),
        rows: new WorkingSet(this.clock),
      });
      for (const { entity, row } of entityRows) this.rows.indexRow(entity, row);
    };
  }

  /** Returns the `SyncBackend` of `member`. */
  createClient(member) {
    const handleRequest = async (request, buildResponse) => {
      await this.beforeRequest(request);
      const response = buildResponse();
      await this.beforeResponse(request);
      return response;
    };
    return {
      fetchPage: (query) =>
        handleRequest({ method: 'fetchPage', ...query }, () => this.readPage(query)),
      sendChanges: (changes, epoch) =>
        handleRequest({ method: 'sendChanges', changes }, () =>
          this.applyBatch(member, changes, epoch),
        ),
    };
  }

  applyBatch(member, changes, epoch = this.epoch) {
    if (epoch !== this.epoch) throw new ResponseError(409, EPOCH_CHANGED_CODE, 'Restored');
    const results = changes.map((change) => {
      if (this.conflictingMember && change.op === 'update') this.writeConflictingEdit(change);
      return this.applyChange(member, change);
    });
    return { results, epoch };
  }

  writeConflictingEdit({ entity, entityId, payload, createdAt }) {
    this.clock.lastSyncedAt = Math.max(this.clock.lastSyncedAt, createdAt);
    const theirPayload = Object.fromEntries(
      Object.keys(payload).map((field) => [field, 'Their text']),
    );
    this.writeRow(this.conflictingMember, 'update', entity, entityId, theirPayload);
  }

  listEntityRows(entities) {
    return entities.flatMap((entity) => this.rows.listRows(entity).map((row) => ({ entity, row })));
  }

  readPage({ since = 0, entities = ENTITIES, fromKey, toKey = '', pageBytes }) {
    const isKeyRange = fromKey !== undefined && this.supportsKeyRanges;
    const [getPosition, from, to] = isKeyRange
      ? [getRowKey, fromKey, toKey.padEnd(ROW_KEY_LENGTH, 'f')]
      : [({ row }) => row.syncedAt, since + 1, Infinity];
    const entityRows = sortBy(this.listEntityRows(entities), [getPosition]).filter(
      (entityRow) => getPosition(entityRow) >= from && getPosition(entityRow) <= to,
    );
    const page = entityRows.splice(0, Math.ceil(pageBytes / ESTIMATED_ROW_BYTES));
    const hasMore = entityRows.length > 0;
    const rows = {};
    for (const { entity, row } of page) (rows[entity] ??= []).push(toPublicRow(entity, row));
    const { lastSyncedAt } = this.clock;
    return {
      rows,
      hasMore,
      next: hasMore && !isKeyRange ? page.at(-1).row.syncedAt : lastSyncedAt,
      nextKey: hasMore && isKeyRange ? getRowKey(entityRows[0]) : undefined,
      serverTime: Math.max(Date.now(), lastSyncedAt),
      epoch: this.epoch,
    };
  }
}
