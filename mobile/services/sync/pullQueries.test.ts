import { ROW_KEY_LENGTH } from '@lotline/core';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { listFollowingQueries } from './pullQueries';

const KEY_COUNT = 16n ** BigInt(ROW_KEY_LENGTH);

const parseKey = (prefix, padding) => BigInt(`0x${prefix.padEnd(ROW_KEY_LENGTH, padding)}`);

const splitAfterFirstPage = (nextKey, pageBytes = 128 * 1024) =>
  listFollowingQueries({ fromKey: '0', pageBytes }, { nextKey });

test('the ranges after a first page cover the remaining keys with no gap or overlap', () => {
  const keyArbitrary = fc.bigInt(0n, KEY_COUNT - 1n);
  const pageBytesArbitrary = fc.integer({ min: 2048, max: 128 * 1024 });
  fc.assert(
    fc.property(keyArbitrary, pageBytesArbitrary, (nextKey, pageBytes) => {
      const ranges = splitAfterFirstPage(
        nextKey.toString(16).padStart(ROW_KEY_LENGTH, '0'),
        pageBytes,
      );
      const starts = ranges.map(({ fromKey }) => parseKey(fromKey, '0'));
      const ends = ranges.map(({ toKey }) => parseKey(toKey, 'f') + 1n);
      expect([...starts, KEY_COUNT]).toEqual([nextKey, ...ends]);
    }),
  );
});

test('a remainder that fits in one page stays one range', () => {
  expect(splitAfterFirstPage('4000')).toHaveLength(1);
});
