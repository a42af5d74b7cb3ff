import {
  columnBatchSchema,
  decodeRows,
  ENTITIES,
  type AnyRow,
  type BatchesByEntity,
  type Entity,
  type RowBatch,
  type SyncPage,
} from '@lotline/core';
import { attemptAsync, difference } from 'es-toolkit';
import { z } from 'zod';
import { parseJson } from '@/utils/parseJson';
import { FIRST_SYNC_QUERIES } from '../pullQueries';
import type { ScopedStorage } from './scopedStorage';

const FORMAT_VERSION = 2;
const MANIFEST_KEY = 'cache/manifest';
const SEGMENT_KEY_PREFIX = 'cache/segments/';
// At 3 bytes for each UTF-16 code unit, this is below Android's limit of about 2 MB for a value.
const MAX_SEGMENT_LENGTH = 600_000;

const segmentSchema = z.object({
  id: z.number(),
  entity: z.enum(ENTITIES),
  rowCount: z.number(),
  length: z.number(),
});

const keyRangeQuerySchema = z
  .object({ entities: z.array(z.enum(ENTITIES)), fromKey: z.string(), toKey: z.string() })
  .partial();

const manifestSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  epoch: z.string().optional(),
  /** Covers every row but those that `firstSyncQueries` have yet to pull. */
  cursor: z.number().optional(),
  firstSyncQueries: z.array(keyRangeQuerySchema),
  isFirstSyncComplete: z.boolean(),
  segments: z.array(segmentSchema),
  /** Segments from earlier epochs. They are kept until the first sync of this epoch completes. */
  retiredSegments: z.array(segmentSchema),
  nextSegmentId: z.number(),
});

// Checking every row would double the load time. `length` and the JSON syntax detect damage.
const segmentRowsSchema = z.union([z.custom<AnyRow[]>(Array.isArray), columnBatchSchema]);

export type Segment = z.output<typeof segmentSchema>;
export type Manifest = z.output<typeof manifestSchema>;

export const INITIAL_PULL_PROGRESS = {
  cursor: undefined,
  firstSyncQueries: FIRST_SYNC_QUERIES,
  isFirstSyncComplete: false,
};

const EMPTY_MANIFEST: Manifest = {
  version: FORMAT_VERSION,
  ...INITIAL_PULL_PROGRESS,
  segments: [],
  retiredSegments: [],
  nextSegmentId: 1,
};

function getSegmentKey({ id }: Segment): string {
  return SEGMENT_KEY_PREFIX + id;
}

/**
 * The server's rows on disk, as append-only segments. Writing the manifest is the commit point: it
 * adds new segments and the cursor that covers them in one write.
 */
export class RowCache {
  manifest = EMPTY_MANIFEST;
  /** The previous process can have ended in the middle of a commit. */
  mayHaveOrphanedSegments = true;
  private nextSegmentId = EMPTY_MANIFEST.nextSegmentId;

  constructor(private readonly storage: ScopedStorage) {}

  /** A damaged manifest, or one of another format version, leaves the cache empty. */
  async loadManifest(): Promise<void> {
    this.manifest = parseJson(manifestSchema, await this.readText(MANIFEST_KEY)) ?? EMPTY_MANIFEST;
  }

  /** Returns undefined if the segment is missing or damaged. */
  async readSegment(segment: Segment): Promise<RowBatch | undefined> {
    const text = await this.readText(getSegmentKey(segment));
    return text?.length === segment.length ? parseJson(segmentRowsSchema, text) : undefined;
  }

  /** Restarts the first sync. The next commit persists this. */
  dropDamagedSegment(segment: Segment): void {
    this.manifest = {
      ...this.manifest,
      segments: difference(this.manifest.segments, [segment]),
      retiredSegments: difference(this.manifest.retiredSegments, [segment]),
      ...INITIAL_PULL_PROGRESS,
    };
  }

  /**
   * Appends `rows` as new segments, then commits them together with `update`. A batch
   * that is in `batchTexts` is stored as it was received.
   */
  async commitRows(
    rows: BatchesByEntity,
    update: Partial<Manifest>,
    batchTexts?: SyncPage['batchTexts'],
  ): Promise<void> {
    const manifest = { ...this.manifest, ...update };
    const segments = [...manifest.segments];
    // Reusing the ids of a failed commit overwrites the segments that it left behind.
    this.nextSegmentId = manifest.nextSegmentId;
    for (const entity of ENTITIES) {
      segments.push(
        ...(await this.writeSegments(entity, rows[entity] ?? [], batchTexts?.[entity])),
      );
    }
    await this.writeManifest({ ...manifest, segments, nextSegmentId: this.nextSegmentId });
  }

  removeSegments(segments: Segment[]): Promise<void> {
    return this.storage.removeKeys(segments.map(getSegmentKey));
  }

  /**
   * Removes the segments that the manifest does not list, such as those of an interrupted commit.
   */
  async removeOrphanedSegments(): Promise<void> {
    const storedKeys = await this.storage.listKeys(SEGMENT_KEY_PREFIX);
    const { segments, retiredSegments } = this.manifest;
    await this.storage.removeKeys(
      difference(storedKeys, [...segments, ...retiredSegments].map(getSegmentKey)),
    );
    this.mayHaveOrphanedSegments = false;
  }

  /** Only removes keys, so it also works on a full disk. */
  async clearCache(): Promise<void> {
    await this.storage.removeKeys([MANIFEST_KEY]);
    this.manifest = EMPTY_MANIFEST;
    await this.removeOrphanedSegments();
  }

  /** A value that cannot be read counts as damaged, because the server can send it again. */
  private async readText(key: string): Promise<string | null | undefined> {
    const [, text] = await attemptAsync(() => this.storage.readValue(key));
    return text;
  }

  private async writeManifest(manifest: Manifest): Promise<void> {
    await this.storage.writeValue(MANIFEST_KEY, JSON.stringify(manifest));
    this.manifest = manifest;
  }

  private async writeSegments(
    entity: Entity,
    batch: RowBatch,
    text = JSON.stringify(decodeRows(batch)),
  ): Promise<Segment[]> {
    if (batch.length === 0) return [];
    if (text.length > MAX_SEGMENT_LENGTH && batch.length > 1) {
      const rows = decodeRows(batch);
      const middleIndex = Math.ceil(rows.length / 2);
      return [
        ...(await this.writeSegments(entity, rows.slice(0, middleIndex))),
        ...(await this.writeSegments(entity, rows.slice(middleIndex))),
      ];
    }
    const segment = {
      id: this.nextSegmentId++,
      entity,
      rowCount: batch.length,
      length: text.length,
    };
    await this.storage.writeValue(getSegmentKey(segment), text);
    return [segment];
  }
}
