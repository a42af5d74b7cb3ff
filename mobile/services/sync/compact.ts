import { decodeRows, ENTITIES, type AnyRow, type Entity } from '@lotline/core';
import { difference, sumBy } from 'es-toolkit';
import type { SyncContext } from './context';
import type { Segment } from './storage/rowCache';

const SMALL_SEGMENT_LENGTH = 64_000;
const MAX_SMALL_SEGMENT_COUNT = 16;

/** Selects a bounded amount of work: the small segments, or else the oldest one. */
function selectSegmentsToCompact({ cache, replica }: SyncContext, entity: Entity): Segment[] {
  const segments = cache.manifest.segments.filter((segment) => segment.entity === entity);
  const smallSegments = segments.filter(({ length }) => length < SMALL_SEGMENT_LENGTH);
  if (smallSegments.length > MAX_SMALL_SEGMENT_COUNT) return smallSegments;

  const maxStoredRowCount = 1.5 * replica.countRows(entity) + MAX_SMALL_SEGMENT_COUNT;
  return sumBy(segments, ({ rowCount }) => rowCount) > maxStoredRowCount
    ? segments.slice(0, 1)
    : [];
}

async function compactSegments(
  { cache, replica }: SyncContext,
  entity: Entity,
  segments: Segment[],
): Promise<void> {
  const currentRows = new Set<AnyRow>();
  for (const segment of segments) {
    const storedRows = await cache.readSegment(segment);
    if (!storedRows) cache.dropDamagedSegment(segment);
    for (const { id, syncedAt } of decodeRows(storedRows)) {
      const row = replica.findConfirmedRow(entity, id);
      if (row?.syncedAt === syncedAt) currentRows.add(row);
    }
  }
  await cache.commitRows(
    { [entity]: [...currentRows] },
    { segments: difference(cache.manifest.segments, segments) },
  );
  await cache.removeSegments(segments);
}

/** Rewrites a few segments without the row versions that later segments supersede. */
export async function compactCache(context: SyncContext): Promise<void> {
  if (context.cache.mayHaveOrphanedSegments) await context.cache.removeOrphanedSegments();
  for (const entity of ENTITIES) {
    const segments = selectSegmentsToCompact(context, entity);
    if (segments.length > 0) await compactSegments(context, entity, segments);
  }
}
