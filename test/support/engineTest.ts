import { randomUUID } from 'node:crypto';
import { noop, sortBy } from 'es-toolkit';
import { test as baseTest, expect } from 'vitest';
import { ConnectionError } from '@/services/api/errors';
import { SyncEngine } from '@/services/sync/engine';
import { ScopedStorage } from '@/services/sync/storage/scopedStorage';
import { MemoryBackend } from './memoryBackend';
import { ManualClock, ManualEvents, MemoryDisk } from './memoryDevice';

/** A real engine on an in-memory disk and backend. */
export class EngineHarness {
  disk = new MemoryDisk();
  clock = new ManualClock();

  constructor(backend, member) {
    Object.assign(this, { backend, member });
  }

  get state() {
    return this.engine.store.getState();
  }

  /** Crashes the running engine, if any, and starts a new one on the same disk. */
  startEngine() {
    this.storage?.crashProcess();
    this.clock.timers.clear();
    this.storage = this.disk.openStorage();
    this.events = new ManualEvents();
    const { member, clock, events } = this;
    const storage = new ScopedStorage(this.storage, { serverUrl: 'memory', memberId: member.id });
    this.engine = new SyncEngine({
      member,
      clock,
      events,
      storage,
      backend: this.backend.createClient(member),
      createId: randomUUID,
    });
    return this.engine.requestSync();
  }

  /** Starts a sync, and crashes instead of its storage write number `writeIndex`. */
  async crashDuringSync(writeIndex) {
    this.disk.crashWriteIndex = this.disk.writeCount + writeIndex;
    await Promise.race([this.engine.requestSync(), this.storage.crashPromise]);
    this.disk.crashWriteIndex = Infinity;
  }

  async createRow(entity, payload) {
    const entityId = randomUUID();
    await this.engine.saveChange({ op: 'create', entity, entityId, payload });
    return entityId;
  }

  updateRow(entity, entityId, payload) {
    return this.engine.saveChange({
      op: 'update',
      entity,
      entityId,
      payload,
      baseSyncedAt: this.findRow(entity, entityId)?.syncedAt,
    });
  }

  deleteRow(entity, entityId) {
    return this.engine.saveChange({ op: 'delete', entity, entityId, payload: {} });
  }

  findRow(entity, id) {
    return this.state.replica.findRow(entity, id);
  }

  listRows(entity) {
    return this.state.replica.listRows(entity);
  }

  /** Fails every request, or only those of `method`. */
  failRequests(method) {
    this.backend.beforeRequest = (request) => {
      if (!method || request.method === method) throw new ConnectionError();
    };
  }

  restoreConnection() {
    Object.assign(this.backend, { beforeRequest: noop, beforeResponse: noop });
    return this.engine.requestSync();
  }

  /** Holds the responses of `method` until the returned function is called. */
  holdResponses(method) {
    let releaseResponses;
    const released = new Promise((resolve) => (releaseResponses = resolve));
    this.backend.beforeResponse = (request) => request.method === method && released;
    return releaseResponses;
  }

  expectRowsToEqualServer(entity) {
    expect(sortBy(this.listRows(entity), ['id'])).toEqual(
      sortBy(this.backend.listLiveRows(entity), ['id']),
    );
  }
}

export const test = baseTest.extend({
  backend: ({}, provide) => provide(new MemoryBackend()),
  teammate: ({ backend }, provide) => provide(backend.addMember('manager')),
  accountId: ({ backend, teammate }, provide) =>
    provide(
      backend.writeRow(teammate, 'create', 'account', randomUUID(), { name: 'Oak Ridge HOA' }).id,
    ),
  /** A manager's device that has synced `accountId`. */
  async device({ backend, accountId: _accountId }, provide) {
    const device = new EngineHarness(backend, backend.addMember('manager'));
    await device.startEngine();
    await provide(device);
  },
});
