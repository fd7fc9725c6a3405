// These packages publish untranspiled ES modules.
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@?expo',
  '@notifee',
  '@shopify',
  '@reduxjs',
  'react-redux',
  'immer',
  'standard-navigation',
];

module.exports = {
  // With an empty cache, the first test of a file also transforms the modules that load lazily.
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'app',
      preset: 'jest-expo',
      resolver: 'react-native-reanimated/jest/resolver',
      roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
      testMatch: ['**/*.test.{js,ts,tsx}'],
      testPathIgnorePatterns: [
        '<rootDir>/test/contract/',
        '<rootDir>/test/e2e/',
        '<rootDir>/test/screenshots/',
      ],
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '@shopify/flash-list/jestSetup',
        '<rootDir>/test/setup/libraries.ts',
        '<rootDir>/test/setup/webSocket.ts',
      ],
      // Their Node builds: the React Native build of axios needs XMLHttpRequest, and yaml's is ESM.
      moduleNameMapper: { '^axios$': require.resolve('axios'), '^yaml$': require.resolve('yaml') },
      transformIgnorePatterns: [
        `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
        '/node_modules/react-native-reanimated/plugin/',
        '/node_modules/@react-native/babel-preset/',
      ],
    },
    {
      displayName: 'contract',
      roots: ['<rootDir>/test/contract'],
      globalSetup: '<rootDir>/test/contract/globalSetup.ts',
      globalTeardown: '<rootDir>/test/contract/globalTeardown.ts',
    },
  ],
};
