// The Jest projects that drive the built web client. `npm run test:web` builds it first.

const { projects } = require('./jest.family.config');

module.exports = {
  testTimeout: 180_000,
  maxWorkers: 1,
  projects: [
    {
      ...projects.find(({ displayName }) => displayName === 'node'),
      displayName: 'web',
      testMatch: ['<rootDir>/e2e/web/*.test.js'],
      setupFilesAfterEnv: ['<rootDir>/e2e/web/support/matchers.js'],
    },
    {
      ...projects.find(({ displayName }) => displayName === 'app'),
      displayName: 'phone and web',
      testMatch: ['<rootDir>/e2e/wholeWedding/*.test.js'],
    },
  ],
};
