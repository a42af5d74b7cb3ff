import { parseArgs } from 'node:util';
import { range } from 'es-toolkit';
import { z } from 'zod';
import { startTestServer } from '../support/testServer';
import { simulateSeed } from './simulation';

const { values } = parseArgs({ options: { seed: { type: 'string' }, count: { type: 'string' } } });
const firstSeed = z.coerce
  .number()
  .int()
  .parse(values.seed ?? 1);
const seedCount = z.coerce
  .number()
  .int()
  .positive()
  .parse(values.count ?? (values.seed ? 1 : 100));

const server = await startTestServer();
const eventCounts = {};
try {
  for (const seed of range(firstSeed, firstSeed + seedCount)) {
    await simulateSeed(server, seed, eventCounts);
    console.log(`Seed ${seed} passed`);
  }
  console.table(eventCounts);
} finally {
  await server.stopServer();
}
