module.exports = {
  displayName: 'firebase',
  rootDir: '../..',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/test/firebase/*.test.ts'],
  globalSetup: '<rootDir>/test/emulator/jest-setup.ts',
  globalTeardown: '<rootDir>/test/emulator/jest-teardown.ts',
};
