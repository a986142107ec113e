// Expo's own fetch is native code. This leaves Node's in place.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

/** These ship source that only Metro, or Babel, can read. */
const untranspiled = [
  ...['react-native', '@react-native', '@react-navigation', 'standard-navigation', 'expo', '@expo'],
  ...['nativewind', '@gluestack-ui', '@gorhom', 'uqr', 'markdown-it'],
];

function phone(platform, testMatch) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    testMatch,
    globalSetup: '<rootDir>/test/start-server.ts',
    globalTeardown: '<rootDir>/test/stop-server.ts',
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['phone', 'network', 'hermes'].map((name) => `<rootDir>/test/${name}.ts`),
    transform: {
      ...preset.transform,
      '\\.[jt]sx?$': ['<rootDir>/test/transform.js', { platform }],
      '\\.md$': '<rootDir>/test/text-transform.js',
    },
    transformIgnorePatterns: [`/node_modules/(?!${untranspiled.join('|')})`],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/stylesheet.js',
      ...preset.moduleNameMapper,
    },
  };
}

module.exports = {
  // A test that draws nothing is the same on both phones, so it runs once.
  projects: [phone('ios', ['**/*.test.tsx']), phone('android', ['**/*.test.{ts,tsx}'])],
  testTimeout: 60_000,
};
