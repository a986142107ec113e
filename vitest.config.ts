import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{contract,scripts,server}/**/*.test.ts'],
    globalSetup: 'server/test/template.ts',
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
