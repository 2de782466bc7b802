// Jest projects that need the Firebase emulators. `npm run test:family` starts and stops them.

const { projects, testTimeout, workerIdleMemoryLimit } = require('./jest.config');

process.env.METADATA_SERVER_DETECTION = 'none';
// Keeps Node's fetch under jest-expo, which would otherwise install one backed by a native module.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

// Under jest-expo these resolve to builds that need a phone's network stack or a browser.
const NODE_BUILD_MODULES = ['app', 'auth', 'firestore', 'functions']
  .flatMap((name) => [`firebase/${name}`, `@firebase/${name}`])
  .concat('@firebase/util', 'uuid');

const phoneProject = projects.find(({ displayName }) => displayName === 'ios');

module.exports = {
  testTimeout,
  // The suites share one Firestore emulator, which more workers would only slow down.
  maxWorkers: 2,
  workerIdleMemoryLimit,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/e2e/family/{server,sync}/**/*.test.js'],
      // Babel turns a read of an EXPO_PUBLIC_ variable into an import of this ES module.
      transformIgnorePatterns: ['node_modules/(?!expo/virtual/)'],
    },
    {
      ...phoneProject,
      displayName: 'app',
      testMatch: ['<rootDir>/e2e/family/*.test.js'],
      setupFilesAfterEnv: [
        ...phoneProject.setupFilesAfterEnv,
        '<rootDir>/e2e/family/support/appSetup.js',
      ],
      moduleNameMapper: {
        ...phoneProject.moduleNameMapper,
        ...Object.fromEntries(
          NODE_BUILD_MODULES.map((name) => [`^${name}$`, require.resolve(name)]),
        ),
      },
    },
  ],
};
