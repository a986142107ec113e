import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** The first character of the first and last words. An emoji or an accented letter stays whole. */
export function initials(name: string): string {
  const [first = '', ...rest] = name.trim().split(/\s+/);
  return [first, ...rest.slice(-1)]
    .map((word) => {
      const [character = ''] = splitGraphemes(word);
      return character.toUpperCase();
    })
    .join('');
}
