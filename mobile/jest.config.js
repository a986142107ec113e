// Expo's own fetch is native code. This leaves Node's in place.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

/** These ship source that only Metro, or Babel, can read. */
const untranspiled = [
  ...['react-native', '@react-native', '@react-navigation', 'standard-navigation', 'expo', '@expo'],
  ...['nativewind', '@gluestack-ui', '@gorhom', 'uqr', 'markdown-it'],
];

function project(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    globalSetup: '<rootDir>/test/start-server.ts',
    globalTeardown: '<rootDir>/test/stop-server.ts',
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/phone.ts'],
    transform: { ...preset.transform, '\\.md$': '<rootDir>/test/text-transform.js' },
    transformIgnorePatterns: [`/node_modules/(?!${untranspiled.join('|')})`],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/stylesheet.js',
      // Its Node build makes real requests, where a phone would use XMLHttpRequest.
      '^axios$': require.resolve('axios'),
      ...preset.moduleNameMapper,
    },
  };
}

module.exports = { projects: [project('ios'), project('android')], testTimeout: 60_000 };
