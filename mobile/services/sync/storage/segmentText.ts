import { ColumnBatch, decodeRows, type AnyRow, type RowBatch } from '@lotline/core';
import { chunk, once } from 'es-toolkit';

// Android cannot read back a value of more than about 2 MB.
const MAX_SEGMENT_BYTES = 1_800_000;
const MAX_CHARACTER_BYTES = 4;

// Reused, because a new buffer for each page makes the first sync about 5% slower.
const getSizeCheckBuffer = once(() => new Uint8Array(MAX_SEGMENT_BYTES + MAX_CHARACTER_BYTES));

function fitsInSegment(text: string): boolean {
  return new TextEncoder().encodeInto(text, getSizeCheckBuffer()).written <= MAX_SEGMENT_BYTES;
}

/** Splits `batch` into as many texts as its size needs. Pass the text that it came from, if any. */
export function buildSegmentTexts(
  batch: RowBatch,
  text = JSON.stringify(decodeRows(batch)),
): { text: string; rowCount: number }[] {
  if (batch.length === 0) return [];
  if (batch.length === 1 || fitsInSegment(text)) return [{ text, rowCount: batch.length }];
  const halves = chunk(decodeRows(batch), Math.ceil(batch.length / 2));
  return halves.flatMap((rows) => buildSegmentTexts(rows));
}

/** A segment is a JSON array of rows, or else columns. Throws if its syntax is damaged. */
export function parseSegment(text: string): RowBatch {
  return text.startsWith('[')
    ? (JSON.parse(text) as AnyRow[])
    : new ColumnBatch(text).parseColumns();
}
