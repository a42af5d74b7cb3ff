import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { attemptAsync } from 'es-toolkit';
import { ConnectionError, hasStatus, ResponseError, TimeoutError } from '@/services/api/errors';
import { createHttpClient } from '@/services/api/httpClient';
import { ValidationError } from '@/services/sync/record';
import { StorageError } from '@/services/sync/storage/scopedStorage';
import { AppHarness } from '../support/appHarness';

const FAULTS = {
  lost: () => new ConnectionError(),
  timeout: () => new TimeoutError(),
  unavailable: () => new ResponseError(503, 'unavailable', 'Unavailable'),
};

/** An app whose requests and responses each wait until the simulation delivers them. */
export class SimulatedDevice extends AppHarness {
  inFlightRequests = [];
  /** Every push ever started, so that the network can deliver a copy late. */
  pushHistory = [];
  usedUsers = new Set();

  constructor(serverUrl, saveLog) {
    super(serverUrl);
    this.saveLog = saveLog;
  }

  createId() {
    this.lastChangeId = super.createId();
    return this.lastChangeId;
  }

  createClient({ onUnauthorized, ...options }) {
    const client = createHttpClient(options);
    const { user, saveLog } = this;
    const requestJson = (schema, config) =>
      new Promise((resolve, reject) => {
        const sendRequest = () => client.requestJson(schema, { ...config, signal: undefined });
        const isPush = config.url === '/changes';
        const reachServer = isPush
          ? () => saveLog.recordPush(user, config.data.changes, sendRequest)
          : sendRequest;
        if (isPush) this.pushHistory.push(reachServer);
        this.inFlightRequests.push({ reachServer, resolve, reject, onUnauthorized });
      });
    return { ...client, requestJson };
  }

  /** Moves the oldest request to the server, or its response to the device, or fails that step. */
  async advanceNetwork(fault) {
    const [request] = this.inFlightRequests;
    if (!request) return;
    if (fault) {
      this.saveLog.countEvent(`${fault} ${request.response ? 'response' : 'request'}`);
      this.inFlightRequests.shift().reject(FAULTS[fault]());
    } else if (!request.response) {
      request.response = await attemptAsync(request.reachServer);
      const [error] = request.response;
      if (error && !hasStatus(error, 401)) throw error;
    } else {
      this.inFlightRequests.shift();
      const [error, body] = request.response;
      if (error) request.onUnauthorized(error);
      if (error) request.reject(error);
      else request.resolve(body);
    }
    await yieldToEventLoop();
  }

  async startApp() {
    this.inFlightRequests = [];
    await super.startApp();
    await yieldToEventLoop();
  }

  async switchUser(user) {
    await Promise.race([this.sessionManager.signOut(), this.storage.crashPromise]);
    if (this.storage.hasCrashed) return;
    this.user = user;
    this.usedUsers.add(user);
    await this.signIn(user);
    await yieldToEventLoop();
  }

  /** Does what a person does after a crash or an expired session. */
  async recoverApp() {
    await yieldToEventLoop();
    while (this.storage.hasCrashed || !this.engine) {
      this.saveLog.countEvent(this.storage.hasCrashed ? 'crash' : 'forced sign-in');
      await (this.storage.hasCrashed ? this.startApp() : this.switchUser(this.user));
    }
  }

  /** Runs `save`, and enters `draft` in the save log unless the engine refuses it. */
  async recordSave(draft, save) {
    this.lastChangeId = undefined;
    const [error] = await attemptAsync(() => Promise.race([save(), this.storage.crashPromise]));
    if (error instanceof ValidationError || error instanceof StorageError) {
      this.saveLog.countEvent('refused save');
      return;
    }
    if (error) throw error;
    // Retrying a create that an interrupted retry already queued makes no new change.
    if (!this.lastChangeId) return;
    // A save that a crash interrupts never returns, so it may or may not have been stored.
    const isInterrupted = this.storage.hasCrashed;
    this.saveLog.recordSave({
      ...draft,
      id: this.lastChangeId,
      user: this.user,
      device: this,
      isInterrupted,
    });
  }
}
