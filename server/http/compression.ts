import { constants } from 'node:zlib';

const CHUNK_BYTES = 128 * 1024;

/** On sync pages these levels take half the time of the defaults, for about 3% more bytes. */
export const COMPRESSION_OPTIONS = {
  level: 4,
  // Shorter blocks, so that a column of ids and a column of text seldom share a Huffman table.
  memLevel: 6,
  // Skips short matches, which in ids and timestamps are chance and cost more than they save.
  strategy: constants.Z_FILTERED,
  chunkSize: CHUNK_BYTES,
  brotli: { chunkSize: CHUNK_BYTES, params: { [constants.BROTLI_PARAM_QUALITY]: 2 } },
};
