import { HostError } from '../platform/errors';

/** Control characters, line separators, and the marks that reorder text. */
const UNPRINTABLE = /[\p{Control}\p{Bidi_Control}\u2028\u2029]/gu;

/** One line in which nothing that a person typed can steer the host's terminal. */
export const printable = (line: string) => line.replace(UNPRINTABLE, '\ufffd');

/** What the host can put right gets its one sentence, and anything else its stack trace. */
export function exitWith(error: unknown): never {
  if (!(error instanceof HostError)) throw error;
  console.error(printable(error.message));
  process.exit(1);
}

/** Rows as lines whose columns line up. */
export function aligned(rows: string[][]): string[] {
  const widthOf = (column: number) =>
    rows.reduce((widest, row) => Math.max(widest, row[column]?.length ?? 0), 0);
  const widths = rows[0]?.map((_, column) => widthOf(column)) ?? [];
  return rows.map((row) =>
    row
      .map((cell, column) => cell.padEnd(widths[column] ?? 0))
      .join('  ')
      .trimEnd()
  );
}

/** Reports a growing fraction: in place on a terminal, and a line for each quarter in a log. */
export function progress(label: string) {
  const { stderr } = process;
  const step = stderr.isTTY ? 1 : 25;
  let shown = -1;
  return (fraction: number) => {
    const percent = Math.floor((fraction * 100) / step) * step;
    if (percent === shown) return;
    shown = percent;
    stderr.write(`${label}: ${percent}%${stderr.isTTY && percent < 100 ? '\r' : '\n'}`);
  };
}
