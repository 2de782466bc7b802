// The Expo project of the web client's development entry.

module.exports = require('../../web/app.config');
