import { ENTITIES, type BatchesByEntity, type RowBatch, type SyncPage } from '@lotline/core';
import { attempt, attemptAsync, difference } from 'es-toolkit';
import { z } from 'zod';
import { parseJson } from '@/utils/parseJson';
import { FIRST_SYNC_QUERIES } from '../pullQueries';
import type { ScopedStorage } from './scopedStorage';
import { buildSegmentTexts, parseSegment } from './segmentText';

const FORMAT_VERSION = 2;
const MANIFEST_KEY = 'cache/manifest';
const SEGMENT_KEY_PREFIX = 'cache/segments/';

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

  constructor(private readonly storage: ScopedStorage) {}

  /** A damaged manifest, or one of another format version, leaves the cache empty. */
  async loadManifest(): Promise<void> {
    this.manifest = parseJson(manifestSchema, await this.readText(MANIFEST_KEY)) ?? EMPTY_MANIFEST;
  }

  /** Returns undefined if the segment is missing or damaged. */
  async readSegment(segment: Segment): Promise<RowBatch | undefined> {
    const text = await this.readText(getSegmentKey(segment));
    // Checking every row would double the load time. The sizes and the syntax detect damage.
    if (text?.length !== segment.length) return undefined;
    const [, batch] = attempt(() => parseSegment(text));
    return batch?.length === segment.rowCount ? batch : undefined;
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
    let { nextSegmentId } = manifest;
    for (const entity of ENTITIES) {
      const segmentTexts = buildSegmentTexts(rows[entity] ?? [], batchTexts?.[entity]);
      for (const { text, rowCount } of segmentTexts) {
        const segment = { id: nextSegmentId++, entity, rowCount, length: text.length };
        await this.storage.writeValue(getSegmentKey(segment), text);
        segments.push(segment);
      }
    }
    await this.writeManifest({ ...manifest, segments, nextSegmentId });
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
}
