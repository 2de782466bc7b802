// The Jest project that drives the built web client. `npm run test:web` builds it first.

process.env.TZ = 'Asia/Kolkata';

module.exports = {
  rootDir: '../..',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/e2e/web/*.test.js'],
  testTimeout: 180_000,
  maxWorkers: 1,
  setupFilesAfterEnv: ['<rootDir>/e2e/web/support/matchers.js'],
  // Babel turns a read of an EXPO_PUBLIC_ variable into an import of this ES module.
  transformIgnorePatterns: ['node_modules/(?!expo/virtual/)'],
};
