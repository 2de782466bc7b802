// Jest projects: unit tests on Node, and whole-app flows under the iOS and Android presets.

const { availableParallelism } = require('node:os');

process.env.TZ = 'Asia/Kolkata';

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify/flash-list',
  'gifted-charts-core',
  'standard-navigation',
  'uuid',
  '@exodus/bytes',
];

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [
      '<rootDir>/e2e/phone/**/*.test.js',
      '<rootDir>/src/{platform,components}/**/*.test.js',
    ],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      '<rootDir>/e2e/support/nativeMocks.js',
      '<rootDir>/e2e/support/failOnConsole.js',
      '<rootDir>/e2e/support/failOnMissingTranslation.js',
    ],
    transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  testTimeout: 120_000,
  // Jest would use one worker on two cores, and a flow test often waits for timers.
  maxWorkers: Math.max(3, availableParallelism() - 1),
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      displayName: 'unit',
      testEnvironment: 'node',
      transformIgnorePatterns: ['node_modules/(?!@exodus/bytes)'],
      testMatch: ['<rootDir>/{src,dev,functions/src,plugins,web}/**/__tests__/**/*.test.js'],
      testPathIgnorePatterns: ['<rootDir>/src/(platform|components)/'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
