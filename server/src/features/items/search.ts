import { sql } from 'kysely';

import type { Param } from '../../platform/database/statement';

/** Letters that Unicode does not take apart, as people type them on a plain keyboard. */
const plainSpelling: Record<string, string> = {
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ς: 'σ',
  ک: 'ك',
  ی: 'ي',
  '×': 'x',
};

/** Accents, then the Arabic hamza marks and stretching that Unicode does not class with them. */
const accents = /(?=\p{Mark})\p{Diacritic}|[\u0653-\u0655]|\u0670|\u0640/gu;

/** Quotes, apostrophes, dashes and stops, which keyboards write their own way and people skip. */
const optionalMarks = /[\p{Quotation_Mark}\p{Dash_Punctuation}.…`´ʻʼ′″׳״]/gu;
/** Between digits any of them counts, since 2-3 and 2.3 are not 23. */
const markInNumber = new RegExp(`(?<=\\p{Nd})(?:${optionalMarks.source}|,)(?=\\p{Nd})`, 'u');

/** Text without case or accents, in any script. Vowel signs that are letters in their own right stay. */
export const searchable = (text: string): string =>
  text
    .split(markInNumber)
    .map((part) => part.replace(optionalMarks, ''))
    .join('.')
    .normalize('NFKD')
    // Going through upper case also turns ß into ss and ı into i.
    .toLowerCase()
    .toUpperCase()
    .toLowerCase()
    .replace(accents, '')
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/\P{ASCII}/gu, (letter) => plainSpelling[letter] ?? letter)
    .normalize('NFC');

/** Spaces, dashes, brackets and what ends a clause. A stop may be part of a word, as in D.I.Y. */
const wordBreak = /(?!\.)[\s\p{Dash_Punctuation}\p{Ps}\p{Pe}\p{Terminal_Punctuation}¿¡]/u;

function wordsOf(query: string) {
  const words = query.split(markInNumber).join('.').split(wordBreak).filter(Boolean);
  return (words.length > 0 ? words : [query]).map(searchable);
}

/** One `like` pattern for each word of a search, or none when nothing is searched for. */
export const patternsOf = (query?: string) =>
  query ? wordsOf(query).map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`) : undefined;

/** Matches items whose name holds every word, in any order. */
export const nameMatches = (patterns?: Param<string[]>) =>
  patterns ? sql<boolean>`search_name like all (${patterns})` : sql.lit(true);
