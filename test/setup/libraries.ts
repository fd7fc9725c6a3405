// Replaces the native side of each library with the mock that the library publishes.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-localize', () => ({
  ...require('react-native-localize/mock/jest'),
  // The library's mock returns "en-US", which is not among the tags that the app offers.
  findBestLanguageTag: jest.fn(() => ({ languageTag: 'en', isRTL: false })),
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The automatic mock of expo-crypto returns no values.
jest.mock('expo-crypto', () => {
  const { createHash, randomUUID, webcrypto } = require('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID,
    getRandomValues: (array: Uint8Array) => webcrypto.getRandomValues(array),
    digestStringAsync: async (algorithm: string, text: string, options?: { encoding: string }) =>
      createHash(algorithm)
        .update(text)
        .digest(options?.encoding ?? 'hex'),
  };
});

// Testing Library would count an icon's hidden glyph as part of its control's name.
jest.mock('@react-native-vector-icons/material-design-icons/static', () => ({
  MaterialDesignIcons: () => null,
}));
