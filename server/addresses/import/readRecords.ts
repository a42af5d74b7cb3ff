import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { pipeline, type Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { parse, type Options } from 'csv-parse';
import { parse as parseSync } from 'csv-parse/sync';
import { attempt, difference, mapKeys, mapValues, minBy, noop, zipObject } from 'es-toolkit';
import { fileTypeFromFile } from 'file-type';
import { z } from 'zod';

/**
 * A row's cells by lower-case OpenAddresses column name. Undefined for a row that cannot be read.
 */
export type SourceRecord = Partial<Record<string, string>> | undefined;

const REQUIRED_COLUMNS = ['lon', 'lat', 'number', 'street'];
const SAMPLE_BYTES = 16 * 1024;
const CSV_OPTIONS = {
  bom: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  skip_records_with_empty_values: true,
  max_record_size: 64 * 1024,
} satisfies Options;

const featureSchema = z.object({
  properties: z.record(z.string(), z.unknown()),
  geometry: z.object({ coordinates: z.array(z.unknown()) }).nullish(),
});

function normalizeColumnName(name: string): string {
  return name.trim().toLowerCase();
}

function toCellText(value: unknown): string {
  return typeof value === 'string' || typeof value === 'number' ? String(value) : '';
}

async function readSample(input: Readable): Promise<Buffer> {
  let sample = Buffer.alloc(0);
  for await (const chunk of input) {
    sample = Buffer.concat([sample, chunk as Buffer]);
    if (sample.length >= SAMPLE_BYTES) break;
  }
  return sample;
}

async function* readGeoJsonLines(input: Readable): AsyncGenerator<SourceRecord> {
  for await (const line of createInterface({ input, crlfDelay: Infinity })) {
    if (line.trim() === '') continue;
    const [, feature] = attempt(() => featureSchema.parse(JSON.parse(line.trim())));
    if (!feature) {
      yield undefined;
      continue;
    }
    const [lon, lat] = feature.geometry?.coordinates ?? [];
    const properties = mapKeys(feature.properties, (_value, key) => normalizeColumnName(key));
    yield mapValues({ ...properties, lon, lat }, toCellText);
  }
}

/** Finds the delimiter and the header row, which may follow a title. */
function findCsvHeader(sample: Buffer) {
  const candidates = [',', ';', '\t', '|'].flatMap((delimiter) =>
    parseSync(sample, { ...CSV_OPTIONS, delimiter, to: 20, skip_records_with_error: true }).map(
      (cells, rowIndex) => {
        const columns = cells.map(normalizeColumnName);
        return {
          delimiter,
          rowIndex,
          columns,
          missingColumns: difference(REQUIRED_COLUMNS, columns),
        };
      },
    ),
  );
  const header = minBy(candidates, ({ missingColumns }) => missingColumns.length);
  if (!header) throw new Error('the file is empty');
  if (header.missingColumns.length > 0) {
    const names = header.missingColumns.join(', ').toUpperCase();
    throw new Error(`it is not an OpenAddresses file: its header row lacks ${names}`);
  }
  return header;
}

async function* readCsvRows(
  input: Readable,
  { delimiter, rowIndex, columns }: ReturnType<typeof findCsvHeader>,
): AsyncGenerator<SourceRecord> {
  const rows: AsyncIterable<string[]> = pipeline(
    input,
    parse({ ...CSV_OPTIONS, delimiter, from: rowIndex + 2 }),
    noop,
  );
  for await (const cells of rows) {
    // Extra cells mean that an unquoted delimiter has shifted the row's values.
    const isShifted = cells.slice(columns.length).some((cell) => cell.trim() !== '');
    yield isShifted ? undefined : zipObject(columns, cells);
  }
}

/** Streams an OpenAddresses CSV or line-delimited GeoJSON file, which may be gzipped. */
export async function readRecords(filePath: string): Promise<AsyncIterable<SourceRecord>> {
  const binaryType = (await fileTypeFromFile(filePath))?.ext;
  if (binaryType && ['zip', 'xlsx', 'ods', 'cfb', 'pdf', 'shp'].includes(binaryType)) {
    throw new Error(`it is a ${binaryType} file. Extract it, or save it as CSV.`);
  }
  const openFile = (): Readable =>
    binaryType === 'gz'
      ? pipeline(createReadStream(filePath), createGunzip(), noop)
      : createReadStream(filePath);

  const sample = await readSample(openFile());
  const [firstLine = ''] = sample.toString().trim().split('\n');
  if (!/^[{[]/.test(firstLine)) {
    const header = findCsvHeader(sample);
    return readCsvRows(openFile(), header);
  }
  if (!firstLine.includes('"properties"') || /^\[|"FeatureCollection"/.test(firstLine)) {
    throw new Error('it is JSON, but not line-delimited GeoJSON with one Feature on each line');
  }
  return readGeoJsonLines(openFile());
}
