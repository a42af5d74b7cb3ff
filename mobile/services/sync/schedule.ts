import { noop, random } from 'es-toolkit';
import { ConnectionError, ResponseError } from '@/services/api/errors';
import type { Unsubscribe } from '@/services/device/ports';
import { publishState, type SyncContext } from './context';
import { StorageError } from './storage/scopedStorage';
import type { SyncState } from './store';

const POLL_INTERVAL_MS = 15_000;
const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/**
 * Exponential backoff. The jitter spreads out the devices that lost the server at the same time.
 */
export function getRetryDelay(failureCount: number): number {
  const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return random(delayMs / 2, delayMs);
}

function classifyFailure(error: unknown): SyncState['failure'] {
  if (error instanceof StorageError) return 'storage';
  if (!(error instanceof ConnectionError || error instanceof ResponseError))
    console.error('Unexpected sync failure', error);
  return 'offline';
}

/** Decides when `runCycle` runs, and runs one cycle at a time. */
export class SyncScheduler {
  private currentCycle: Promise<void> = Promise.resolve();
  private nextCycle: Promise<void> | undefined;
  private readonly subscriptions: Unsubscribe[];
  private cancelTimer = noop;
  private failureCount = 0;
  private isOnline = true;
  private isForeground = true;
  private isStopped = false;

  constructor(
    private readonly context: SyncContext,
    private readonly runCycle: () => Promise<void>,
  ) {
    this.subscriptions = [
      context.events.subscribeToNetwork((isOnline) => this.handleNetworkChange(isOnline)),
      context.events.subscribeToForeground((isForeground) => {
        this.isForeground = isForeground;
        if (isForeground) void this.requestSync();
      }),
    ];
  }

  /** Resolves when a cycle that started after this call has ended. Never rejects. */
  requestSync(): Promise<void> {
    this.nextCycle ??= this.currentCycle.then(() => {
      this.nextCycle = undefined;
      this.currentCycle = this.runAndReschedule();
      return this.currentCycle;
    });
    return this.nextCycle;
  }

  handleSave(): void {
    if (this.isOnline) void this.requestSync();
  }

  stopScheduling(): void {
    this.isStopped = true;
    this.cancelTimer();
    for (const unsubscribe of this.subscriptions) unsubscribe();
  }

  /** The network status can be wrong, so the retry timer keeps running while it reports offline. */
  private handleNetworkChange(isOnline: boolean): void {
    this.isOnline = isOnline;
    if (isOnline) void this.requestSync();
    else this.context.store.setState({ failure: 'offline' });
  }

  private async runAndReschedule(): Promise<void> {
    if (this.isStopped) return;
    const { context } = this;
    this.cancelTimer();
    context.store.setState({ isSyncing: true });
    try {
      await this.runCycle();
      this.failureCount = 0;
      publishState(context, {
        isSyncing: false,
        failure: undefined,
        lastSyncAt: context.serverClock.getTime(),
      });
    } catch (error) {
      if (this.isStopped) return;
      this.failureCount += 1;
      publishState(context, { isSyncing: false, failure: classifyFailure(error) });
    }

    const hasWork = this.isForeground || context.queue.items.length > 0;
    if (this.isStopped || !hasWork) return;
    const delayMs = this.failureCount > 0 ? getRetryDelay(this.failureCount) : POLL_INTERVAL_MS;
    this.cancelTimer = context.clock.startTimer(() => void this.requestSync(), delayMs);
  }
}
