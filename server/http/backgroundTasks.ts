import type { Logger } from './logger';

/** Tracks work that continues after a response, so that shutdown can wait for it. */
export class BackgroundTasks {
  private readonly runningTasks = new Set<Promise<unknown>>();

  constructor(private readonly logger: Logger) {}

  startTask(taskName: string, runTask: () => Promise<unknown>): void {
    const task = runTask()
      .catch((error: unknown) => this.logger.error({ error, taskName }, 'background task failed'))
      .finally(() => this.runningTasks.delete(task));
    this.runningTasks.add(task);
  }

  async waitForTasks(): Promise<void> {
    await Promise.all(this.runningTasks);
  }
}
