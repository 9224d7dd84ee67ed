const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@?firebase',
  '@bugsnag',
  '@shopify',
  'standard-navigation',
];

function createNativeProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [
      '<rootDir>/test/native/*.test.{ts,tsx}',
      `<rootDir>/test/native/*.test.${platform}.{ts,tsx}`,
    ],
    // Loads CanvasKit, so Skia's imperative API draws real pixels.
    testEnvironment: '@shopify/react-native-skia/jestEnv.js',
    testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: [
      '@shopify/react-native-skia/jestSetup.js',
      'react-native-gesture-handler/jestSetup.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/native/support/setup.ts'],
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/(@react-native/babel-preset|react-native-(reanimated|worklets)/plugin)/',
    ],
  };
}

module.exports = {
  // The first native test on a cold cache also transforms React Native.
  testTimeout: 120_000,
  projects: [
    { displayName: 'unit', testMatch: ['<rootDir>/{src,dev}/**/__tests__/*.test.ts'] },
    createNativeProject('ios'),
    createNativeProject('android'),
    { displayName: 'bundles', testMatch: ['<rootDir>/test/bundles/*.test.ts'] },
    '<rootDir>/test/firebase/jest.config.js',
  ],
};
