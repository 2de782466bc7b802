// Metro configuration of the web client's development entry.

module.exports = require('../createMetroConfig')(__dirname);
