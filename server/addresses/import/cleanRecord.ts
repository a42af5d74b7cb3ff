import { capitalize, mapValues } from 'es-toolkit';
import type { SourceRecord } from './readRecords';

const MAX_CELL_LENGTH = 200;
const UPPER_CASE_WORDS = /^(ne|nw|se|sw|us|fm|cr|sr|ii|iii|iv|mlk|jfk)$/i;
/** The states with ZIP codes that start with 0, which spreadsheets drop. */
const LEADING_ZERO_REGIONS = ['CT', 'MA', 'ME', 'NH', 'NJ', 'NY', 'PR', 'RI', 'VI', 'VT', ''];

export interface ImportDefaults {
  city?: string;
  region?: string;
  country?: string;
}

export interface CleanAddress {
  number: string;
  street: string;
  city: string;
  region: string;
  postcode: string;
  country: string;
  lat: number;
  lon: number;
}

function collapseSpaces(text = ''): string {
  return text
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize();
}

function capitalizeWord(word: string, region: string): string {
  // Mixed case, as in "DeKalb", is deliberate.
  if (word !== word.toUpperCase() && word.slice(1) !== word.slice(1).toLowerCase()) return word;
  if (UPPER_CASE_WORDS.test(word) || word.toUpperCase() === region) return word.toUpperCase();
  return capitalize(word).replace(
    /^(Mc|[ODL]['’])(\p{L})(?=\p{L})/u,
    (_match, prefix: string, letter: string) => prefix + letter.toUpperCase(),
  );
}

/** `region` stays in capitals as the first word of a highway's name, as in "VT Route 100". */
function toTitleCase(text: string, region = ''): string {
  const isHighway = /^\S+ (route|rte|rt|highway|hwy|\d)/i.test(text);
  return text.replace(/[\p{L}\p{N}'’]+/gu, (word, offset) =>
    capitalizeWord(word, isHighway && offset === 0 ? region : ''),
  );
}

function formatCodeOrName(text: string): string {
  const code = text.replaceAll('.', '').toUpperCase();
  return code.length <= 3 ? code : toTitleCase(text);
}

/** Undoes a spreadsheet's number formats: "12.0", "1,200" and "'12". */
function restoreInteger(text: string): string {
  const match = /^'?(\d+|\d{1,3}(?:,\d{3})+)(?:[.,]0{1,2})?$/.exec(text);
  return match?.[1]?.replaceAll(',', '') ?? text.toUpperCase();
}

function parseCoordinate(text = '', maxDegrees: number): number | undefined {
  const degrees = Number(text.replace(',', '.').replace('−', '-'));
  return text !== '' && Math.abs(degrees) <= maxDegrees ? degrees : undefined;
}

/** Returns the normalized address, or the reason to skip the record. */
export function cleanRecord(record: SourceRecord, defaults: ImportDefaults): CleanAddress | string {
  if (!record) return 'unreadable row';
  const cells = mapValues(
    {
      number: record.number,
      street: record.street,
      city: record.city,
      region: record.region,
      postcode: record.postcode,
      lat: record.lat,
      lon: record.lon,
    },
    (text) => collapseSpaces(text),
  );
  const texts = Object.values(cells);
  if (texts.some((text) => text.length > MAX_CELL_LENGTH))
    return `cell over ${MAX_CELL_LENGTH} characters`;
  if (texts.some((text) => /[\uFFFD\p{Cs}]/u.test(text)))
    return 'text is not UTF-8 (save the file as "CSV UTF-8")';

  const number = restoreInteger(cells.number);
  if (!/[1-9]/.test(number)) return 'no house number, or number 0';
  if (!/[\p{L}\p{N}]/u.test(cells.street)) return 'no street';
  const lat = parseCoordinate(cells.lat, 90);
  const lon = parseCoordinate(cells.lon, 180);
  if (lat === undefined || lon === undefined) return 'missing or invalid coordinates';
  if (lat === 0 && lon === 0) return 'placeholder coordinates 0,0';

  const region = formatCodeOrName(cells.region || collapseSpaces(defaults.region));
  const country = formatCodeOrName(collapseSpaces(defaults.country));
  const postcode = restoreInteger(cells.postcode);
  const hasLostZeros =
    country === 'US' && LEADING_ZERO_REGIONS.includes(region) && /^\d{3,4}$/.test(postcode);
  return {
    number,
    street: toTitleCase(cells.street, region),
    city: toTitleCase(cells.city || collapseSpaces(defaults.city)),
    region,
    postcode: hasLostZeros ? postcode.padStart(5, '0') : postcode,
    country,
    lat,
    lon,
  };
}
