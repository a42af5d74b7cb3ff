import { foldText } from '@lotline/core';
import { DIRECTIONS, STREET_WORDS } from './abbreviations';

const synonymsByWord = new Map(
  [...DIRECTIONS, ...STREET_WORDS].flatMap((group) => group.map((word) => [word, group])),
);

/** Returns folded words of letters and digits only, which are safe inside a tsvector or tsquery. */
export function splitWords(text: string): string[] {
  return (
    foldText(text)
      .replace(/['’`]/g, '')
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

/** Includes `word` itself. */
export function listSynonyms(word: string): string[] {
  return synonymsByWord.get(word) ?? [word];
}

export function getCanonicalWord(word: string): string {
  return synonymsByWord.get(word)?.[0] ?? word;
}

export function isDirection(word: string): boolean {
  return DIRECTIONS.some((group) => group.includes(word));
}

/** Marks a search term as part of the street's name, as opposed to its locality. */
export function toNameTerm(word: string): string {
  return `_${word}`;
}

export function parseHouseNumber(text: string): { numberBase: string; numberSuffix: string } {
  const [, numberBase = '', rest = ''] = /^(\d+|\S*)(.*)$/.exec(splitWords(text).join(' ')) ?? [];
  return { numberBase, numberSuffix: rest.replaceAll(' ', '') };
}
