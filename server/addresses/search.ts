import { MIN_GEOCODE_QUERY_LENGTH, type Address } from '@lotline/core';
import { and, eq, sql } from 'drizzle-orm';
import { sortBy, uniqBy } from 'es-toolkit';
import type { Database } from '../db/database';
import { addresses, streets } from '../db/schema/addresses';
import { listInterpretations, type Interpretation } from './parseQuery';
import { getCanonicalWord, isDirection, listSynonyms, splitWords, toNameTerm } from './words';

const MAX_SUGGESTION_COUNT = 8;
/** Only this many matches are ranked, so the time does not grow with the number of matches. */
const MAX_CANDIDATE_COUNT = 40;

function buildTextQuery(words: string[], isLastWordPrefix: boolean): string {
  const terms = words.map((word, index) => `'${index === 0 ? toNameTerm(word) : word}'`);
  return terms.join(' & ') + (isLastWordPrefix ? ':*' : '');
}

function findCandidates(
  database: Database,
  { numberBase, numberSuffix, words }: Interpretation,
  isLastWordPrefix: boolean,
) {
  const { name, city, region, postcode, country } = streets;
  const { streetId, number, lat, lon } = addresses;
  return database
    .select({ streetId, number, name, city, region, postcode, country, lat, lon })
    .from(streets)
    .innerJoin(addresses, eq(streetId, streets.id))
    .where(
      and(
        words.length > 0
          ? sql`${streets.searchTerms} @@ ${buildTextQuery(words, isLastWordPrefix)}::tsquery`
          : undefined,
        numberBase ? eq(addresses.numberBase, numberBase) : undefined,
        numberSuffix ? eq(addresses.numberSuffix, numberSuffix) : undefined,
      ),
    )
    .limit(MAX_CANDIDATE_COUNT);
}

/** Lower is better: the name starts as the query does, and has few words that the query lacks. */
function scoreStreetName(name: string, queryWords: string[]): number {
  const canonicalQueryWords = queryWords.map(getCanonicalWord);
  const lastWord = queryWords.at(-1) ?? '';
  let score = 0;
  let hasMatched = false;
  for (const word of splitWords(name)) {
    const isExactMatch = canonicalQueryWords.includes(getCanonicalWord(word));
    const isPrefixMatch = listSynonyms(word).some((synonym) => synonym.startsWith(lastWord));
    if (isExactMatch) score -= 4;
    else if (isPrefixMatch) score -= 1;
    else score += hasMatched || isDirection(word) ? 1 : 8;
    hasMatched ||= isExactMatch || isPrefixMatch;
  }
  return score;
}

async function findMatches(database: Database, interpretation: Interpretation): Promise<Address[]> {
  // Whole words come first, so that "Maplewood" cannot fill the candidate list before "Maple".
  const candidates = await findCandidates(database, interpretation, false);
  if (candidates.length < MAX_SUGGESTION_COUNT && interpretation.words.length > 0) {
    candidates.push(...(await findCandidates(database, interpretation, true)));
  }
  const scoredCandidates = uniqBy(
    candidates,
    ({ streetId, number }) => `${streetId}/${number}`,
  ).map((candidate) => ({
    ...candidate,
    score: scoreStreetName(candidate.name, interpretation.words),
    numberLength: candidate.number.length,
  }));
  return sortBy(scoredCandidates, ['score', 'numberLength', 'number', 'name', 'city'])
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ number, name, city, region, postcode, country, lat, lon }) => ({
      line1: `${number} ${name}`,
      city,
      region,
      postcode,
      country,
      lat,
      lon,
    }));
}

export async function searchAddresses(database: Database, query: string): Promise<Address[]> {
  if (query.trim().length < MIN_GEOCODE_QUERY_LENGTH) return [];
  for (const interpretation of listInterpretations(query)) {
    const matches = await findMatches(database, interpretation);
    if (matches.length > 0) return matches;
  }
  return [];
}
