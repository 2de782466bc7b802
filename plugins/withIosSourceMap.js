// Makes an iOS release build write a source map, as Android's does. Hermes then leaves its debug
// information out of the bundle.

const { withXcodeProject } = require('expo/config-plugins');

/** An Expo config plugin. */
module.exports = function withIosSourceMap(config) {
  return withXcodeProject(config, (projectConfig) => {
    projectConfig.modResults.addBuildProperty(
      'SOURCEMAP_FILE',
      '"$(DERIVED_FILE_DIR)/main.jsbundle.map"',
      'Release',
    );
    return projectConfig;
  });
};
