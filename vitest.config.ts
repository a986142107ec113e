import { availableParallelism } from 'node:os';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{contract,scripts,server}/**/*.test.ts'],
    globalSetup: 'server/test/template.ts',
    // Each file has a server and a database of its own. Loading their code again for each would
    // cost more than the tests do.
    isolate: false,
    restoreMocks: true,
    maxWorkers: availableParallelism(),
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
