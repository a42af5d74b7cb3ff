import { hash } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { memoize, uniq } from 'es-toolkit';
import { buildBulkInsert } from '../../db/bulkInsert';
import { preferIndexScans, runTransaction, type Database } from '../../db/database';
import { addresses, streets } from '../../db/schema/addresses';
import { US_STATE_WORDS } from '../abbreviations';
import { getCanonicalWord, listSynonyms, parseHouseNumber, splitWords, toNameTerm } from '../words';
import { cleanRecord, type CleanAddress, type ImportDefaults } from './cleanRecord';
import { readRecords } from './readRecords';

const BATCH_SIZE = 5000;
const US_COUNTRY_WORDS = ['usa', 'united', 'states'];

export interface ImportReport {
  readCount: number;
  addedCount: number;
  /** Further units of a building, repeated rows, and addresses from an earlier import. */
  duplicateCount: number;
  skippedCountsByReason: Record<string, number>;
}

/** "O'Brien" is indexed as "obrien", "o" and "brien", and "St" also as "street" and "saint". */
function listSearchWords(text: string): string[] {
  return [...splitWords(text), ...splitWords(text.replace(/['’]/g, ' '))].flatMap(listSynonyms);
}

function buildStreetRow({ street, city, region, postcode, country }: CleanAddress) {
  const identity = [street, city, region, postcode, country].map((text) =>
    splitWords(text).map(getCanonicalWord).join(' '),
  );
  const nameWords = listSearchWords(street);
  const terms = [
    ...nameWords.map(toNameTerm),
    ...nameWords,
    ...listSearchWords(city),
    ...splitWords(`${region} ${postcode} ${country}`),
    ...(country === 'US'
      ? [...(US_STATE_WORDS.get(region.toLowerCase()) ?? []), ...US_COUNTRY_WORDS]
      : []),
  ];
  const id = hash('sha256', identity.join('/'), 'buffer').readBigInt64BE().toString();
  return { id, name: street, city, region, postcode, country, searchTerms: uniq(terms).join(' ') };
}

/** Returns the number of addresses that were not stored before. */
async function insertBatch(database: Database, batch: CleanAddress[]): Promise<number> {
  const streetRows = new Map<string, ReturnType<typeof buildStreetRow>>();
  const getStreetRow = memoize(buildStreetRow, {
    cache: streetRows,
    getCacheKey: ({ street, city, region, postcode }) =>
      [street, city, region, postcode].join('\n'),
  });
  const addressRows = batch.map((address) => {
    const { number, lat, lon } = address;
    return { streetId: getStreetRow(address).id, ...parseHouseNumber(number), number, lat, lon };
  });
  return runTransaction(database, async (transaction) => {
    await preferIndexScans(transaction);
    await transaction.execute(
      sql`${buildBulkInsert(streets, [...streetRows.values()])} on conflict do nothing`,
    );
    const { rowCount } = await transaction.execute(
      sql`${buildBulkInsert(addresses, addressRows)} on conflict do nothing`,
    );
    return rowCount ?? 0;
  });
}

/** Holds one batch in memory at a time. Importing the same file again adds nothing. */
export async function importAddressFile(
  database: Database,
  filePath: string,
  defaults: ImportDefaults,
  onProgress?: (report: ImportReport) => void,
): Promise<ImportReport> {
  const report: ImportReport = {
    readCount: 0,
    addedCount: 0,
    duplicateCount: 0,
    skippedCountsByReason: {},
  };
  let batch: CleanAddress[] = [];

  async function flushBatch() {
    const addedCount = await insertBatch(database, batch);
    report.addedCount += addedCount;
    report.duplicateCount += batch.length - addedCount;
    batch = [];
    onProgress?.(report);
  }

  for await (const record of await readRecords(filePath)) {
    report.readCount += 1;
    const result = cleanRecord(record, defaults);
    if (typeof result === 'string')
      report.skippedCountsByReason[result] = (report.skippedCountsByReason[result] ?? 0) + 1;
    else batch.push(result);
    if (batch.length === BATCH_SIZE) await flushBatch();
  }
  await flushBatch();
  // Updates the planner's statistics and merges the text index's pending list.
  if (report.addedCount > 0) await database.execute(sql`vacuum analyze ${streets}, ${addresses}`);
  return report;
}
