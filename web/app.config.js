// The Expo project of the web client.

const { description, version } = require('../package.json');

module.exports = {
  name: 'Toran',
  slug: 'toran-web',
  version,
  platforms: ['web'],
  web: {
    output: 'single',
    description,
    themeColor: '#4F5BD5',
    favicon: require.resolve('../assets/favicon.png'),
  },
};
