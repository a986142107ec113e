import { initials } from './initials';

test.each([
  ['ada', 'A'],
  ['  Ada  King   Lovelace ', 'AL'],
  ['e\u0301mile zola', 'E\u0301Z'],
  ['👨‍👩‍👧 Okafor', '👨‍👩‍👧O'],
  ['🇳🇿', '🇳🇿'],
  ['', ''],
])('the initials of "%s" are "%s"', (name, expected) => {
  expect(initials(name)).toBe(expected);
});
