// The Expo project of the development entry. It runs in a development build of the root project.

const { name, slug, scheme, version, platforms } = require('../app.config');

module.exports = { name, slug, scheme, version, platforms };
