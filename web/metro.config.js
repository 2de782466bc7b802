// Metro configuration of the web client, which shares the repository's code and its .env.local.

const fs = require('node:fs');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const repositoryRoot = path.resolve(__dirname, '..');
const environmentPath = path.join(repositoryRoot, '.env.local');

// Expo itself looks for the file only in this directory.
if (fs.existsSync(environmentPath)) process.loadEnvFile(environmentPath);

const publicVariables = Object.entries(process.env).filter(([name]) =>
  name.startsWith('EXPO_PUBLIC_FIREBASE_'),
);
const config = getDefaultConfig(__dirname);

module.exports = {
  ...config,
  watchFolders: [repositoryRoot],
  // The variables are inlined, so a cached transform would keep another project's values.
  cacheVersion: [config.cacheVersion, ...publicVariables].join(),
};
