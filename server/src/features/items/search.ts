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

/** Quotes, apostrophes and dashes, which each keyboard writes its own way and people often skip. */
const optionalMarks = /[\p{Quotation_Mark}\p{Dash_Punctuation}`´ʻʼ′″׳״]/gu;

/** Text without case or accents, in any script. Vowel signs that are letters in their own right stay. */
export const searchable = (text: string): string =>
  text
    .replace(optionalMarks, '')
    .normalize('NFKD')
    // Going through upper case also turns ß into ss and ı into i.
    .toLowerCase()
    .toUpperCase()
    .toLowerCase()
    .replace(accents, '')
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/\P{ASCII}/gu, (letter) => plainSpelling[letter] ?? letter)
    .normalize('NFC');

const withoutPunctuationAround = (word: string) => word.replace(/^\p{P}+|\p{P}+$/gu, '') || word;

/** One `like` pattern for each word of a search, or none when nothing is searched for. */
export const patternsOf = (query?: string) =>
  query
    ? query
        .split(/[\s\p{Dash_Punctuation}]+/u)
        .map((word) => withoutPunctuationAround(searchable(word)))
        .map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`)
    : undefined;

/** Matches items whose name holds every word, in any order. */
export const nameMatches = (patterns?: Param<string[]>) =>
  patterns ? sql<boolean>`search_name like all (${patterns})` : sql.lit(true);
