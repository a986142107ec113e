import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  inviteAlphabet,
  inviteCode,
  inviteLink,
  inviteMessage,
  readInviteCode,
} from './invite-code';

const server = 'https://tree-farm.example.org';

test.each([
  'AB23CD45',
  ' ab23-cd45 ',
  'a b 2 3 c d 4 5',
  'AB23–CD45',
  'ＡＢ２３ＣＤ４５',
  '\u200bAB23CD45\n',
  'Код: AB23-CD45',
  'folds://join#AB23CD45',
  `${server}/app/join#ab23cd45.`,
  'Here is the code: AB23-CD45, see you SATURDAY',
  'The code is AB23–CD45, thanks',
  'the code is ab23cd45, see you SATURDAY',
  'the code is ab23-cd45, thanks',
  'Old code ZZ99-ZZ99 ran out. Use AB23-CD45',
])('%j holds the code', (input) => {
  expect(inviteCode.parse(input)).toBe('AB23CD45');
});

test.each(['', 'AB23CD4', 'AB23CD456', 'See you on Saturday', 'x'.repeat(2001)])(
  '%j holds none',
  (input) => {
    expect(inviteCode.safeParse(input).success).toBe(false);
  }
);

test('the link keeps the code where no browser sends it', () => {
  const { pathname, search, hash } = new URL(inviteLink(server, 'AB23CD45'));
  expect({ pathname, search, hash }).toEqual({
    pathname: '/app/join',
    search: '',
    hash: '#AB23CD45',
  });
});

test('the shared message gives up its own code, whatever the Fold is called', () => {
  const code = fc.string({ unit: fc.constantFrom(...inviteAlphabet), minLength: 8, maxLength: 8 });
  const name = fc.oneof(
    fc.string({ unit: 'grapheme', maxLength: 40 }),
    fc.constantFrom('TREE-FARM', 'SATURDAY', 'CLASS2B4', '/app/join#ZZ99ZZ99', '👨‍👩‍👧‍👦'.repeat(40))
  );
  fc.assert(
    fc.property(name, code, (foldName, real) => {
      expect(inviteCode.parse(inviteMessage(foldName, server, real))).toBe(real);
    }),
    { seed: 8, numRuns: 500 }
  );
});

test('a code that is still being typed is only tidied', () => {
  expect(readInviteCode('ab2-')).toBe('AB2');
});
