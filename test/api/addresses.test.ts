import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { range } from 'es-toolkit';
import { describe, expect } from 'vitest';
import { importAddressFile } from '../../server/addresses/import/importFile';
import { searchAddresses } from '../../server/addresses/search';
import { test } from '../support/apiTest';

const HEADER = 'LON,LAT,NUMBER,STREET,UNIT,CITY,DISTRICT,REGION,POSTCODE,ID';
const buildRow = (number, street, { city = 'FAIRHAVEN', unit = '', point = '-73.5,43.25' } = {}) =>
  `${point},${number},${street},${unit},${city},,VT,05743,`;
const buildCsv = (...rows) => [HEADER, ...rows].join('\n');

const MAPLE_CSV = buildCsv(buildRow(12, ' N  MAPLE ST '));
const MAPLE_FEATURE = JSON.stringify({
  type: 'Feature',
  properties: { number: '12', street: 'n maple st', city: '', postcode: '05743' },
  geometry: { type: 'Point', coordinates: [-73.5, 43.25] },
});
const MAPLE_ADDRESS = {
  line1: '12 N Maple St',
  city: 'Fairhaven',
  region: 'VT',
  postcode: '05743',
  country: 'US',
  lat: 43.25,
  lon: -73.5,
};

async function importContent(server, content) {
  const filePath = path.join(server.storageDirectory, 'addresses');
  await writeFile(filePath, content);
  return importAddressFile(server.database, filePath, {
    city: 'fairhaven',
    region: 'vt',
    country: 'US',
  });
}

test.beforeEach(async ({ server }) => {
  await server.queryRows('truncate streets, addresses');
});

describe('import', () => {
  test.for([
    ['CSV', MAPLE_CSV],
    ['gzipped CSV', gzipSync(MAPLE_CSV)],
    ['GeoJSON lines', `${MAPLE_FEATURE}\n`],
    ['gzipped GeoJSON lines', gzipSync(MAPLE_FEATURE)],
    [
      'a spreadsheet’s CSV',
      '\uFEFFTown addresses;;;;\r\n\r\n Street ;Number;Postcode;Lat;Lon\r\n;;;;\r\nN Maple St;12,0;5743;43,25;-73,5\r\n',
    ],
  ])('%s gives the normalized address', async ([, content], { server, manager }) => {
    await importContent(server, content);
    expect(await manager.requestBody('GET', '/geocode?q=12+Maple')).toEqual([MAPLE_ADDRESS]);
  });

  test('a building’s units become one address', async ({ server }) => {
    const report = await importContent(
      server,
      buildCsv(
        buildRow(12, 'MAPLE ST', { unit: '1' }),
        buildRow(12, 'Maple Street', { unit: '2' }),
      ),
    );
    expect(report).toMatchObject({ addedCount: 1, duplicateCount: 1 });
  });

  test('a second run adds nothing', async ({ server }) => {
    await importContent(server, MAPLE_CSV);
    expect((await importContent(server, MAPLE_CSV)).addedCount).toBe(0);
  });

  test('skipped rows are counted by reason', async ({ server }) => {
    const rows = [
      buildRow(0, 'ELM ST'),
      buildRow(1, ''),
      buildRow(2, 'ELM ST', { point: '0,0' }),
      buildRow(3, 'ELM ST', { point: ',' }),
      buildRow(4, 'ELM, ST, REAR'),
    ];
    expect((await importContent(server, buildCsv(...rows))).skippedCountsByReason).toEqual({
      'no house number, or number 0': 1,
      'no street': 1,
      'placeholder coordinates 0,0': 1,
      'missing or invalid coordinates': 1,
      'unreadable row': 1,
    });
  });

  test.for([
    ['the file is empty', ''],
    ['lacks LON, LAT', 'Number,Street\n12,Maple St'],
    ['not line-delimited GeoJSON', `{"type":"FeatureCollection","features":[${MAPLE_FEATURE}]}`],
    ['unexpected end of file', gzipSync(MAPLE_CSV).subarray(0, 60)],
  ])('a wrong file is refused with "%s"', async ([expectedMessage, content], { server }) => {
    await expect(importContent(server, content)).rejects.toThrow(expectedMessage);
  });
});

describe('search', () => {
  const rows = [
    ...range(60).map((index) => buildRow(12, 'MAPLEWOOD AVE', { city: `TOWN ${index}` })),
    buildRow(12, 'OLD MAPLE RD'),
    buildRow(12, 'N MAPLE ST'),
    buildRow(7, 'PEÑA BLVD'),
    buildRow(9, "O'BRIEN LANE"),
    buildRow('85 C', 'VT ROUTE 100'),
    buildRow(3, '10TH AVE'),
  ];

  test.for([
    ['12 Maple', '12 N Maple St'],
    ['12 north maple street', '12 N Maple St'],
    ['12 MAPLE STRE', '12 N Maple St'],
    ['12 N. Maple St., Apt 4, Fairhaven, Vermont 05743-1234', '12 N Maple St'],
    ['12 maple 057', '12 N Maple St'],
    ['12 maplew', '12 Maplewood Ave'],
    ['maple st', '12 N Maple St'],
    ['7 pena boulevard', '7 Peña Blvd'],
    ['9 obrien ln', "9 O'Brien Lane"],
    ['85c route 100', '85 C VT Route 100'],
    ['85 c vt rte 100', '85 C VT Route 100'],
    ['tenth avenue', '3 10th Ave'],
    ['10t', '3 10th Ave'],
    ['12 maple boston', undefined],
    ['12', undefined],
    ["' & | ! :* \\ \0 %", undefined],
  ])('the best match for %j is %s', async ([query, expectedLine], { server }) => {
    await importContent(server, buildCsv(...rows));
    expect((await searchAddresses(server.database, query))[0]?.line1).toBe(expectedLine);
  });

  test('returns at most 8 suggestions', async ({ server }) => {
    await importContent(server, buildCsv(...rows));
    expect(await searchAddresses(server.database, '12 map')).toHaveLength(8);
  });
});
