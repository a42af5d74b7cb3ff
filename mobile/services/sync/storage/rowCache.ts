import { ENTITIES, type AnyRow, type Entity, type RowsByEntity } from '@lotline/core';
import { attemptAsync, chunk, difference } from 'es-toolkit';
import { z } from 'zod';
import { parseJson } from '@/utils/parseJson';
import type { ScopedStorage } from './scopedStorage';

const FORMAT_VERSION = 1;
const MANIFEST_KEY = 'cache/manifest';
const SEGMENT_KEY_PREFIX = 'cache/segments/';
const MAX_SEGMENT_ROW_COUNT = 1000;
// At 3 bytes for each UTF-16 code unit, this is below Android's limit of about 2 MB for a value.
const MAX_SEGMENT_LENGTH = 600_000;

const segmentSchema = z.object({
  id: z.number(),
  entity: z.enum(ENTITIES),
  rowCount: z.number(),
  length: z.number(),
});

const manifestSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  epoch: z.string().optional(),
  /** Covers every entity. Undefined until the first sync completes. */
  cursor: z.number().optional(),
  /** During the first sync, the cursor of each stage that has started. */
  stageCursors: z.array(z.number()),
  segments: z.array(segmentSchema),
  /** Segments from earlier epochs. They are kept until the first sync of this epoch completes. */
  retiredSegments: z.array(segmentSchema),
  nextSegmentId: z.number(),
});

// Checking every row would double the load time. `length` and the JSON syntax detect damage.
const segmentRowsSchema = z.custom<AnyRow[]>(Array.isArray);

export type Segment = z.output<typeof segmentSchema>;
export type Manifest = z.output<typeof manifestSchema>;

const EMPTY_MANIFEST: Manifest = {
  version: FORMAT_VERSION,
  stageCursors: [],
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
  async readSegment(segment: Segment): Promise<AnyRow[] | undefined> {
    const text = await this.readText(getSegmentKey(segment));
    return text?.length === segment.length ? parseJson(segmentRowsSchema, text) : undefined;
  }

  /** Resets the cursors, so that the next pull is a full one. The next commit persists this. */
  dropDamagedSegment(segment: Segment): void {
    this.manifest = {
      ...this.manifest,
      segments: difference(this.manifest.segments, [segment]),
      retiredSegments: difference(this.manifest.retiredSegments, [segment]),
      cursor: undefined,
      stageCursors: [],
    };
  }

  /** Appends `rows` as new segments, then commits them together with `update`. */
  async commitRows(rows: RowsByEntity, update: Partial<Manifest>): Promise<void> {
    const manifest = { ...this.manifest, ...update };
    const segments = [...manifest.segments];
    // Reusing the ids of a failed commit overwrites the segments that it left behind.
    this.nextSegmentId = manifest.nextSegmentId;
    for (const entity of ENTITIES) {
      for (const segmentRows of chunk(rows[entity] ?? [], MAX_SEGMENT_ROW_COUNT)) {
        segments.push(...(await this.writeSegments(entity, segmentRows)));
      }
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

  private async writeSegments(entity: Entity, rows: AnyRow[]): Promise<Segment[]> {
    const text = JSON.stringify(rows);
    if (text.length > MAX_SEGMENT_LENGTH && rows.length > 1) {
      const middleIndex = Math.ceil(rows.length / 2);
      return [
        ...(await this.writeSegments(entity, rows.slice(0, middleIndex))),
        ...(await this.writeSegments(entity, rows.slice(middleIndex))),
      ];
    }
    const segment = {
      id: this.nextSegmentId++,
      entity,
      rowCount: rows.length,
      length: text.length,
    };
    await this.storage.writeValue(getSegmentKey(segment), text);
    return [segment];
  }
}
