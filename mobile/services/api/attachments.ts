import { rowSchemas, type FileVariant, type UploadFields } from '@lotline/core';
import { attemptAsync, noop } from 'es-toolkit';
import { z } from 'zod';
import type { Clock, FileLocation, FileStore, TransferRequest } from '@/services/device/ports';
import { parseJson } from '@/utils/parseJson';
import { ConnectionError } from './errors';
import type { HttpClient } from './httpClient';

const STALL_TIMEOUT_MS = 30_000;

/**
 * Moves attachment bytes between the server and the device's files, outside the JavaScript heap.
 */
export class AttachmentTransfers {
  private readonly runningTransfers = new Set<AbortController>();

  constructor(
    private readonly client: HttpClient,
    private readonly files: FileStore,
    private readonly clock: Clock,
  ) {}

  async uploadFile(
    {
      id,
      accountId,
      jobsiteId,
      fileName,
      mimeType,
    }: UploadFields & { id: string; mimeType: string },
    location: FileLocation,
    onProgress: TransferRequest['onProgress'],
  ): Promise<void> {
    const fields = { id, accountId, fileName, ...(jobsiteId && { jobsiteId }) };
    const { status, body } = await this.runTransfer(
      '/attachments',
      location,
      onProgress,
      (request) => this.files.uploadFile({ ...request, fields, mimeType }),
    );
    if (status >= 300) throw this.client.reportErrorResponse(status, parseJson(z.unknown(), body));
    if (parseJson(rowSchemas.attachment.pick({ id: true }), body)?.id !== id)
      throw new ConnectionError();
  }

  async downloadFile(id: string, variant: FileVariant, location: FileLocation): Promise<void> {
    // A file download cannot inspect its response, so it would store a captive portal's page.
    if (!(await this.isServerReachable())) throw new ConnectionError();
    await this.runTransfer(`/attachments/${id}/${variant}`, location, noop, (request) =>
      this.files.downloadFile(request),
    );
  }

  async isServerReachable(): Promise<boolean> {
    const [error] = await attemptAsync(() =>
      this.client.requestJson(z.object({}), { url: '/health' }),
    );
    return !error;
  }

  abortTransfers(): void {
    for (const abortController of this.runningTransfers) abortController.abort();
  }

  /** A transfer has no total time limit. It times out only when it makes no progress. */
  private async runTransfer<T>(
    path: string,
    location: FileLocation,
    onProgress: TransferRequest['onProgress'],
    startTransfer: (request: TransferRequest) => Promise<T>,
  ): Promise<T> {
    const abortController = new AbortController();
    const startStallTimer = () =>
      this.clock.startTimer(() => abortController.abort(), STALL_TIMEOUT_MS);
    let cancelStallTimer = startStallTimer();
    this.runningTransfers.add(abortController);
    try {
      return await startTransfer({
        url: this.client.serverUrl + path,
        headers: this.client.headers,
        location,
        signal: abortController.signal,
        onProgress(fraction) {
          cancelStallTimer();
          cancelStallTimer = startStallTimer();
          onProgress(fraction);
        },
      });
    } catch (cause) {
      throw new ConnectionError({ cause });
    } finally {
      cancelStallTimer();
      this.runningTransfers.delete(abortController);
    }
  }
}
