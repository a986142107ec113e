import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

/**
 * A Node program, once it has said where it listens. What it says after that goes to `log`. It
 * inherits no settings, so a developer's own DATABASE_URL is never written to, and it ends no later
 * than this process does.
 */
export async function startListening(
  args: string[],
  env: NodeJS.ProcessEnv,
  log: (line: string) => void = console.error
) {
  const child = spawn(process.execPath, args, { env });
  const kill = () => child.kill();
  process.once('exit', kill);
  const closed = once(child, 'close').finally(() => process.off('exit', kill));

  let output = '';
  let found: string | undefined;
  const origin = await new Promise<string>((resolve, reject) => {
    function read(line: string) {
      if (found) return log(line);
      output += `${line}\n`;
      found = / is ready at (http:\/\/[\d.:]+)/.exec(line)?.[1];
      if (found) resolve(found);
    }
    for (const stream of [child.stdout, child.stderr]) createInterface(stream).on('line', read);
    void closed.then(() => reject(new Error(`${args.join(' ')} did not start:\n${output}`)));
  });

  async function stop(signal?: NodeJS.Signals) {
    child.kill(signal);
    await closed;
  }
  return { child, origin, output, pid: child.pid, stop };
}
