import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { cssToReactNativeRuntimeOptions } from 'nativewind/dist/metro/common';
import { cssToReactNativeRuntime } from 'react-native-css-interop/dist/css-to-rn';

import { startServer } from '../../e2e/support/server';

async function compileStyles(cwd: string) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css', '--no-autoprefixer'],
    { cwd, env: { ...process.env, NATIVEWIND_OS: 'ios' } }
  );
  return cssToReactNativeRuntime(stdout, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });
}

/** Starts the server that every test shares, and compiles the stylesheet meanwhile. */
export default async function start(_: unknown, { rootDir }: { rootDir: string }) {
  const [server, styles] = await Promise.all([
    startServer(`${rootDir}/..`),
    compileStyles(rootDir),
  ]);
  globalThis.foldsServer = server;
  process.env.FOLDS_TEST_SERVER = server.url;
  process.env.FOLDS_TEST_STYLES = JSON.stringify(styles);
}
