/** @type {import('knip').KnipConfig} */
export default {
  ignoreExportsUsedInFile: { interface: true, type: true },
  workspaces: {
    '.': {
      entry: [
        'server/src/cli/main.ts',
        'bench/peer/serve.ts',
        'e2e/tour/{*.shots,screenshots.config}.ts',
      ],
      ignoreDependencies: [
        // Fastify's own dependency, held at the last release that runs on Node 20.
        'light-my-request',
        // The benchmark's peer, which bench/peer installs for itself.
        'postgraphile',
      ],
      // The fault proofs use these parts of the operating system.
      ignoreBinaries: ['mount', 'pg_config', 'runuser', 'umount'],
    },
    mobile: {
      entry: ['metro.config.js', 'scripts/*.mts'],
      // NativeWind prints a false warning when Metro's config is run from outside its folder.
      metro: { config: [] },
    },
    contract: { includeEntryExports: true },
  },
};
