// Raises AsyncStorage's total size on Android from its default of 6 MB.

const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '1024' };

/** An Expo config plugin. */
module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => ({
    ...gradleConfig,
    modResults: [...gradleConfig.modResults.filter(({ key }) => key !== PROPERTY.key), PROPERTY],
  }));
};
