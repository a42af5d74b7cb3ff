import { randomUUID } from 'node:crypto';
import { logIn } from '@/services/api/auth';
import { ConnectionError } from '@/services/api/errors';
import { createHttpClient } from '@/services/api/httpClient';
import { SessionManager } from '@/services/session/sessionManager';
import { PASSWORD } from './apiClient';
import {
  createMemorySecrets,
  ManualClock,
  ManualEvents,
  MemoryDisk,
  MemoryFiles,
} from './memoryDevice';

/** All of the app's services on an in-memory device, talking HTTP to a real server. */
export class AppHarness {
  disk = new MemoryDisk();
  clock = new ManualClock();
  files = new MemoryFiles();
  secrets = createMemorySecrets();

  constructor(serverUrl) {
    this.serverUrl = serverUrl;
    this.restoreConnection();
  }

  get session() {
    return this.sessionManager.store.getState();
  }

  get engine() {
    return this.session.services?.engine;
  }

  get state() {
    return this.engine.store.getState();
  }

  failRequests() {
    this.interceptRequest = () => Promise.reject(new ConnectionError());
  }

  restoreConnection() {
    this.interceptRequest = (sendRequest) => sendRequest();
  }

  createId() {
    return randomUUID();
  }

  /** Routes every JSON request through `interceptRequest`. */
  createClient(options) {
    const client = createHttpClient(options);
    return {
      ...client,
      requestJson: (schema, config) =>
        this.interceptRequest(() => client.requestJson(schema, config)),
    };
  }

  /** Crashes the running app, if any, and starts it again on the same device. */
  async startApp() {
    this.storage?.crashProcess();
    this.clock.timers.clear();
    this.storage = this.disk.openStorage();
    const { serverUrl, storage, clock, files, secrets } = this;
    this.sessionManager = new SessionManager({
      serverUrl,
      storage,
      clock,
      files,
      secrets,
      events: new ManualEvents(),
      createId: () => this.createId(),
      createClient: (options) => this.createClient(options),
    });
    await this.sessionManager.restoreSession();
  }

  async signIn({ email }) {
    const session = await logIn(createHttpClient({ serverUrl: this.serverUrl }), {
      email,
      password: PASSWORD,
    });
    await this.sessionManager.startSession({ ...session, email });
  }

  async createLead(name) {
    const entityId = randomUUID();
    await this.engine.saveChange({ op: 'create', entity: 'account', entityId, payload: { name } });
    return entityId;
  }
}
