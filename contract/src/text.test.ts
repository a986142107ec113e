import fc from 'fast-check';
import { expect, test } from 'vitest';

import { countCharacters, name, text } from './text';

const problem = (schema, value) => schema.safeParse(value).error?.issues[0]?.message;
const shortName = name(5, 'Give it a name.');

test.each([
  ['👨‍👩‍👧‍👦', 1],
  ['🇳🇿🇬🇧', 2],
  ['👍🏽', 1],
  ['e\u0301', 1],
  ['사다리'.normalize('NFD'), 3],
  ['  a b  ', 3],
])('%s counts as %i', (typed, count) => {
  expect(countCharacters(typed)).toBe(count);
});

test('text is trimmed and composed, and otherwise kept as typed', () => {
  expect(text(40).parse(' \n<b>E\u0301</b>  &\n"x" ')).toBe('<b>É</b>  &\n"x"');
});

test('a name turns pasted line breaks into a space', () => {
  expect(shortName.parse('a\r\nb\tc')).toBe('a b c');
});

test.each(['', ' \n', '\u200b', '\u3164', '\u2800', '\u0301', '\u202e\u00a0', '\x07'])(
  'a name that shows nothing is refused (%#)',
  (typed) => expect(problem(shortName, typed)).toBe('Give it a name.')
);

test('the limit is in characters, under a cap on bytes', () => {
  expect(problem(shortName, '👨‍👩‍👧‍👦'.repeat(5))).toBeUndefined();
  expect(problem(shortName, 'abcdef')).toBe('Use at most 5 characters.');
  expect(problem(shortName, `a${'\u0301'.repeat(200)}`)).toBe('Use at most 5 characters.');
});

test.each(['a\0', 'a\ud83d'])('what a database cannot store is refused (%#)', (typed) => {
  expect(problem(text(5), typed)).toBe('This holds a character that cannot be saved.');
});

test('whatever the form accepts, the server accepts again unchanged', () => {
  const awkward = fc.constantFrom(' ', '\n', '\t', '\r', '\u0301', '\u200d', '\u2000', 'e', '👩');
  const unit = fc.oneof(awkward, fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }));
  const property = fc.property(fc.string({ unit, maxLength: 8 }), (typed) => {
    const { success, data } = shortName.safeParse(typed);
    if (success) expect(shortName.parse(data)).toBe(data);
  });
  fc.assert(property, { seed: 41, numRuns: 2000 });
});
