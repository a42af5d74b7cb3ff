import path from 'node:path';
import { parseArgs } from 'node:util';
import { throttle } from 'es-toolkit';
import { importAddressFile, type ImportReport } from './addresses/import/importFile';
import { connectDatabase, migrateDatabase } from './db/database';
import { runCommand } from './runCommand';
import { attributeFailure, readSettings, settingsSchema } from './settings';

const USAGE = 'Usage: npm run addresses:import -- FILE [--city C] [--region R] [--country US]';

function formatCount(count: number): string {
  return count.toLocaleString('en-US');
}

const printProgress = throttle(
  ({ readCount }: ImportReport) => console.error(`Reading: ${formatCount(readCount)} rows so far`),
  2000,
  { edges: ['leading'] },
);

function printReport({
  readCount,
  addedCount,
  duplicateCount,
  skippedCountsByReason,
}: ImportReport): void {
  console.log(
    `Read ${formatCount(readCount)} rows and added ${formatCount(addedCount)} addresses.`,
  );
  if (duplicateCount > 0)
    console.log(
      `Skipped ${formatCount(duplicateCount)}: another unit, a repeat, or already imported`,
    );
  for (const [reason, count] of Object.entries(skippedCountsByReason))
    console.log(`Skipped ${formatCount(count)}: ${reason}`);
}

runCommand(async () => {
  const { positionals, values: defaults } = parseArgs({
    allowPositionals: true,
    options: {
      city: { type: 'string' },
      region: { type: 'string' },
      country: { type: 'string', default: 'US' },
    },
  });
  const [fileArgument] = positionals;
  if (!fileArgument || positionals.length > 1) throw new Error(USAGE);
  // npm runs scripts in the repository root. INIT_CWD is the directory of the `npm run` call.
  const filePath = path.resolve(process.env.INIT_CWD ?? '.', fileArgument);

  const { DATABASE_URL } = readSettings(settingsSchema.pick({ DATABASE_URL: true }), process.env);
  const database = connectDatabase(DATABASE_URL);
  await attributeFailure('DATABASE_URL', migrateDatabase(database));
  const report = await attributeFailure(
    fileArgument,
    importAddressFile(database, filePath, defaults, printProgress),
  );
  await database.$client.end();

  printReport(report);
  if (report.addedCount + report.duplicateCount === 0)
    throw new Error(`${fileArgument} has no usable address`);
});
