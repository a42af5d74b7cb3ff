import { constants } from 'node:zlib';
import compression from 'compression';
import type { RequestHandler } from 'express';

const CHUNK_BYTES = 128 * 1024;

/** On sync pages these levels take half the time of the defaults, for about 3% more bytes. */
export const COMPRESSION_OPTIONS = {
  level: 4,
  chunkSize: CHUNK_BYTES,
  brotli: { chunkSize: CHUNK_BYTES, params: { [constants.BROTLI_PARAM_QUALITY]: 2 } },
};

const compressJson = compression(COMPRESSION_OPTIONS);

// Each option saves 2% on columns, and neither saves anything on rows.
const compressColumns = compression({
  ...COMPRESSION_OPTIONS,
  // Shorter blocks, so that a column of ids and a column of text seldom share a Huffman table.
  memLevel: 6,
  // Skips short matches, which in ids and timestamps are chance and cost more than they save.
  strategy: constants.Z_FILTERED,
});

export const compressResponse: RequestHandler = (request, response, next) => {
  const compress = request.query.format === 'columns' ? compressColumns : compressJson;
  return compress(request, response, next);
};
