import { randomUUID } from 'node:crypto';
import { access, constants, mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import type { FileVariant } from '@lotline/core';
import { millisecondsInDay } from 'date-fns/constants';

async function flushToDisk(targetPath: string): Promise<void> {
  const handle = await open(targetPath, 'r+');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

function getVariantPath(filePath: string, variant: FileVariant): string {
  return variant === 'file' ? filePath : `${filePath}.thumbnail`;
}

/** Attachment bytes on disk. An upload is written under `incoming/`, then renamed to its key. */
export class FileStorage {
  private readonly incomingDirectory: string;
  private readonly rootDirectory: string;

  constructor(rootDirectory: string) {
    this.rootDirectory = path.resolve(rootDirectory);
    this.incomingDirectory = path.join(this.rootDirectory, 'incoming');
  }

  async createDirectories(): Promise<void> {
    await mkdir(this.incomingDirectory, { recursive: true });
    await access(this.incomingDirectory, constants.W_OK);
  }

  createTemporaryKey(): string {
    return `incoming/${randomUUID()}`;
  }

  getPath(storageKey: string, variant: FileVariant): string {
    return getVariantPath(path.join(this.rootDirectory, storageKey), variant);
  }

  async moveFiles(
    temporaryKey: string,
    storageKey: string,
    variants: FileVariant[],
  ): Promise<void> {
    await mkdir(path.dirname(this.getPath(storageKey, 'file')), { recursive: true });
    for (const variant of variants) {
      await rename(this.getPath(temporaryKey, variant), this.getPath(storageKey, variant));
    }
  }

  /** The device deletes its copy after the response, so the bytes must survive a power failure. */
  flushFile(storageKey: string): Promise<void> {
    return flushToDisk(this.getPath(storageKey, 'file'));
  }

  async removeFiles(storageKey: string): Promise<void> {
    await rm(this.getPath(storageKey, 'file'), { force: true });
    await rm(this.getPath(storageKey, 'thumbnail'), { force: true });
  }

  /** Removes the partial uploads of crashed servers. Recent files may be another server's. */
  async removeAbandonedUploads(): Promise<void> {
    for (const fileName of await readdir(this.incomingDirectory)) {
      const filePath = path.join(this.incomingDirectory, fileName);
      const stats = await stat(filePath).catch(() => undefined);
      if (stats && Date.now() - stats.mtimeMs > millisecondsInDay)
        await rm(filePath, { force: true });
    }
  }
}
