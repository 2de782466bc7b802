// The Metro configuration of an entry point that lives below the repository root.

const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

/** Watches the whole repository; Metro otherwise ignores edits outside `projectRoot`. */
module.exports = function createMetroConfig(projectRoot) {
  return { ...getDefaultConfig(projectRoot), watchFolders: [path.resolve(__dirname, '..')] };
};
