/** "1 item" or "3 items". */
export const countOf = (count: number, one: string, many = `${one}s`): string =>
  `${count} ${count === 1 ? one : many}`;

/** "Ada", "Ada and Ben", "Ada, Ben and Cleo". Hermes has no `Intl.ListFormat`. */
export const listed = (names: string[]): string =>
  [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ');
