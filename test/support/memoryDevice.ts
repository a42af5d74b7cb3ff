import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { noop } from 'es-toolkit';

const ANDROID_MAX_VALUE_BYTES = 2 * 1024 * 1024;

/** A key-value store with Android's read limit, a full-disk switch and crash injection. */
export class MemoryDisk {
  values = new Map();
  isFull = false;
  /** Awaited before each read. It may throw. */
  beforeRead = noop;
  writeCount = 0;
  /** The process crashes instead of performing the write with this index. */
  crashWriteIndex = Infinity;

  listKeys(substring) {
    return [...this.values.keys()].filter((key) => key.includes(substring));
  }

  /** Returns the storage of one app process. After a crash its operations never settle. */
  openStorage() {
    let signalCrash;
    const storage = {
      hasCrashed: false,
      crashPromise: new Promise((resolve) => (signalCrash = resolve)),
      crashProcess() {
        storage.hasCrashed = true;
        signalCrash();
      },
    };
    const haltIfCrashed = () => (storage.hasCrashed ? new Promise(noop) : undefined);
    const performWrite = async (write) => {
      await haltIfCrashed();
      if (this.writeCount++ === this.crashWriteIndex) storage.crashProcess();
      return storage.hasCrashed ? haltIfCrashed() : write();
    };

    return Object.assign(storage, {
      getAllKeys: async () => haltIfCrashed() ?? [...this.values.keys()],
      multiGet: async (keys) => {
        await this.beforeRead(keys);
        const entries = keys.map((key) => [key, this.values.get(key) ?? null]);
        if (entries.some(([, value]) => Buffer.byteLength(value ?? '') > ANDROID_MAX_VALUE_BYTES)) {
          throw new Error('Row too big to fit into CursorWindow');
        }
        return haltIfCrashed() ?? entries;
      },
      setItem: (key, value) =>
        performWrite(() => {
          if (this.isFull) throw new Error('database or disk is full');
          this.values.set(key, value);
        }),
      multiRemove: async (keys) => {
        for (const key of keys) await performWrite(() => this.values.delete(key));
      },
    });
  }
}

/** Follows the real time plus `skewMs`. Its timers fire only when a test says so. */
export class ManualClock {
  skewMs = 0;
  timers = new Set();

  getTime() {
    return Date.now() + this.skewMs;
  }

  startTimer(callback, delayMs) {
    const timer = { callback, delayMs };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  }

  async fireTimers() {
    const timers = [...this.timers];
    this.timers.clear();
    for (const { callback } of timers) callback();
    await yieldToEventLoop();
  }
}

export class ManualEvents {
  networkListeners = new Set();
  foregroundListeners = new Set();

  subscribeToNetwork(listener) {
    this.networkListeners.add(listener);
    return () => this.networkListeners.delete(listener);
  }

  subscribeToForeground(listener) {
    this.foregroundListeners.add(listener);
    return () => this.foregroundListeners.delete(listener);
  }

  async emitNetworkChange(isOnline) {
    for (const listener of this.networkListeners) listener(isOnline);
    await yieldToEventLoop();
  }

  async emitForegroundChange(isForeground) {
    for (const listener of this.foregroundListeners) listener(isForeground);
    await yieldToEventLoop();
  }
}

export function createMemorySecrets() {
  const values = new Map();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
    removeItem: async (key) => values.delete(key),
  };
}

/**
 * Files by URI. The URIs contain `containerId`, which changes when iOS moves the app's directory.
 */
export class MemoryFiles {
  containerId = 'first';
  bytesByUri = new Map();

  getUri({ root, path }) {
    return `file:///${this.containerId}/${root}/${path}`;
  }

  async findFileUri(location) {
    return this.bytesByUri.has(this.getUri(location)) ? this.getUri(location) : undefined;
  }

  async copyFile(sourceUri, destination) {
    this.bytesByUri.set(this.getUri(destination), this.bytesByUri.get(sourceUri));
  }

  async deleteDirectory(location) {
    for (const uri of this.bytesByUri.keys()) {
      if (uri.startsWith(this.getUri(location))) this.bytesByUri.delete(uri);
    }
  }

  async uploadFile({ url, headers, fields, location, signal }) {
    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) form.append(name, value);
    form.append('file', new Blob([this.bytesByUri.get(this.getUri(location))]), 'local-name');
    const response = await fetch(url, { method: 'POST', headers, body: form, signal });
    return { status: response.status, body: await response.text() };
  }

  async downloadFile({ url, headers, location }) {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`Download returned ${response.status}`);
    this.bytesByUri.set(this.getUri(location), Buffer.from(await response.arrayBuffer()));
  }
}
