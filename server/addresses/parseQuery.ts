import { parseHouseNumber, splitWords } from './words';

const MAX_WORD_COUNT = 12;
const UNIT_PATTERN =
  /(?:\b(?:apt|apartment|unit|suite|ste)\b\.?\s*#?|(?<=\S\s*)#)\s*(?:\w*\d\w*|\w\b)/gi;
const ZIP_PLUS_FOUR_PATTERN = /(?<=\s\d{5})-\d{0,4}/;

/** One way to read a query. */
export interface Interpretation {
  numberBase?: string;
  numberSuffix?: string;
  /** The street's words, then the locality's. The last one may be incomplete. */
  words: string[];
}

/** Lists the ways to read `query`, the most likely first. */
export function listInterpretations(query: string): Interpretation[] {
  const words = splitWords(
    query.replace(UNIT_PATTERN, ' ').replace(ZIP_PLUS_FOUR_PATTERN, ''),
  ).slice(0, MAX_WORD_COUNT);
  const [firstWord] = words;
  if (!firstWord) return [];
  const startsWithNumber = /\d/.test(firstWord) && !/^\d+(st|nd|rd|th)$/.test(firstWord);
  if (!startsWithNumber) return [{ words }];

  // A house number has up to three words: "85", "85 C", "12 1/2" or "37-12".
  const numberedInterpretations = [1, 2, 3]
    .filter(
      (wordCount) =>
        wordCount <= words.length &&
        words.slice(1, wordCount).every((word) => /^(\d+|\p{L})$/u.test(word)),
    )
    .map((wordCount) => ({
      ...parseHouseNumber(words.slice(0, wordCount).join(' ')),
      words: words.slice(wordCount),
    }));
  // The number can also start a street's name, as in "10th" or "4 Corners Rd".
  return [...numberedInterpretations, { words }];
}
