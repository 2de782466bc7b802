// Metro configuration of the development entry.

module.exports = require('./createMetroConfig')(__dirname);
