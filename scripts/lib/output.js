import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import { root } from './run.js';

/**
 * A folder in dist/ and how to make it.
 * @typedef {object} Output
 * @property {string} name
 * @property {string[]} inputs The files and folders that it is made from.
 * @property {unknown} [settings] Anything else that changes the result.
 * @property {(folder: string) => Promise<void>} make
 */

const STAMP = '.inputs';
const NOT_AN_INPUT = /^(\..*|node_modules|android|ios|test|.*\.test\.tsx?)$/;

/**
 * @param {string} entry
 * @returns {string[]}
 */
function filesIn(entry) {
  if (!fs.statSync(entry).isDirectory()) return [entry];
  const names = fs.readdirSync(entry).filter((name) => !NOT_AN_INPUT.test(name));
  return names.sort().flatMap((name) => filesIn(path.join(entry, name)));
}

/**
 * Contents are hashed, because a checkout changes the times of files that it leaves as they were.
 * @param {Output} output
 */
function fingerprint({ inputs, settings = null }) {
  const hash = createHash('sha256').update(JSON.stringify(settings));
  for (const file of inputs.flatMap((input) => filesIn(path.join(root, input)))) {
    hash.update(`\0${path.relative(root, file)}\0`).update(fs.readFileSync(file));
  }
  return hash.digest('hex');
}

/**
 * Remakes a stale output aside and swaps it in whole, so a failed build leaves the last good one.
 * @param {Output} output
 */
export async function refresh(output) {
  const folder = path.join(root, 'dist', output.name);
  const stamp = path.join(folder, STAMP);
  const inputs = fingerprint(output);
  if (fs.existsSync(stamp) && fs.readFileSync(stamp, 'utf8') === inputs) return;

  const [draft, old] = [`${folder}.new`, `${folder}.old`];
  for (const leftover of [draft, old]) fs.rmSync(leftover, { recursive: true, force: true });
  await output.make(draft);
  fs.writeFileSync(path.join(draft, STAMP), inputs);
  if (fs.existsSync(folder)) fs.renameSync(folder, old);
  fs.renameSync(draft, folder);
  fs.rmSync(old, { recursive: true, force: true });
}
