import { startServer } from '../../e2e/support/server';

export default async function start(_: unknown, { rootDir }: { rootDir: string }) {
  globalThis.foldsServer = await startServer(`${rootDir}/..`);
  process.env.FOLDS_TEST_SERVER = globalThis.foldsServer.url;
}
