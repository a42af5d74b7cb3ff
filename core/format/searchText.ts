import { deburr } from 'es-toolkit';

/** Lowercases `text` and removes its accents. */
export function foldText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  // `deburr` iterates over every character, and most text is ASCII.
  return /[^\0-\x7f]/.test(lowerCaseText) ? deburr(lowerCaseText) : lowerCaseText;
}

/** Reduces `text` to folded letters and digits. Line breaks remain, as field separators. */
export function normalizeSearchText(text: string): string {
  return foldText(text).replace(/[^\p{L}\p{N}\n]+/gu, '');
}

/** Splits `query` into terms that must all occur in a normalized text. */
export function parseSearchTerms(query: string): string[] {
  // A phone number is one term. Its "+1" is dropped, because stored numbers often lack it.
  const nationalNumber = /^1?(\d{10})$/.exec(normalizeSearchText(query))?.[1];
  if (nationalNumber) return [nationalNumber];
  return query.split(/\s+/).map(normalizeSearchText).filter(Boolean);
}
