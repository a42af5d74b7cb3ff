import type { KeyValueStore } from '@/services/device/ports';

/** The device's storage refused a read or a write. `message` is written for the user. */
export class StorageError extends Error {
  constructor(options?: ErrorOptions) {
    super('Couldn’t save on this phone. Free up some storage and try again.', options);
  }
}

export interface StorageScope {
  serverUrl: string;
  memberId: string;
}

/** The keys of one member on one server. */
export class ScopedStorage {
  private readonly keyPrefix: string;
  private readonly runningOperations = new Set<Promise<unknown>>();
  private isClosed = false;

  constructor(
    private readonly store: KeyValueStore,
    readonly scope: StorageScope,
  ) {
    this.keyPrefix = `lotline/${encodeURIComponent(scope.serverUrl)}/${scope.memberId}/`;
  }

  async listKeys(prefix: string): Promise<string[]> {
    const keys = await this.runOperation(() => this.store.getAllKeys());
    return keys
      .filter((key) => key.startsWith(this.keyPrefix + prefix))
      .map((key) => key.slice(this.keyPrefix.length));
  }

  /** Returns the values in the order of `keys`. */
  async readValues(keys: string[]): Promise<(string | undefined)[]> {
    if (keys.length === 0) return [];
    const scopedKeys = keys.map((key) => this.keyPrefix + key);
    const valuesByKey = new Map(await this.runOperation(() => this.store.multiGet(scopedKeys)));
    return scopedKeys.map((key) => valuesByKey.get(key) ?? undefined);
  }

  async readValue(key: string): Promise<string | undefined> {
    const [value] = await this.readValues([key]);
    return value;
  }

  writeValue(key: string, value: string): Promise<void> {
    return this.runOperation(() => this.store.setItem(this.keyPrefix + key, value));
  }

  async removeKeys(keys: string[]): Promise<void> {
    if (keys.length === 0) return;
    await this.runOperation(() => this.store.multiRemove(keys.map((key) => this.keyPrefix + key)));
  }

  /** Rejects all later operations, so that a late response cannot write for an ended session. */
  async closeStorage(): Promise<void> {
    this.isClosed = true;
    await Promise.allSettled(this.runningOperations);
  }

  private async runOperation<T>(startOperation: () => Promise<T>): Promise<T> {
    if (this.isClosed) throw new Error('You have been signed out');
    const operation = startOperation();
    this.runningOperations.add(operation);
    try {
      return await operation;
    } catch (cause) {
      throw new StorageError({ cause });
    } finally {
      this.runningOperations.delete(operation);
    }
  }
}
