import assert from 'node:assert/strict';
import { pick } from 'es-toolkit';

const getOutcome = (result) => pick(result, ['status', 'lost', 'message', 'overwrote']);

/** The record of what people saved and what the server answered. No engine writes to it. */
export class SaveLog {
  savesById = new Map();
  /** The saves that reached the server, in the order in which they first did. */
  deliveredSaves = [];

  constructor(eventCounts) {
    this.eventCounts = eventCounts;
  }

  countEvent(name) {
    this.eventCounts[name] = (this.eventCounts[name] ?? 0) + 1;
  }

  recordSave(save) {
    this.countEvent(save.isInterrupted ? 'interrupted save' : 'saved change');
    this.savesById.set(save.id, save);
  }

  async recordPush(user, changes, sendRequest) {
    for (const { id } of changes) {
      assert.ok(this.savesById.has(id), 'A device sent a change whose save was refused');
      assert.ok(
        this.savesById.get(id).user === user,
        'A change was sent in another member’s session',
      );
    }
    const response = await sendRequest();
    for (const result of response.results) {
      const save = this.savesById.get(result.id);
      this.countEvent(save.result ? 'replayed change' : `${result.status} result`);
      if (!save.result) this.deliveredSaves.push(Object.assign(save, { result }));
      assert.deepEqual(
        getOutcome(result),
        getOutcome(save.result),
        'A replay had another outcome than the first delivery',
      );
    }
    return response;
  }
}
