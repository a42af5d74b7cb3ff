import { expect } from 'vitest';
import { test } from '../support/apiTest';
import { simulateSeed } from './simulation';

test.for([1, 2, 3, 4])(
  'seed %i keeps every invariant through crashes, lost responses and conflicts',
  async (seed, { server }) => {
    const eventCounts = {};
    await simulateSeed(server, seed, eventCounts);
    expect(Object.keys(eventCounts)).toEqual(
      expect.arrayContaining(['crash', 'lost response', 'replayed change', 'conflict result']),
    );
  },
);
